import {
  NOW,
  TODAY,
  buildAppData,
  buildExam,
  buildException,
  buildOverride,
  buildSession,
} from '../../test/builders/records';
import { toRange } from '../../utils/timeRanges';
import { toWallClock } from '../../utils/times';
import { findSessionConflicts } from './findSessionConflicts';

const SESSION = buildSession({ startTime: '17:00', minutes: 45 });

function findConflicts(collections, session = SESSION) {
  return findSessionConflicts(session, buildAppData(collections), toWallClock(NOW));
}

it('reports an overlapping session', () => {
  const sessions = [buildSession({ startTime: '17:44' })];

  expect(findConflicts({ sessions }).sessions).toEqual(sessions);
});

it.each([
  ['the stored version of the same session', SESSION],
  ['a session that starts as it ends', buildSession({ startTime: '17:45' })],
  ['a skipped session at the same time', buildSession({ status: 'skipped' })],
])('ignores %s', (_, storedSession) => {
  expect(findConflicts({ sessions: [storedSession] }).sessions).toEqual([]);
});

it('takes an exam without a duration as an hour long', () => {
  const exams = [buildExam({ date: TODAY, startTime: '16:01' })];

  expect(findConflicts({ exams }).exams).toEqual(exams);
});

it('uses the daily maximum of an override on its dates', () => {
  const availabilityOverrides = [buildOverride({ startDate: TODAY, maxDailyMin: 30 })];

  expect(findConflicts({ availabilityOverrides }).exceededLimit).toEqual({
    dayMinutes: 45,
    maxDailyMin: 30,
  });
});

describe('the daily maximum', () => {
  const morningSession = buildSession({ startTime: '08:00', minutes: 180 });

  it('does not count a missed session', () => {
    expect(findConflicts({ sessions: [morningSession] }).exceededLimit).toBeNull();
  });

  it('counts a done session', () => {
    const sessions = [{ ...morningSession, status: 'done' }];

    expect(findConflicts({ sessions }).exceededLimit).toEqual({
      dayMinutes: 225,
      maxDailyMin: 180,
    });
  });
});

it.each([
  ['planned', true],
  ['done', false],
])('for a %s session on a day off sets isDayOff to %s', (status, expected) => {
  const availabilityExceptions = [buildException(TODAY)];

  expect(findConflicts({ availabilityExceptions }, { ...SESSION, status }).isDayOff).toBe(expected);
});

it('reports only the busy time that it overlaps', () => {
  const eveningTimes = { startTime: '17:30', endTime: '20:00' };
  const availabilityExceptions = [
    buildException(TODAY, { startTime: '13:00', endTime: '17:00' }),
    buildException(TODAY, eveningTimes),
  ];

  expect(findConflicts({ availabilityExceptions }).busyRanges).toEqual([toRange(eveningTimes)]);
});

describe('isMovedToPast', () => {
  const pastSession = { ...SESSION, startTime: '09:00' };

  it('is true for a planned session moved to a time that has passed', () => {
    expect(findConflicts({ sessions: [SESSION] }, pastSession).isMovedToPast).toBe(true);
  });

  it('is true for a new planned session in the past', () => {
    expect(findConflicts({}, pastSession).isMovedToPast).toBe(true);
  });

  it('is false for a missed session that keeps its time', () => {
    expect(findConflicts({ sessions: [pastSession] }, pastSession).isMovedToPast).toBe(false);
  });

  it('is false for a session that is recorded as done', () => {
    expect(findConflicts({}, { ...pastSession, status: 'done' }).isMovedToPast).toBe(false);
  });
});

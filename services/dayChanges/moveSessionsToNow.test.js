import fc from 'fast-check';

import {
  TODAY,
  buildAppData,
  buildExam,
  buildException,
  buildSession,
  buildTimer,
} from '../../test/builders/records';
import { upsertRecords } from '../../utils/records';
import { toInstant, toMinuteOfDay, toTimeString } from '../../utils/times';
import { findSessionConflicts } from '../sessions/findSessionConflicts';
import { moveSessionsToNow } from './moveSessionsToNow';

const SESSIONS = ['16:00', '16:55'].map((startTime) => buildSession({ startTime }));

function moveSessionsAt(time, collections) {
  const wallClock = { date: TODAY, minuteOfDay: toMinuteOfDay(time) };
  return moveSessionsToNow(buildAppData({ sessions: SESSIONS, ...collections }), wallClock);
}

function listStartTimesAt(time, collections) {
  return moveSessionsAt(time, collections).map((session) => session.startTime);
}

it('rounds the first start up to a multiple of 5 minutes', () => {
  expect(listStartTimesAt('17:18')[0]).toBe('17:20');
});

it('keeps the sessions in order, a break apart', () => {
  expect(moveSessionsAt('17:20')).toMatchObject([
    { id: SESSIONS[0].id, startTime: '17:20' },
    { id: SESSIONS[1].id, startTime: '18:15' },
  ]);
});

it('locks a moved session', () => {
  expect(moveSessionsAt('17:20')[0]).toEqual({ ...SESSIONS[0], startTime: '17:20', locked: true });
});

it('moves sessions earlier', () => {
  expect(listStartTimesAt('12:00')).toEqual(['12:00', '12:55']);
});

it('moves the sessions that an earlier call locked', () => {
  const sessions = moveSessionsAt('17:20');

  expect(listStartTimesAt('18:00', { sessions })).toEqual(['18:00', '18:55']);
});

it('omits sessions whose start does not change', () => {
  expect(moveSessionsAt('16:00')).toEqual([]);
});

it.each([{ status: 'done' }, { status: 'skipped' }, { date: '2027-04-14' }])(
  'does not move a session with %j',
  (overrides) => {
    expect(moveSessionsAt('12:00', { sessions: [buildSession(overrides)] })).toEqual([]);
  },
);

it('avoids busy time', () => {
  const availabilityExceptions = [buildException(TODAY, { startTime: '18:30', endTime: '20:00' })];

  expect(listStartTimesAt('17:20', { availabilityExceptions })).toEqual(['17:20', '20:00']);
});

it('avoids an exam', () => {
  const exams = [buildExam({ subjectId: 'art', date: TODAY, startTime: '13:30', durationMin: 90 })];

  expect(listStartTimesAt('12:00', { exams })).toEqual(['12:00', '15:10']);
});

it('does not move a session past the exam that it prepares for', () => {
  const exams = [buildExam({ date: TODAY, startTime: '19:00' })];

  expect(listStartTimesAt('18:00', { exams })).toEqual(['18:00']);
});

it('does not move a session that would pass midnight', () => {
  expect(listStartTimesAt('23:00')).toEqual(['23:00']);
});

it('does not move a session onto one that keeps its time', () => {
  const sessions = [SESSIONS[0], buildSession({ startTime: '23:00' })];

  expect(moveSessionsAt('22:30', { sessions })).toEqual([]);
});

it('starts the other sessions after the timed one', () => {
  const startedAt = toInstant(TODAY, '17:00').toISOString();
  const timer = buildTimer({ sessionId: SESSIONS[0].id, startedAt });

  expect(listStartTimesAt('17:10', { timer })).toEqual(['17:55']);
});

it('never moves a session onto another session, an exam or busy time', () => {
  const startTime = fc.integer({ min: 360, max: 1260 }).map(toTimeString);
  const minutes = fc.integer({ min: 15, max: 180 });
  const dayArbitrary = fc.record({
    sessions: fc.array(
      fc
        .record({ startTime, minutes, status: fc.constantFrom('planned', 'done') })
        .map(buildSession),
    ),
    exams: fc.array(fc.record({ startTime, date: fc.constant(TODAY) }).map(buildExam), {
      maxLength: 2,
    }),
    availabilityExceptions: startTime.map((time) => [
      buildException(TODAY, { startTime: time, endTime: '21:30' }),
    ]),
  });

  fc.assert(
    fc.property(startTime, dayArbitrary, (time, day) => {
      const movedSessions = moveSessionsAt(time, day);
      const data = buildAppData({ ...day, sessions: upsertRecords(day.sessions, movedSessions) });

      for (const session of movedSessions) {
        expect(findSessionConflicts(session, data, { date: TODAY, minuteOfDay: 0 })).toMatchObject({
          sessions: [],
          exams: [],
          busyRanges: [],
        });
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});

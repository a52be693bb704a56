import {
  NOW,
  TODAY,
  buildAppData,
  buildExam,
  buildOverride,
  buildSession,
  buildSubject,
  buildWeekdaySlots,
} from '../../test/builders/records';
import { toWallClock } from '../../utils/times';
import {
  applySessionChanges,
  createManualSession,
  doesSessionPassMidnight,
  findSessionConflicts,
} from './sessionEditing';

describe('applySessionChanges', () => {
  it.each([{ date: '2027-04-17' }, { startTime: '10:00' }, { minutes: 60 }, { subjectId: 'art' }])(
    'locks the session on %j',
    (changes) => {
      expect(applySessionChanges(buildSession(), changes)).toMatchObject({
        ...changes,
        locked: true,
      });
    },
  );

  it.each([{ status: 'done' }, { date: TODAY }])('leaves it unlocked on %j', (changes) => {
    expect(applySessionChanges(buildSession({ date: TODAY }), changes).locked).toBe(false);
  });
});

describe('doesSessionPassMidnight', () => {
  it.each([
    ['23:15', false],
    ['23:16', true],
  ])('for 45 minutes from %s returns %s', (startTime, expected) => {
    expect(doesSessionPassMidnight(buildSession({ startTime, minutes: 45 }))).toBe(expected);
  });
});

describe('createManualSession', () => {
  function createSessionToday(data) {
    return createManualSession(
      TODAY,
      buildAppData({ subjects: [buildSubject()], ...data }),
      toWallClock(NOW),
    );
  }

  it('starts at the first free time of the day', () => {
    const availabilitySlots = buildWeekdaySlots({ startTime: '17:30' });

    expect(createSessionToday({ availabilitySlots }).startTime).toBe('17:30');
  });

  it('starts a break after the last session of the day', () => {
    const sessions = [buildSession({ startTime: '17:00', minutes: 45 })];

    expect(createSessionToday({ sessions }).startTime).toBe('17:55');
  });

  it('does not start before the current time', () => {
    const availabilitySlots = buildWeekdaySlots({ startTime: '08:00' });

    expect(createSessionToday({ availabilitySlots }).startTime).toBe('12:00');
  });

  it('ends by midnight', () => {
    const sessions = [buildSession({ startTime: '23:00', minutes: 60 })];

    expect(createSessionToday({ sessions }).startTime).toBe('23:15');
  });

  it('takes the subject whose exam is next, with its session length', () => {
    const subjects = [buildSubject(), buildSubject({ name: 'Art', sessionMinutes: 90 })];

    const session = createSessionToday({ subjects, exams: [buildExam({ subjectId: 'art' })] });

    expect(session).toMatchObject({ subjectId: 'art', minutes: 90 });
  });
});

describe('findSessionConflicts', () => {
  const NO_CONFLICTS = { sessions: [], exams: [], exceededLimit: null };
  const session = buildSession({ startTime: '17:00', minutes: 45 });
  const findConflicts = (data) => findSessionConflicts(session, buildAppData(data));

  it('ignores the saved version of the same session', () => {
    expect(findConflicts({ sessions: [session] })).toEqual(NO_CONFLICTS);
  });

  it('ignores a session that starts as it ends', () => {
    expect(findConflicts({ sessions: [buildSession({ startTime: '17:45' })] })).toEqual(
      NO_CONFLICTS,
    );
  });

  it('ignores a skipped session at the same time', () => {
    expect(findConflicts({ sessions: [buildSession({ status: 'skipped' })] })).toEqual(
      NO_CONFLICTS,
    );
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
});

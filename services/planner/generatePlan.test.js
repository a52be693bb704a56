import { buildSubjectsWithExams } from '../../test/builders/planner';
import {
  TODAY,
  buildExam,
  buildException,
  buildOverride,
  buildSession,
  buildSlot,
  buildSubject,
  buildWeekdaySlots,
} from '../../test/builders/records';
import { generateTestPlan } from '../../test/planQueries';
import { toInstant } from '../../utils/times';
import { MAX_SESSION_COUNT } from '../limits';
import { STRATEGIES } from './generatePlan';

function buildTuesdaySlots(...timeRanges) {
  return timeRanges.map(([startTime, endTime]) => buildSlot({ weekday: 2, startTime, endTime }));
}

/** Returns the start times of Maths on a day that is wholly free but for an Art exam. */
function listStartTimesAroundExam(strategy, examFields) {
  const date = '2027-04-20';
  return generateTestPlan({
    strategy,
    subjects: [buildSubject({ sessionMinutes: 60 }), buildSubject({ name: 'Art', sortIndex: 1 })],
    exams: [
      buildExam({ date: '2027-05-04' }),
      buildExam({ subjectId: 'art', date, ...examFields }),
    ],
    availabilitySlots: buildTuesdaySlots(['00:00', '24:00']),
    planSettings: { maxDailyMin: 300, breakMin: 0 },
  }).getStartTimes(date);
}

it.each([
  ['examFocus', '30 minutes on each side', ['05:00', '06:00', '07:00', '10:30', '11:30']],
  [
    'balanced',
    '3 hours before and 90 minutes after',
    ['05:00', '11:30', '12:30', '13:30', '14:30'],
  ],
])('%s leaves %s of an exam free, taking it as 60 minutes long', (strategy, _, expectedTimes) => {
  expect(listStartTimesAroundExam(strategy, { startTime: '09:00' })).toEqual(expectedTimes);
});

it('rejects an unknown strategy', () => {
  expect(() => generateTestPlan({ strategy: 'random' })).toThrow(
    'strategy must be examFocus or balanced, received random',
  );
});

describe.each(STRATEGIES)('%s', (strategy) => {
  const generateWith = (overrides) => generateTestPlan({ strategy, ...overrides });

  it('fills the rest of a slot after a session and its break', () => {
    expect(generateWith().getStartTimes(TODAY)).toEqual(['17:00', '17:55']);
  });

  it('joins unsorted slots that touch or overlap', () => {
    const availabilitySlots = buildTuesdaySlots(
      ['18:00', '19:00'],
      ['17:00', '17:30'],
      ['17:30', '18:30'],
    );

    expect(generateWith({ availabilitySlots }).getStartTimes(TODAY)).toEqual(['17:00', '17:55']);
  });

  it('carries a break into the next slot', () => {
    const plan = generateWith({
      availabilitySlots: buildTuesdaySlots(['17:00', '18:00'], ['18:30', '19:30']),
      planSettings: { breakMin: 60 },
    });

    expect(plan.getStartTimes(TODAY)).toEqual(['17:00', '18:45']);
  });

  it('gives the end of a slot to a subject that fits it', () => {
    const plan = generateWith(
      buildSubjectsWithExams(
        { name: 'Maths', priority: 'high', sessionMinutes: 75 },
        { name: 'Art', priority: 'low', sessionMinutes: 30 },
      ),
    );

    expect(plan.getSubjectIds(TODAY)).toEqual(['maths', 'art']);
  });

  it.each([
    ['17:00:00', '17:00'],
    ['17:00:01', '17:05'],
    ['17:22:00', '17:25'],
  ])('at %s starts no earlier than %s', (time, expectedTime) => {
    const plan = generateWith({ now: new Date(`${TODAY}T${time}`) });

    expect(plan.newSessions[0].startTime).toBe(expectedTime);
  });

  it('starts tomorrow once the slots of today have passed', () => {
    expect(generateWith({ now: toInstant(TODAY, '23:59') }).newSessions[0].date).toBe('2027-04-14');
  });

  it('includes both ends of a study window', () => {
    const subjects = [buildSubject({ windowStart: '2027-04-20', windowEnd: '2027-04-21' })];

    expect(generateWith({ subjects }).getDates('maths')).toEqual(['2027-04-20', '2027-04-21']);
  });

  it('skips the rest of the day after an exam of the subject has ended', () => {
    const exams = [buildExam({ date: TODAY, startTime: '09:00' }), buildExam()];

    expect(generateWith({ exams }).getStartTimes(TODAY)).toEqual([]);
  });

  it('blocks the day of an exam without a start time until 16:00', () => {
    expect(listStartTimesAroundExam(strategy, { startTime: null })[0]).toBe('16:00');
  });

  it('plans nothing before 05:00 on an exam day', () => {
    expect(listStartTimesAroundExam(strategy, { startTime: '13:00' })[0]).toBe('05:00');
  });

  it('plans on both sides of midnight', () => {
    const plan = generateWith({
      availabilitySlots: [
        buildSlot({ weekday: 2, startTime: '23:15', endTime: '24:00' }),
        buildSlot({ weekday: 3, startTime: '00:10', endTime: '01:00' }),
      ],
    });

    expect(plan.newSessions.slice(0, 2)).toMatchObject([
      { startTime: '23:15' },
      { startTime: '00:10' },
    ]);
  });

  it('plans around an exception that has times', () => {
    const busyTime = { ...buildException(TODAY), startTime: '16:00', endTime: '18:00' };

    expect(generateWith({ availabilityExceptions: [busyTime] }).getStartTimes(TODAY)).toEqual([
      '18:00',
    ]);
  });

  it('returns the stored record of an unchanged session', () => {
    const session = buildSession();

    expect(generateWith({ sessions: [session] }).newSessions[0]).toBe(session);
  });

  it('uses the slots and daily maximum of an override', () => {
    const plan = generateWith({ availabilityOverrides: [buildOverride({ maxDailyMin: 90 })] });

    expect(plan.getStartTimes('2027-04-19')).toEqual(['10:00', '10:55']);
  });

  it('gives an exception precedence over an override', () => {
    const plan = generateWith({
      availabilityOverrides: [buildOverride()],
      availabilityExceptions: [buildException('2027-04-19')],
    });

    expect(plan.getStartTimes('2027-04-19')).toEqual([]);
  });

  it('treats absent optional fields as null', () => {
    const plan = generateWith({
      subjects: [
        buildSubject({ windowStart: undefined, windowEnd: undefined, targetMinutes: undefined }),
      ],
      logs: undefined,
      planSettings: { seasonStart: undefined },
      exams: [buildExam({ startTime: undefined, durationMin: undefined })],
    });

    expect(plan.newSessions).toEqual(generateWith().newSessions);
  });

  it('reports no limit for a plan that reaches its last exam', () => {
    expect(generateWith().limit).toBeNull();
  });

  describe('with an exam more than two years ahead', () => {
    const plan = generateWith({ exams: [buildExam({ date: '2031-06-02' })] });

    it('stops after two years', () => {
      expect(plan.newSessions.at(-1).date).toBe('2029-04-13');
    });

    it('reports the horizon', () => {
      expect(plan.limit).toEqual({ code: 'horizon', date: '2029-04-13' });
    });
  });

  describe('with time for more than MAX_SESSION_COUNT sessions', () => {
    const plan = generateWith({
      subjects: [buildSubject({ sessionMinutes: 15 })],
      exams: [buildExam({ date: '2029-01-15' })],
      sessions: [buildSession({ locked: true })],
      availabilitySlots: buildWeekdaySlots({ startTime: '06:00', endTime: '23:00' }),
      planSettings: { maxDailyMin: 600 },
    });

    it('stops at the limit, counting retained sessions', () => {
      expect(plan.newSessions).toHaveLength(MAX_SESSION_COUNT - 1);
    });

    it('reports the limit', () => {
      expect(plan.limit.code).toBe('sessionCount');
    });
  });
});

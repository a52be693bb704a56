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

  it('takes a timed exam with no duration as 60 minutes long', () => {
    const plan = generateWith({
      subjects: [buildSubject(), buildSubject({ name: 'Art', sortIndex: 1 })],
      exams: [buildExam(), buildExam({ subjectId: 'art', date: TODAY, startTime: '16:00' })],
    });

    expect(plan.getStartTimes(TODAY)).toEqual(['17:30']);
  });

  it('uses the slots and daily maximum of an override', () => {
    const plan = generateWith({ availabilityOverrides: [buildOverride({ maxDailyMin: 90 })] });

    expect(plan.getStartTimes('2027-04-19')).toEqual(['10:00', '10:55']);
  });

  it('lets an exception beat an override', () => {
    const plan = generateWith({
      availabilityOverrides: [buildOverride()],
      availabilityExceptions: [buildException('2027-04-19')],
    });

    expect(plan.getStartTimes('2027-04-19')).toEqual([]);
  });

  it('treats absent optional fields as null', () => {
    const plan = generateWith({
      subjects: [buildSubject({ windowStart: undefined, windowEnd: undefined })],
      exams: [buildExam({ startTime: undefined, durationMin: undefined })],
    });

    expect(plan.newSessions).toEqual(generateWith().newSessions);
  });

  it('reports no limit for a plan that reaches its last exam', () => {
    expect(generateWith().limit).toBeNull();
  });

  it('stops two years ahead', () => {
    const { newSessions, limit } = generateWith({ exams: [buildExam({ date: '2031-06-02' })] });

    expect(newSessions.at(-1).date).toBe('2029-04-13');
    expect(limit).toEqual({ code: 'horizon', date: '2029-04-13' });
  });

  it('stops at the session limit, counting retained sessions', () => {
    const { newSessions, limit } = generateWith({
      subjects: [buildSubject({ sessionMinutes: 15 })],
      exams: [buildExam({ date: '2029-01-15' })],
      sessions: [buildSession({ locked: true })],
      availabilitySlots: buildWeekdaySlots({ startTime: '06:00', endTime: '23:00' }),
      planSettings: { maxDailyMin: 600 },
    });

    expect(newSessions).toHaveLength(MAX_SESSION_COUNT - 1);
    expect(limit.code).toBe('sessionCount');
  });
});

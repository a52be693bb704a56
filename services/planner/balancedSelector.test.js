import { buildSessionsOn, buildSubjectsWithExams } from '../../test/builders/planner';
import { TODAY, buildSession, buildSlot, buildWeekdaySlots } from '../../test/builders/records';
import { generateTestPlan } from '../../test/planQueries';
import { countDaysBetween, listDates } from '../../utils/dates';

const DISTANT_EXAM_DATES = ['2027-07-13'];
const ONE_SESSION_SLOTS = buildWeekdaySlots({ endTime: '18:00' });

function generateBalancedPlan(subjectDefinitions, overrides) {
  const season = buildSubjectsWithExams(...subjectDefinitions);
  return generateTestPlan({ strategy: 'balanced', ...season, ...overrides });
}

describe('reservations', () => {
  it('give even a low subject the last available day before each exam', () => {
    const plan = generateBalancedPlan([
      { name: 'Maths', priority: 'high' },
      { name: 'Art', priority: 'low', examDates: ['2027-04-19', '2027-04-22'] },
    ]);

    expect(plan.getDates('art')).toEqual(expect.arrayContaining(['2027-04-16', '2027-04-21']));
  });

  it('move to their other final day to make room', () => {
    const plan = generateBalancedPlan(
      [
        { name: 'Maths', examDates: ['2027-04-15'] },
        { name: 'Art', examDates: ['2027-04-15'], windowStart: '2027-04-14' },
      ],
      { availabilitySlots: ONE_SESSION_SLOTS },
    );

    expect(plan.newSessions).toMatchObject([{ subjectId: 'maths' }, { subjectId: 'art' }]);
  });

  it('fall back to an earlier day when both final days are full', () => {
    const examDates = ['2027-04-16'];
    const plan = generateBalancedPlan(
      ['Maths', 'Biology', 'Art'].map((name) => ({ name, examDates })),
      { availabilitySlots: ONE_SESSION_SLOTS },
    );

    expect(plan.getDates('art')).toEqual([TODAY]);
  });

  it('give two exams on one day a session each', () => {
    const plan = generateBalancedPlan([
      { name: 'Maths', priority: 'high' },
      { name: 'Art', priority: 'low', examDates: ['2027-04-15', '2027-04-15'] },
    ]);

    expect(plan.getSubjectIds('2027-04-14')).toEqual(['art', 'art']);
  });

  it('are met by a locked session on a final day', () => {
    const examDates = ['2027-04-14'];
    const plan = generateBalancedPlan(
      [
        { name: 'Maths', priority: 'high', examDates },
        { name: 'Art', priority: 'low', examDates },
      ],
      { sessions: [buildSession({ locked: true })] },
    );

    expect(plan.getSubjectIds(TODAY)).toEqual(['art']);
  });
});

describe('shares', () => {
  const highAndLow = [
    { name: 'Maths', priority: 'high', examDates: DISTANT_EXAM_DATES },
    { name: 'Art', priority: 'low', examDates: DISTANT_EXAM_DATES },
  ];

  it('follow the weights in minutes, whatever the session lengths', () => {
    const [maths, art] = highAndLow;

    const plan = generateBalancedPlan([{ ...maths, sessionMinutes: 30 }, art], {
      availabilitySlots: buildWeekdaySlots({ startTime: '09:00' }),
      planSettings: { maxDailyMin: 600 },
    });

    expect(plan.getMinutes('maths') / plan.getMinutes('art')).toBeCloseTo(3.3, 1);
  });

  it('still follow the weights with one session a week', () => {
    const plan = generateBalancedPlan(highAndLow, {
      availabilitySlots: [buildSlot({ endTime: '18:00' })],
    });

    expect(plan.getMinutes('maths')).toBeGreaterThan(2 * plan.getMinutes('art'));
  });

  it('rise as an exam nears', () => {
    const windowEnd = '2027-04-26';
    const plan = generateBalancedPlan([
      { name: 'Maths', examDates: DISTANT_EXAM_DATES, windowEnd },
      { name: 'Art', examDates: ['2027-04-27'] },
    ]);

    expect(plan.getMinutes('art')).toBeGreaterThan(plan.getMinutes('maths'));
  });

  it('do not let a subject whose window opens late take every session', () => {
    const plan = generateBalancedPlan([
      { name: 'Maths', examDates: DISTANT_EXAM_DATES },
      { name: 'Art', examDates: DISTANT_EXAM_DATES, windowStart: '2027-06-01' },
    ]);

    expect(plan.getSubjectIds('2027-06-01').sort()).toEqual(['art', 'maths']);
  });
});

it('brings a low subject back at least every 8 days among heavier ones', () => {
  const examDates = DISTANT_EXAM_DATES;
  const highNames = ['Maths', 'Biology', 'Physics', 'English', 'History'];
  const plan = generateBalancedPlan([
    ...highNames.map((name) => ({ name, priority: 'high', examDates })),
    { name: 'Art', priority: 'low', examDates },
  ]);

  const dates = [TODAY, ...plan.getDates('art'), ...examDates];
  const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
  expect(Math.max(...gaps)).toBeLessThanOrEqual(8);
});

describe('credited time', () => {
  const subjectDefinitions = [{ name: 'Maths' }, { name: 'Art' }];
  const lastWeek = listDates('2027-04-05', '2027-04-10');
  const getArtMinutes = (sessions) =>
    generateBalancedPlan(subjectDefinitions, { sessions }).getMinutes('art');

  it.each([
    ['done', buildSessionsOn(lastWeek, { status: 'done' })],
    [
      'upcoming locked',
      buildSessionsOn(['2027-04-17', '2027-04-18'], { locked: true, minutes: 120 }),
    ],
  ])('includes %s sessions, which moves time to the other subject', (_, mathsSessions) => {
    expect(getArtMinutes(mathsSessions)).toBeGreaterThan(getArtMinutes([]));
  });

  it.each([
    ['missed', buildSessionsOn(lastWeek, { status: 'planned' })],
    ['skipped', buildSessionsOn(lastWeek, { status: 'skipped' })],
    ['last year’s', buildSessionsOn(listDates('2026-05-01', '2026-05-20'), { status: 'done' })],
  ])('excludes %s sessions', (_, mathsSessions) => {
    expect(getArtMinutes(mathsSessions)).toBe(getArtMinutes([]));
  });

  it('does not stop a subject that is far ahead from coming back', () => {
    const sessions = buildSessionsOn(listDates('2027-03-01', '2027-04-12'), { status: 'done' });

    const plan = generateBalancedPlan(subjectDefinitions, { sessions });

    expect(plan.getDates('maths')).toEqual(['2027-04-19', '2027-04-26']);
  });
});

import { buildSessionsOn, buildSubjectsWithExams } from '../../../test/builders/planner';
import {
  TODAY,
  buildException,
  buildLog,
  buildSession,
  buildSlot,
  buildWeekdaySlots,
} from '../../../test/builders/records';
import { followPlan, generateTestPlan } from '../../../test/planQueries';
import { WEEKDAYS, countDaysBetween, listDates } from '../../../utils/dates';

const DISTANT_EXAM_DATES = ['2027-07-13'];
const ONE_SESSION_SLOTS = buildWeekdaySlots({ endTime: '18:00' });

const buildDailySlots = (times) => WEEKDAYS.map((weekday) => buildSlot({ weekday, ...times }));

function generateBalancedPlan(subjectDefinitions, overrides) {
  const season = buildSubjectsWithExams(...subjectDefinitions);
  return generateTestPlan({ strategy: 'balanced', ...season, ...overrides });
}

describe('final reviews', () => {
  it('give even a low subject the last available day before each exam', () => {
    const plan = generateBalancedPlan([
      { name: 'Maths', priority: 'high' },
      { name: 'Art', priority: 'low', examDates: ['2027-04-19', '2027-04-22'] },
    ]);

    expect(plan.getDates('art')).toEqual(expect.arrayContaining(['2027-04-16', '2027-04-21']));
  });

  it('move to their other final day so that another review fits', () => {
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

describe('an eve', () => {
  const maths = { name: 'Maths', priority: 'high' };

  it('goes to the subject of the next day', () => {
    const plan = generateBalancedPlan([maths, { name: 'Art', examDates: ['2027-04-22'] }]);

    expect(plan.getSubjectIds('2027-04-21')).toEqual(['art', 'art']);
  });

  it('ends on the subject of the earliest paper', () => {
    const { subjects, exams } = buildSubjectsWithExams(maths, { name: 'Art' });
    const [mathsExam, artExam] = exams;

    const plan = generateTestPlan({
      strategy: 'balanced',
      subjects,
      exams: [
        { ...mathsExam, startTime: '13:30' },
        { ...artExam, startTime: '09:00' },
      ],
    });

    expect(plan.getSubjectIds('2027-04-26')).toEqual(['maths', 'art']);
  });

  it('has its final review in its last slot', () => {
    const plan = generateBalancedPlan([maths], {
      availabilitySlots: [buildSlot({ startTime: '08:00', endTime: '13:00' }), buildSlot()],
    });

    expect(plan.getStartTimes('2027-04-26').at(-1)).toBe('17:00');
  });

  it('leaves a last slot free when only another subject fits it', () => {
    const plan = generateBalancedPlan(
      [maths, { name: 'Art', sessionMinutes: 30, examDates: DISTANT_EXAM_DATES }],
      { availabilitySlots: [buildSlot(), buildSlot({ startTime: '21:00', endTime: '21:30' })] },
    );

    expect(plan.getSubjectIds('2027-04-26').at(-1)).toBe('maths');
  });

  it('serves both of two papers on consecutive days', () => {
    const plan = generateBalancedPlan([
      maths,
      { name: 'Art', priority: 'low', examDates: ['2027-04-15', '2027-04-16'] },
    ]);

    expect(plan.getSubjectIds('2027-04-14')).toEqual(['art', 'art']);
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

  it('favour the nearer exam while a later one has time after it', () => {
    const plan = generateBalancedPlan([
      { name: 'Maths', examDates: DISTANT_EXAM_DATES },
      { name: 'Art' },
    ]);

    expect(plan.getMinutes('art')).toBe(18 * 45);
  });

  it('give a low subject less than a high one although its exam comes last', () => {
    const plan = generateBalancedPlan([
      { name: 'Maths', priority: 'high', examDates: ['2027-05-04'] },
      { name: 'Art', priority: 'low', examDates: ['2027-05-18'] },
    ]);

    expect(plan.getMinutes('art')).toBeLessThan(plan.getMinutes('maths'));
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
  ])('excludes %s sessions', (_, mathsSessions) => {
    expect(getArtMinutes(mathsSessions)).toBe(getArtMinutes([]));
  });

  it('includes timed minutes that belong to no session', () => {
    const plan = generateBalancedPlan(subjectDefinitions, { logs: [buildLog({ minutes: 270 })] });

    expect(plan.getMinutes('art')).toBeGreaterThan(getArtMinutes([]));
  });

  it('excludes an earlier season', () => {
    const plan = generateBalancedPlan(subjectDefinitions, {
      sessions: buildSessionsOn(lastWeek, { status: 'done' }),
      planSettings: { seasonStart: '2027-04-12' },
    });

    expect(plan.getMinutes('art')).toBe(getArtMinutes([]));
  });

  it('leaves a subject that is far ahead at least half of its time', () => {
    const logs = Array.from({ length: 10 }, () => buildLog({ minutes: 600 }));

    const plan = generateBalancedPlan(subjectDefinitions, { logs });

    const baselineMinutes = generateBalancedPlan(subjectDefinitions).getMinutes('maths');
    expect(plan.getMinutes('maths')).toBeGreaterThanOrEqual(baselineMinutes / 2);
  });
});

describe('replanning after eight weeks', () => {
  const REPLAN_DATE = '2027-06-08';
  const availabilitySlots = buildDailySlots({ endTime: '21:00' });
  const subjectDefinitions = [
    { name: 'Maths', priority: 'high', examDates: ['2027-06-22'] },
    { name: 'Biology', examDates: ['2027-06-23'] },
    { name: 'Art', examDates: ['2027-06-24'] },
  ];
  const firstPlan = generateBalancedPlan(subjectDefinitions, { availabilitySlots });
  const followedInput = { availabilitySlots, ...followPlan(firstPlan, REPLAN_DATE) };
  const followedPlan = generateBalancedPlan(subjectDefinitions, followedInput);
  const countChangedSessions = (plan) => plan.newSessions.filter(({ id }) => !id).length;

  it('keeps at least 95% of a plan that was followed', () => {
    expect(countChangedSessions(followedPlan) / followedPlan.newSessions.length).toBeLessThan(0.05);
  });

  it('changes little for a new day off', () => {
    const plan = generateBalancedPlan(subjectDefinitions, {
      ...followedInput,
      availabilityExceptions: [buildException('2027-06-11')],
    });

    expect(countChangedSessions(plan)).toBeLessThanOrEqual(2);
  });

  it.each([
    ['is added', { createdAt: '2027-06-08T07:00:00.000Z' }],
    ['opens its study window', { windowStart: REPLAN_DATE }],
    ['gets its first exam', {}],
  ])('gives only a weekly session to a distant subject that %s', (_, fields) => {
    const latin = { name: 'Latin', examDates: ['2027-12-08'], ...fields };

    const plan = generateBalancedPlan([...subjectDefinitions, latin], followedInput);

    const earlySessions = plan.newSessions.filter(
      ({ subjectId, date }) => subjectId === 'latin' && date < '2027-06-22',
    );
    expect(earlySessions).toHaveLength(2);
  });

  it('starts an added subject level with the others', () => {
    const latin = {
      name: 'Latin',
      examDates: ['2027-06-24'],
      createdAt: '2027-06-08T07:00:00.000Z',
    };

    const plan = generateBalancedPlan([...subjectDefinitions, latin], followedInput);

    expect(plan.getMinutes('latin')).toBeLessThanOrEqual(plan.getMinutes('art'));
  });

  it('gives more time to a subject whose last sessions were skipped', () => {
    const { sessions, now } = followPlan(firstPlan, '2027-06-19');
    const skippedSessions = sessions
      .filter((session) => session.subjectId === 'maths' && session.status === 'done')
      .slice(-3);
    const getMathsMinutes = (inputSessions) =>
      generateBalancedPlan(subjectDefinitions, {
        availabilitySlots,
        now,
        sessions: inputSessions,
      }).getMinutes('maths');

    const minutes = getMathsMinutes(
      sessions.map((session) =>
        skippedSessions.includes(session) ? { ...session, status: 'skipped' } : session,
      ),
    );

    expect(minutes).toBeGreaterThan(getMathsMinutes(sessions));
  });
});

describe('a target', () => {
  const TEN_SESSIONS = 450;
  const maths = { name: 'Maths', targetMinutes: TEN_SESSIONS, examDates: ['2027-06-08'] };

  it('is met, and leaves the rest of the time free', () => {
    expect(generateBalancedPlan([maths]).newSessions).toHaveLength(10);
  });

  it('is spread over the whole period', () => {
    const dates = [TODAY, ...generateBalancedPlan([maths]).getDates('maths')];

    const gaps = dates.slice(1).map((date, index) => countDaysBetween(dates[index], date));
    expect(Math.max(...gaps)).toBeLessThanOrEqual(7);
  });

  it('leaves the rest of the time to a subject without one', () => {
    const plan = generateBalancedPlan([maths, { name: 'Art', examDates: maths.examDates }]);

    expect([plan.getMinutes('maths'), plan.getMinutes('art')]).toEqual([TEN_SESSIONS, 70 * 45]);
  });

  it.each([
    ['a ticked session', { sessions: [buildSession({ date: '2027-04-12', status: 'done' })] }],
    ['a log', { logs: [buildLog({ minutes: 45 })] }],
    ['a locked session', { sessions: [buildSession({ locked: true })] }],
  ])('counts %s', (_, overrides) => {
    expect(generateBalancedPlan([maths], overrides).newSessions).toHaveLength(9);
  });

  it.each([
    [
      'an earlier season',
      { logs: [buildLog({ minutes: 90 })], planSettings: { seasonStart: TODAY } },
    ],
    [
      'a session after the exam',
      { sessions: [buildSession({ date: '2027-06-09', locked: true })] },
    ],
  ])('does not count %s', (_, overrides) => {
    expect(generateBalancedPlan([maths], overrides).newSessions).toHaveLength(10);
  });

  it('that is reached still keeps the final review of each exam', () => {
    const plan = generateBalancedPlan([{ ...maths, examDates: ['2027-04-20', '2027-04-27'] }], {
      logs: [buildLog({ minutes: TEN_SESSIONS })],
    });

    expect(plan.getDates('maths')).toEqual(['2027-04-19', '2027-04-26']);
  });

  it('with a later exam leaves the early weeks to one that needs them', () => {
    const plan = generateBalancedPlan([
      { ...maths, targetMinutes: 50 * 45 },
      { name: 'Art', targetMinutes: 20 * 45 },
    ]);

    expect([plan.getMinutes('maths'), plan.getMinutes('art')]).toEqual([50 * 45, 20 * 45]);
  });

  it('with long sessions moves shorter ones so that its own fit', () => {
    const plan = generateBalancedPlan([
      { name: 'Maths', sessionMinutes: 30, targetMinutes: 270, examDates: ['2027-04-26'] },
      { name: 'Art', sessionMinutes: 120, targetMinutes: 600 },
    ]);

    expect([plan.getMinutes('maths'), plan.getMinutes('art')]).toEqual([270, 600]);
  });

  it('that cannot be met still leaves time to a subject without one', () => {
    const plan = generateBalancedPlan([{ name: 'Maths', targetMinutes: 6000 }, { name: 'Art' }]);

    expect([plan.getMinutes('maths'), plan.getMinutes('art')]).toEqual([15 * 45, 5 * 45]);
  });

  it('that lacks one session is not reduced to a share', () => {
    const plan = generateBalancedPlan([
      { name: 'Maths', targetMinutes: TEN_SESSIONS },
      { name: 'Art', targetMinutes: TEN_SESSIONS },
      { name: 'French', priority: 'high' },
    ]);

    expect([plan.getMinutes('maths'), plan.getMinutes('art')]).toEqual([TEN_SESSIONS, 9 * 45]);
  });

  it('shares the time with another when only one of them would fit', () => {
    const plan = generateBalancedPlan(
      ['Maths', 'Art'].map((name) => ({ name, targetMinutes: 16 * 45 })),
    );

    expect([plan.getMinutes('maths'), plan.getMinutes('art')]).toEqual([450, 450]);
  });
});

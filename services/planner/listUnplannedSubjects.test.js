import { buildSubjectsWithExams } from '../../test/builders/planner';
import {
  TODAY,
  buildExam,
  buildException,
  buildSession,
  buildSubject,
  buildWeekdaySlots,
} from '../../test/builders/records';
import { generateTestPlan } from '../../test/planQueries';
import { STRATEGIES } from './generatePlan';

const TOMORROW = '2027-04-14';

// Reason code, cause code, and an input that leaves Maths without a session for that cause.
const CAUSE_CASES = [
  ['sessionTooLong', 'longerThanSlots', { subjects: [buildSubject({ sessionMinutes: 150 })] }],
  ['sessionTooLong', 'longerThanDailyMaximum', { planSettings: { maxDailyMin: 30 } }],
  ['noAvailability', 'examToday', { exams: [buildExam({ date: TODAY })] }],
  ['noAvailability', 'planStartsTooLate', { planSettings: { planStart: '2027-04-27' } }],
  [
    'noAvailability',
    'noTimeBeforeExam',
    { exams: [buildExam({ date: TOMORROW })], availabilityExceptions: [buildException(TODAY)] },
  ],
  [
    'noAvailability',
    'noTimeInWindow',
    { subjects: [buildSubject({ windowStart: '2027-04-17', windowEnd: '2027-04-18' })] },
  ],
  [
    'noAvailability',
    'beyondHorizon',
    buildSubjectsWithExams({ windowStart: '2030-01-01', examDates: ['2030-06-03'] }),
  ],
  [
    'capacityExhausted',
    'takenByRetainedSessions',
    {
      exams: [buildExam({ date: TOMORROW })],
      sessions: [buildSession({ minutes: 120, status: 'skipped' })],
    },
  ],
  [
    'capacityExhausted',
    'takenByOtherSubjects',
    buildSubjectsWithExams(
      { name: 'Art', sessionMinutes: 120, examDates: [TOMORROW] },
      { name: 'Maths', examDates: [TOMORROW] },
    ),
  ],
  [
    'capacityExhausted',
    'sessionLimit',
    {
      ...buildSubjectsWithExams(
        { name: 'Art', sessionMinutes: 15, examDates: ['2029-01-15'] },
        { name: 'Maths', windowStart: '2029-01-01', examDates: ['2029-01-15'] },
      ),
      availabilitySlots: buildWeekdaySlots({ startTime: '06:00', endTime: '23:00' }),
      planSettings: { maxDailyMin: 600 },
    },
  ],
];

describe.each(STRATEGIES)('%s', (strategy) => {
  it.each(CAUSE_CASES)('reports %s: %s', (reasonCode, causeCode, overrides) => {
    const { unplannedSubjects } = generateTestPlan({ strategy, ...overrides });

    expect(unplannedSubjects).toEqual([{ subjectId: 'maths', reasonCode, causeCode }]);
  });
});

it.each([
  ['has no exam', { exams: [] }],
  ['has only past exams', { exams: [buildExam({ date: '2027-04-01' })] }],
  [
    'has an upcoming locked session',
    { planSettings: { maxDailyMin: 30 }, sessions: [buildSession({ locked: true })] },
  ],
  [
    'was studied until its free time ran out',
    {
      exams: [buildExam({ date: TODAY })],
      sessions: [buildSession({ date: '2027-04-12', status: 'done' })],
    },
  ],
])('does not report a subject that %s', (_, overrides) => {
  expect(generateTestPlan(overrides)).toMatchObject({ newSessions: [], unplannedSubjects: [] });
});

import { buildSubjectsWithExams } from '../../../test/builders/planner';
import {
  TODAY,
  buildExam,
  buildException,
  buildSession,
  buildSubject,
  buildWeekdaySlots,
} from '../../../test/builders/records';
import { buildPlannedInput } from '../../../test/planQueries';
import { STRATEGIES } from '../generatePlan';
import { findCauseCode } from './findCauseCode';
import { listPlanWarnings } from './planWarnings';

const TOMORROW = '2027-04-14';

// A cause code, and an input that leaves Maths without a session for that cause.
const CAUSE_CASES = [
  ['longerThanSlots', { subjects: [buildSubject({ sessionMinutes: 150 })] }],
  ['longerThanDailyMaximum', { planSettings: { maxDailyMin: 30 } }],
  ['examToday', { exams: [buildExam({ date: TODAY })] }],
  ['planStartsTooLate', { planSettings: { planStart: '2027-04-27' } }],
  [
    'noTimeBeforeExam',
    { exams: [buildExam({ date: TOMORROW })], availabilityExceptions: [buildException(TODAY)] },
  ],
  [
    'noTimeInWindow',
    { subjects: [buildSubject({ windowStart: '2027-04-17', windowEnd: '2027-04-18' })] },
  ],
  [
    'beyondHorizon',
    buildSubjectsWithExams({ windowStart: '2030-01-01', examDates: ['2030-06-03'] }),
  ],
  [
    'takenByRetainedSessions',
    {
      exams: [buildExam({ date: TOMORROW })],
      sessions: [buildSession({ minutes: 120, status: 'skipped' })],
    },
  ],
  [
    'takenByOtherSubjects',
    buildSubjectsWithExams(
      { name: 'Art', sessionMinutes: 120, examDates: [TOMORROW] },
      { name: 'Maths', examDates: [TOMORROW] },
    ),
  ],
  [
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
  it.each(CAUSE_CASES)('reports %s', (expectedCode, overrides) => {
    const input = buildPlannedInput({ strategy, ...overrides });
    const [warning] = listPlanWarnings(input);

    expect(findCauseCode(input, warning.exams[0])).toBe(expectedCode);
  });
});

import { groupBy } from '../../utils/collections';
import { sortByStart } from '../../utils/records';
import { generatePlan } from './generatePlan';

/** Returns a Map from each exam to the minutes of `sessions` since its subject's previous exam. */
function sumMinutesByExam(sessions, exams) {
  const examsBySubjectId = groupBy(sortByStart(exams), (exam) => exam.subjectId);
  const minutesByExam = new Map();

  for (const { subjectId, date, minutes } of sessions) {
    const nextExam = examsBySubjectId.get(subjectId).find((exam) => exam.date > date);
    minutesByExam.set(nextExam, (minutesByExam.get(nextExam) ?? 0) + minutes);
  }
  return minutesByExam;
}

/**
 * Among the `exams` to which `plans.examFocus` gives less than half the new minutes that
 * `plans.balanced` does, returns the worst, `{ exam, examFocusMinutes, balancedMinutes }`, or null.
 */
export function findWorstShortfall(plans, exams) {
  const examFocusMinutesByExam = sumMinutesByExam(plans.examFocus.newSessions, exams);
  const getRatio = (shortfall) => shortfall.examFocusMinutes / shortfall.balancedMinutes;

  const shortfalls = [...sumMinutesByExam(plans.balanced.newSessions, exams)]
    .map(([exam, balancedMinutes]) => ({
      exam,
      balancedMinutes,
      examFocusMinutes: examFocusMinutesByExam.get(exam) ?? 0,
    }))
    .filter(({ examFocusMinutes, balancedMinutes }) => examFocusMinutes * 2 < balancedMinutes)
    .sort((first, second) => getRatio(first) - getRatio(second));
  return shortfalls[0] ?? null;
}

/** Generates both `plans` for `input`. `defaultStrategy` is 'balanced' only with a `shortfall`. */
export function compareStrategies(input) {
  const plans = {
    examFocus: generatePlan({ ...input, strategy: 'examFocus' }),
    balanced: generatePlan({ ...input, strategy: 'balanced' }),
  };
  const shortfall = findWorstShortfall(plans, input.exams);
  return { plans, shortfall, defaultStrategy: shortfall ? 'balanced' : 'examFocus' };
}

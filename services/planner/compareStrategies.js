import { groupBy } from '../../utils/collections';
import { sortByStart } from '../../utils/records';
import { generatePlan } from './generatePlan';
import { listReceivedSessions } from './retainedSessions';

/** Returns a Map from each exam to the minutes that `plan` gives it since the previous exam. */
function sumMinutesByExam(plan, input) {
  const examsBySubjectId = groupBy(sortByStart(input.exams), (exam) => exam.subjectId);
  const sessions = [...listReceivedSessions(plan.retainedSessions, input), ...plan.newSessions];
  const minutesByExam = new Map();

  for (const { subjectId, date, minutes } of sessions) {
    const nextExam = examsBySubjectId.get(subjectId)?.find((exam) => exam.date > date);
    if (nextExam) minutesByExam.set(nextExam, (minutesByExam.get(nextExam) ?? 0) + minutes);
  }
  return minutesByExam;
}

function findWorstShortfall(plans, input) {
  const examFocusMinutesByExam = sumMinutesByExam(plans.examFocus, input);
  const getRatio = (shortfall) => shortfall.examFocusMinutes / shortfall.balancedMinutes;

  const shortfalls = [...sumMinutesByExam(plans.balanced, input)]
    .map(([exam, balancedMinutes]) => ({
      exam,
      balancedMinutes,
      examFocusMinutes: examFocusMinutesByExam.get(exam) ?? 0,
    }))
    .filter(({ examFocusMinutes, balancedMinutes }) => examFocusMinutes * 2 < balancedMinutes)
    .sort((first, second) => getRatio(first) - getRatio(second));
  return shortfalls[0] ?? null;
}

/**
 * Generates both `plans` for `input`. `defaultStrategy` is 'examFocus' unless that gives some exam
 * less than half the minutes that 'balanced' does. `shortfall` is then the worst such case,
 * `{ exam, examFocusMinutes, balancedMinutes }`, and otherwise null.
 */
export function compareStrategies(input) {
  const plans = {
    examFocus: generatePlan({ ...input, strategy: 'examFocus' }),
    balanced: generatePlan({ ...input, strategy: 'balanced' }),
  };
  const shortfall = findWorstShortfall(plans, input);
  return { plans, shortfall, defaultStrategy: shortfall ? 'balanced' : 'examFocus' };
}

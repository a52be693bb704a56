import { groupBy } from '../../utils/collections';
import { toDateString } from '../../utils/dates';
import { isJsonEqual } from '../../utils/isJsonEqual';
import { sortByStart } from '../../utils/records';
import { generatePlan } from './generatePlan';
import { previewPlan } from './warnings/planWarnings';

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

function hasActiveTarget({ subjects, exams, now }) {
  const today = toDateString(now);
  return subjects.some(
    ({ id, targetMinutes }) =>
      targetMinutes && exams.some((exam) => exam.subjectId === id && exam.date > today),
  );
}

function countUnchangedSessions(plan) {
  return plan.newSessions.filter((session) => session.id).length;
}

function createBothPlans(input, createPlan) {
  return {
    examFocus: createPlan({ ...input, strategy: 'examFocus' }),
    balanced: createPlan({ ...input, strategy: 'balanced' }),
  };
}

/**
 * `defaultStrategy` is 'balanced' when a subject has a target, when there is a `shortfall`, or when
 * it changes less of the current plan. `isSuggested` is true for the first two reasons.
 */
function comparePlans(plans, input) {
  const shortfall = findWorstShortfall(plans, input.exams);
  const isSuggested = shortfall !== null || hasActiveTarget(input);
  const changesLess =
    countUnchangedSessions(plans.balanced) > countUnchangedSessions(plans.examFocus);

  return {
    shortfall,
    isSuggested,
    defaultStrategy: isSuggested || changesLess ? 'balanced' : 'examFocus',
  };
}

/** Returns both `plans` of `previewPlan` for `input`, with the result of `comparePlans`. */
export function compareStrategies(input) {
  const plans = createBothPlans(input, previewPlan);
  const arePlansEqual = isJsonEqual(plans.examFocus.newSessions, plans.balanced.newSessions);
  return { plans, arePlansEqual, ...comparePlans(plans, input) };
}

/** Returns the result of `generatePlan`, with the `strategy` that `selectStrategy` gives. */
export function generateSelectedPlan(input, pickedStrategy) {
  if (pickedStrategy) {
    return { ...generatePlan({ ...input, strategy: pickedStrategy }), strategy: pickedStrategy };
  }
  const plans = createBothPlans(input, generatePlan);
  const { defaultStrategy } = comparePlans(plans, input);
  return { ...plans[defaultStrategy], strategy: defaultStrategy };
}

/** Returns the learner's `pickedStrategy`, or else the default one for `input`. */
export function selectStrategy(input, pickedStrategy) {
  return pickedStrategy ?? generateSelectedPlan(input, null).strategy;
}

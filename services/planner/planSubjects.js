import { groupBy } from '../../utils/collections';
import { isExamUpcoming } from '../exams/examSchedule';

const PRIORITY_WEIGHTS = { high: 3, medium: 2, low: 1 };
const TENTHS_PER_UNIT = 10;

/** Returns priority × (1 + 0.1 × (subjectCount − sortIndex − 1)) in tenths, so it is an integer. */
export function getSubjectWeight({ priority, sortIndex }, subjectCount) {
  return PRIORITY_WEIGHTS[priority] * (TENTHS_PER_UNIT + subjectCount - sortIndex - 1);
}

/**
 * Returns the planner's view of each subject that has an upcoming exam, in `sortIndex` order.
 * `index` is its position in the result. `firstDayIndex` and `lastDayIndex` are the inclusive ends
 * of its study period.
 */
export function listPlanSubjects({ subjects, exams }, { wallClock, getDayIndex }) {
  // An exam that ended earlier today still rules today out for its subject.
  const currentExams = exams.filter((exam) => exam.date >= wallClock.date);
  const examsBySubjectId = groupBy(currentExams, (exam) => exam.subjectId);
  const hasUpcomingExam = (subject) =>
    examsBySubjectId.get(subject.id)?.some((exam) => isExamUpcoming(exam, wallClock));

  function toPlanSubject(subject, index) {
    const examDayIndices = examsBySubjectId
      .get(subject.id)
      .map((exam) => getDayIndex(exam.date))
      .sort((first, second) => first - second);
    const windowEndIndex = subject.windowEnd ? getDayIndex(subject.windowEnd) : Infinity;

    return {
      id: subject.id,
      index,
      weight: getSubjectWeight(subject, subjects.length),
      sessionMinutes: subject.sessionMinutes,
      examDayIndices,
      firstDayIndex: subject.windowStart ? getDayIndex(subject.windowStart) : 0,
      lastDayIndex: Math.min(windowEndIndex, examDayIndices.at(-1) - 1),
    };
  }

  return subjects
    .filter(hasUpcomingExam)
    .sort((first, second) => first.sortIndex - second.sortIndex)
    .map(toPlanSubject);
}

/** Returns true when `dayIndex` is in the study period of `subject` and it has no exam that day. */
export function canStudyOnDay(subject, dayIndex) {
  return (
    dayIndex >= subject.firstDayIndex &&
    dayIndex <= subject.lastDayIndex &&
    !subject.examDayIndices.includes(dayIndex)
  );
}

/** `dayIndex` must be before the last exam of `subject`. */
export function countDaysToNextExam(subject, dayIndex) {
  return subject.examDayIndices.find((examDayIndex) => examDayIndex > dayIndex) - dayIndex;
}

import { sortByStart } from '../../utils/records';
import { DAY_END_TIME, toMinuteOfDay } from '../../utils/times';

const ASSUMED_EXAM_MINUTES = 60;

/** Returns `exams` in date order. One with no time ends its day, so that it hides no timed one. */
export function sortExams(exams) {
  const entries = exams.map((exam) => ({
    exam,
    date: exam.date,
    startTime: exam.startTime ?? DAY_END_TIME,
  }));
  return sortByStart(entries).map((entry) => entry.exam);
}

/** Returns the exams of one subject in date order. */
export function getSubjectExams(exams, subjectId) {
  return sortExams(exams.filter((exam) => exam.subjectId === subjectId));
}

/** Returns the latest date in `exams`, or null when there are none. */
export function getLastExamDate(exams) {
  return sortByStart(exams).at(-1)?.date ?? null;
}

/** Returns the minutes of its day that `exam` takes, or null when it has no start time. */
export function getExamRange(exam) {
  if (!exam.startTime) return null;
  const startMinute = toMinuteOfDay(exam.startTime);
  return { startMinute, endMinute: startMinute + (exam.durationMin ?? ASSUMED_EXAM_MINUTES) };
}

/** Returns true until `exam` ends. An exam with no start time lasts its whole day. */
export function isExamUpcoming(exam, wallClock) {
  if (exam.date !== wallClock.date) return exam.date > wallClock.date;
  const range = getExamRange(exam);
  return range === null || range.endMinute > wallClock.minuteOfDay;
}

/** Returns true when there are `exams` and all of them have ended at `wallClock`. */
export function areExamsFinished(exams, wallClock) {
  return exams.length > 0 && !exams.some((exam) => isExamUpcoming(exam, wallClock));
}

/** Returns the earliest of `exams` that has not ended at `wallClock`, or null. */
export function findNextExam(exams, wallClock) {
  return sortExams(exams).find((exam) => isExamUpcoming(exam, wallClock)) ?? null;
}

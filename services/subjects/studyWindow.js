import { getLastExamDate, getSubjectExams } from '../exams/examSchedule';

/** The subject's fields for the two ends of its study window. */
export const WINDOW_FIELDS = ['windowStart', 'windowEnd'];

/**
 * Returns the names of the window fields of `subject` that are too late: an end after its last
 * exam, and a start that leaves no day before it.
 */
export function listLateWindowFields({ windowStart, windowEnd }, subjectExams) {
  const lastExamDate = getLastExamDate(subjectExams);
  if (lastExamDate === null) return [];
  return [
    windowStart !== null && windowStart >= lastExamDate && 'windowStart',
    windowEnd !== null && windowEnd > lastExamDate && 'windowEnd',
  ].filter(Boolean);
}

/** Unsets each window date that is too late. With none, returns `subject` itself. */
export function fitWindowToExams(subject, subjectExams) {
  const lateFields = listLateWindowFields(subject, subjectExams);
  if (lateFields.length === 0) return subject;
  return { ...subject, ...Object.fromEntries(lateFields.map((field) => [field, null])) };
}

/**
 * Applies `fitWindowToExams` to every subject. Returns `{ subjects, resetSubjects }`; the caller
 * tells the learner about `resetSubjects`.
 */
export function resetLateWindowDates(subjects, exams) {
  const fittedSubjects = subjects.map((subject) =>
    fitWindowToExams(subject, getSubjectExams(exams, subject.id)),
  );
  return {
    subjects: fittedSubjects,
    resetSubjects: subjects.filter((subject, index) => subject !== fittedSubjects[index]),
  };
}

/** Returns the learner's text for what `fitWindowToExams` unsets, or null. */
export function describeWindowReset(subject, subjectExams, t) {
  const lateFields = listLateWindowFields(subject, subjectExams);
  if (lateFields.length === 0) return null;
  return t(`subjects.windowReset.${lateFields.length === 1 ? lateFields[0] : 'both'}`);
}

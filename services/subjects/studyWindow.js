import { getLastExamDate, getSubjectExams } from '../exams/examSchedule';

/** The subject's fields for the two ends of its study window. */
export const WINDOW_FIELDS = ['windowStart', 'windowEnd'];

/** Returns true when `windowDate`, either end of a window, falls after the last of `subjectExams`. */
export function isWindowDateTooLate(windowDate, subjectExams) {
  const lastExamDate = getLastExamDate(subjectExams);
  return windowDate !== null && lastExamDate !== null && windowDate > lastExamDate;
}

/** Returns the names of the window fields of `subject` that fall after its last exam. */
export function listLateWindowFields(subject, subjectExams) {
  return WINDOW_FIELDS.filter((field) => isWindowDateTooLate(subject[field], subjectExams));
}

/** Unsets each window date that falls after the last exam. With none, returns `subject` itself. */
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

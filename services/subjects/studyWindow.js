import { getLastExamDate, getSubjectExams } from '../exams/examSchedule';

export const WINDOW_FIELDS = ['windowStart', 'windowEnd'];

/** Returns true when `windowEnd` is set and falls after the last of `subjectExams`. */
export function isWindowEndTooLate(windowEnd, subjectExams) {
  const lastExamDate = getLastExamDate(subjectExams);
  return windowEnd !== null && lastExamDate !== null && windowEnd > lastExamDate;
}

/**
 * Unsets each window end that `exams` leave too late, so that it follows the last exam again.
 * Returns `{ subjects, resetSubjects }`; the caller tells the learner about `resetSubjects`.
 */
export function resetLateWindowEnds(subjects, exams) {
  const resetSubjects = subjects.filter((subject) =>
    isWindowEndTooLate(subject.windowEnd, getSubjectExams(exams, subject.id)),
  );
  return {
    subjects: subjects.map((subject) =>
      resetSubjects.includes(subject) ? { ...subject, windowEnd: null } : subject,
    ),
    resetSubjects,
  };
}

/** Returns the names of the window fields of `subject` that fall after its last exam. */
export function listLateWindowFields(subject, subjectExams) {
  const lastExamDate = getLastExamDate(subjectExams);
  if (lastExamDate === null) return [];
  return WINDOW_FIELDS.filter((field) => subject[field] !== null && subject[field] > lastExamDate);
}

/** Unsets each window date that falls after the last exam. With none, returns `subject` itself. */
export function fitWindowToExams(subject, subjectExams) {
  const lateFields = listLateWindowFields(subject, subjectExams);
  if (lateFields.length === 0) return subject;
  return { ...subject, ...Object.fromEntries(lateFields.map((field) => [field, null])) };
}

/** Returns the learner's text for what `fitWindowToExams` unsets, or null. */
export function describeWindowReset(subject, subjectExams, t) {
  const lateFields = listLateWindowFields(subject, subjectExams);
  if (lateFields.length === 0) return null;
  return t(`subjects.windowReset.${lateFields.length === 1 ? lateFields[0] : 'both'}`);
}

import { getLastExamDate, getSubjectExams } from '../exams/examSchedule';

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

import { MAX_EXAM_COUNT, MAX_SUBJECT_COUNT } from '../limits';

/** Returns the learner's text when either total is more than can be stored, or null. */
export function describeExceededLimit({ subjectCount = 0, examCount = 0 }, t) {
  if (subjectCount > MAX_SUBJECT_COUNT) return t('subjects.limit', { max: MAX_SUBJECT_COUNT });
  if (examCount > MAX_EXAM_COUNT) return t('exams.limit', { max: MAX_EXAM_COUNT });
  return null;
}

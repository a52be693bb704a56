import { findById, upsertRecord } from '../../utils/records';

/** Highest first. */
export const PRIORITIES = ['high', 'medium', 'low'];

/**
 * Sets each `sortIndex` to the subject's array index. The store keeps `subjects` in this order.
 * A subject whose index is unchanged keeps its identity.
 */
export function reindexSubjects(subjects) {
  return subjects.map((subject, sortIndex) =>
    subject.sortIndex === sortIndex ? subject : { ...subject, sortIndex },
  );
}

/** Inserts or moves `subject` to follow the last subject of the same or a higher priority. */
export function insertByPriority(subjects, subject) {
  const priorityRank = PRIORITIES.indexOf(subject.priority);
  const orderedSubjects = subjects.filter(({ id }) => id !== subject.id);
  const precedingIndex = orderedSubjects.findLastIndex(
    ({ priority }) => PRIORITIES.indexOf(priority) <= priorityRank,
  );
  orderedSubjects.splice(precedingIndex + 1, 0, subject);
  return reindexSubjects(orderedSubjects);
}

/** Moves the subject `subjectId` to `toIndex`. No priority changes. */
export function reorderSubjects(subjects, subjectId, toIndex) {
  const orderedSubjects = subjects.filter(({ id }) => id !== subjectId);
  orderedSubjects.splice(toIndex, 0, findById(subjects, subjectId));
  return reindexSubjects(orderedSubjects);
}

/**
 * Adds or replaces `subject`. A change of priority moves it toward the others of that priority,
 * but a promotion never moves it down, nor a demotion up.
 */
export function upsertSubject(subjects, subject) {
  const previousIndex = subjects.findIndex(({ id }) => id === subject.id);
  const movedSubjects = insertByPriority(subjects, subject);
  if (previousIndex === -1) return movedSubjects;

  const rankChange =
    PRIORITIES.indexOf(subject.priority) - PRIORITIES.indexOf(subjects[previousIndex].priority);
  const indexChange = findById(movedSubjects, subject.id).sortIndex - previousIndex;
  const isSameDirection = rankChange * indexChange > 0;
  return isSameDirection ? movedSubjects : reindexSubjects(upsertRecord(subjects, subject));
}

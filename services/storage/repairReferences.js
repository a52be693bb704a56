import { MAX_SUBJECT_COUNT } from '../limits';
import { createSubject } from '../subjects/createSubject';
import { dropOrphanedRecords, listMissingSubjectIds } from './orphanedRecords';

function addPlaceholderSubjects(data, { now, t }) {
  const subjects = [...data.subjects];
  const subjectIds = listMissingSubjectIds(data).slice(0, MAX_SUBJECT_COUNT - subjects.length);
  subjectIds.forEach((id, index) => {
    const name = t('recovery.placeholderSubject', { number: index + 1 });
    subjects.push({ ...createSubject({ name, subjects, now }), id });
  });
  return subjects;
}

function detachFromMissingExams(topics, exams) {
  const examIds = new Set(exams.map((exam) => exam.id));
  return topics.map((topic) => (examIds.has(topic.examId) ? topic : { ...topic, examId: null }));
}

/**
 * Returns `data` with a placeholder for each missing subject. Records whose placeholder would
 * exceed MAX_SUBJECT_COUNT are omitted. A topic whose exam is missing applies to all exams.
 */
export function repairReferences(data, context) {
  const subjects = addPlaceholderSubjects(data, context);
  const records = dropOrphanedRecords({ ...data, subjects });
  const topics = detachFromMissingExams(records.topics, records.exams);
  return { ...data, ...records, subjects, topics };
}

import { MAX_EXAM_COUNT, MAX_SUBJECT_COUNT } from '../../limits';
import { getNextSubjectColour } from '../../subjects/createSubject';
import { listNewSubjectNames } from './rowSelection';

function appendNewSubjects(savedSubjects, newSubjectNames) {
  const subjects = [...savedSubjects];
  for (const name of newSubjectNames.slice(0, MAX_SUBJECT_COUNT - savedSubjects.length)) {
    subjects.push({ name, colour: getNextSubjectColour(subjects), isNew: true });
  }
  return subjects;
}

function findExceededLimit(subjectCount, examCount) {
  const limits = [
    { collectionName: 'subjects', count: subjectCount, maxCount: MAX_SUBJECT_COUNT },
    { collectionName: 'exams', count: examCount, maxCount: MAX_EXAM_COUNT },
  ];
  return limits.find(({ count, maxCount }) => count > maxCount) ?? null;
}

/**
 * Returns what importing the ticked `rows` would do. `subjects` are the saved ones, then the
 * `{ name, colour, isNew }` of those to create. `exceededLimit` and `rowsWithoutSubject` block it.
 */
export function summarizeSelection(rows, { savedSubjects, savedExamCount }) {
  const selectedRows = rows.filter((row) => row.action !== null);
  const addedRows = selectedRows.filter((row) => row.action === 'add');
  const newSubjectNames = listNewSubjectNames(addedRows, savedSubjects);

  return {
    selectedRows,
    subjects: appendNewSubjects(savedSubjects, newSubjectNames),
    newSubjectCount: newSubjectNames.length,
    rowsWithoutSubject: addedRows.filter((row) => row.subjectName === null),
    exceededLimit: findExceededLimit(
      savedSubjects.length + newSubjectNames.length,
      savedExamCount + addedRows.length,
    ),
  };
}

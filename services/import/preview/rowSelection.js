import { MAX_EXAM_COUNT, MAX_SUBJECT_COUNT } from '../../limits';
import { getNextSubjectColour } from '../../subjects/createSubject';
import { createSubjectNameResolver, getSubjectKey } from './textMatching';

// A row's `action` is 'add', 'update', or null while it is unticked. These functions return new
// rows in which the untouched ones keep their identity.

function updateRows(rows, shouldUpdate, changes) {
  return rows.map((row) => (shouldUpdate(row) ? { ...row, ...changes } : row));
}

/** Returns the rows of `preview`, each with the `action` that it starts with. */
export function selectInitialRows({ rows, isBulkFile }) {
  const isSelected = (row) => !isBulkFile && row.status === 'new' && !row.isRepeating;
  return rows.map((row) => ({ ...row, action: isSelected(row) ? 'add' : null }));
}

/** Returns the `action` that a press on the checkbox of `row` gives it. */
export function getToggledAction(row) {
  if (row.action) return null;
  return row.status === 'changed' ? 'update' : 'add';
}

/** Returns the `{ rowIds, action }` that ticks all new `rows`, or, once they are, unticks all. */
export function getBulkSelection(rows) {
  const listIds = (predicate) => rows.filter(predicate).map((row) => row.id);
  const unselectedIds = listIds((row) => row.status === 'new' && row.action === null);
  if (unselectedIds.length > 0) return { rowIds: unselectedIds, action: 'add' };
  return { rowIds: listIds((row) => row.action !== null), action: null };
}

export function setRowActions(rows, rowIds, action) {
  const rowIdSet = new Set(rowIds);
  return updateRows(rows, (row) => rowIdSet.has(row.id), { action });
}

/**
 * Gives the rows with `rowIds` the subject `name`, or the one of `savedSubjects` that it matches.
 * Other rows of the same new subject take the new spelling, so that it is created once.
 */
export function assignSubject(rows, { rowIds, name, savedSubjects }) {
  const rowIdSet = new Set(rowIds);
  const subjectName = createSubjectNameResolver(savedSubjects)(name);
  const subjectKey = getSubjectKey(subjectName);
  const otherSpelling = listNewSubjectNames(rows, savedSubjects).find(
    (newName) => getSubjectKey(newName) === subjectKey,
  );
  const shouldUpdate = (row) => rowIdSet.has(row.id) || row.subjectName === otherSpelling;
  return updateRows(rows, shouldUpdate, { subjectName });
}

/** Returns the distinct subject names of `rows` that none of `savedSubjects` has. */
export function listNewSubjectNames(rows, savedSubjects) {
  const names = new Set(rows.map((row) => row.subjectName));
  names.delete(null);
  savedSubjects.forEach((subject) => names.delete(subject.name));
  return [...names];
}

/** Returns `row` and the other `rows` that have its subject. */
export function listRowsOfSameSubject(rows, row) {
  if (row.subjectName === null) return [row];
  return rows.filter(({ subjectName }) => subjectName === row.subjectName);
}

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

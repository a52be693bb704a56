import { createGroupLookup } from '../../../utils/collections';
import { MAX_EXAM_COUNT, MAX_SUBJECT_COUNT } from '../../limits';
import { getNextSubjectColour } from '../../subjects/createSubject';
import { createSubjectNameResolver, getSubjectKey } from './textMatching';

// A row's `action` is 'add', 'update', 'remove', or null while it is unticked. These functions
// return new rows in which the untouched ones keep their identity.

const DEFAULT_ACTIONS = {
  new: 'add',
  duplicate: 'add',
  changed: 'update',
  cancelled: 'remove',
  postponed: 'remove',
  withdrawn: 'remove',
  missing: 'remove',
};

// An exam that has already been sat is more often held again than moved.
const BULK_ACTIONS = { changes: 'update', pastChanges: 'add', removals: 'remove', exams: 'add' };

/** The sections of the preview, from the top. */
export const SECTION_NAMES = Object.keys(BULK_ACTIONS);

function updateRows(rows, shouldUpdate, changes) {
  return rows.map((row) => (shouldUpdate(row) ? { ...row, ...changes } : row));
}

/** Returns true for a row that stands for a saved exam which the file cancels or lacks. */
export function isRemovalRow({ status }) {
  return DEFAULT_ACTIONS[status] === 'remove';
}

/** Returns the rows of `preview`, each with the `action` that it starts with. */
export function selectInitialRows({ rows, isBulkFile }) {
  const isSelected = (row) =>
    row.status === 'cancelled' ||
    (row.status === 'new' && !isBulkFile && !row.isRepeating && !row.notice);
  return rows.map((row) =>
    isSelected(row) ? { ...row, action: DEFAULT_ACTIONS[row.status] } : row,
  );
}

// A row of a JSON file has no source text.
function getSourceKey(row) {
  return row.source?.text ?? row.importKey;
}

// One source text may hold several exams. Another answer can shift their ids or change their keys.
function findSameRow(sameSourceRows, row) {
  const hasSameId = ({ id }) => id === row.id;
  const sameKeyRows = sameSourceRows.filter(({ importKey }) => importKey === row.importKey);
  return sameKeyRows.length === 1 ? sameKeyRows[0] : sameSourceRows.find(hasSameId);
}

/**
 * Gives `rows` the learner's choices in `editedRows`, an earlier preview of the same file. A row
 * whose status has changed keeps its own.
 */
export function copyRowEdits(editedRows, rows) {
  const getRowsBySourceKey = createGroupLookup(editedRows, getSourceKey);
  return rows.map((row) => {
    const editedRow = findSameRow(getRowsBySourceKey(getSourceKey(row)), row);
    if (editedRow?.status !== row.status) return row;

    const { action, subjectName, isSubjectChosen } = editedRow;
    return { ...row, action, ...(isSubjectChosen && { subjectName, isSubjectChosen }) };
  });
}

/** Returns the `action` that a press on the checkbox of `row` gives it. */
export function getToggledAction(row) {
  return row.action ? null : DEFAULT_ACTIONS[row.status];
}

/** Returns the name of the section of the preview that lists `row`. */
export function getSectionName(row) {
  if (isRemovalRow(row)) return 'removals';
  if (row.status !== 'changed') return 'exams';
  return row.savedExam.isPast ? 'pastChanges' : 'changes';
}

/**
 * Returns the `{ rowIds, action }` that gives all `rows` of one section its bulk action or, once
 * they have it, unticks them. It leaves out duplicates and postponed or withdrawn exams.
 */
export function getBulkSelection(rows, sectionName) {
  const listIds = (predicate) => rows.filter(predicate).map((row) => row.id);
  const unselectedIds = listIds(
    (row) => row.action === null && row.status !== 'duplicate' && !row.notice,
  );
  if (unselectedIds.length > 0) return { rowIds: unselectedIds, action: BULK_ACTIONS[sectionName] };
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
  const subjectKey = getSubjectKey(name);
  const subjectName = createSubjectNameResolver(savedSubjects)(name, subjectKey);
  const otherSpelling = listNewSubjectNames(rows, savedSubjects).find(
    (newName) => getSubjectKey(newName) === subjectKey,
  );
  const shouldUpdate = (row) => rowIdSet.has(row.id) || row.subjectName === otherSpelling;
  return updateRows(rows, shouldUpdate, { subjectName, isSubjectChosen: true });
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
  const removedCount = selectedRows.filter((row) => row.action === 'remove').length;
  const newSubjectNames = listNewSubjectNames(addedRows, savedSubjects);

  return {
    selectedRows,
    removedCount,
    subjects: appendNewSubjects(savedSubjects, newSubjectNames),
    newSubjectCount: newSubjectNames.length,
    rowsWithoutSubject: addedRows.filter((row) => row.subjectName === null),
    exceededLimit: findExceededLimit(
      savedSubjects.length + newSubjectNames.length,
      savedExamCount + addedRows.length - removedCount,
    ),
  };
}

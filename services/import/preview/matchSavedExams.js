import { groupBy } from '../../../utils/collections';
import { normalizeText } from './textMatching';

const UPDATABLE_FIELDS = ['date', 'startTime', 'durationMin', 'location'];

const TITLE_AND_SUBJECT = ['titleKey', 'subjectName'];
const TITLE_AND_REF = ['titleKey', 'externalRef'];

// Each list of fields is one way to identify an exam; the most specific comes first.
const IDENTITY_FIELD_LISTS = [
  [...TITLE_AND_SUBJECT, 'externalRef'],
  [...TITLE_AND_SUBJECT, 'date'],
  TITLE_AND_SUBJECT,
  TITLE_AND_REF,
];
const DUPLICATE_FIELD_LISTS = [
  [...TITLE_AND_SUBJECT, 'date'],
  ['titleKey', 'date'],
  ['externalRef'],
];

function getComparableValue(exam, field) {
  return field === 'location' ? normalizeText(exam.location ?? '') : exam[field];
}

/** Returns the fields in which `row` has a new value. A value that `row` lacks is no change. */
export function listChangedFields(row, savedExam) {
  return UPDATABLE_FIELDS.filter(
    (field) =>
      row[field] !== null &&
      getComparableValue(row, field) !== getComparableValue(savedExam, field),
  );
}

function groupByFields(records, fields) {
  return groupBy(
    records.filter((record) => fields.every((field) => record[field] !== null)),
    (record) => fields.map((field) => record[field]).join('\n'),
  );
}

/** Returns `{ rows, savedExams }` for each combination of `fields` that occurs on both sides. */
function joinOnFields(rows, savedExams, fields) {
  const rowGroups = groupByFields(rows, fields);
  return [...groupByFields(savedExams, fields)]
    .filter(([key]) => rowGroups.has(key))
    .map(([key, examGroup]) => ({ rows: rowGroups.get(key), savedExams: examGroup }));
}

// The learner may have saved the exam under another subject than the file names.
function createIdentityMatch(status, savedExam) {
  return { status, savedExam, subjectName: savedExam.subjectName };
}

function addExactMatches(matches, rows, savedExams) {
  for (const fields of [TITLE_AND_SUBJECT, TITLE_AND_REF]) {
    for (const group of joinOnFields(rows, savedExams, [...fields, 'date'])) {
      for (const row of group.rows.filter(({ id }) => !matches.has(id))) {
        const savedExam = group.savedExams.find((exam) => !listChangedFields(row, exam).length);
        if (savedExam) matches.set(row.id, createIdentityMatch('duplicate', savedExam));
      }
    }
  }
}

function addChangedExams(matches, rows, upcomingExams) {
  for (const fields of IDENTITY_FIELD_LISTS) {
    const matchedExams = new Set([...matches.values()].map(({ savedExam }) => savedExam));
    const unmatchedRows = rows.filter(({ id }) => !matches.has(id));
    const unmatchedExams = upcomingExams.filter((exam) => !matchedExams.has(exam));

    for (const group of joinOnFields(unmatchedRows, unmatchedExams, fields)) {
      if (group.rows.length === 1 && group.savedExams.length === 1) {
        matches.set(group.rows[0].id, createIdentityMatch('changed', group.savedExams[0]));
      }
    }
  }
}

function addOtherDuplicates(matches, rows, savedExams) {
  for (const fields of DUPLICATE_FIELD_LISTS) {
    const unmatchedRows = rows.filter(({ id }) => !matches.has(id));
    for (const group of joinOnFields(unmatchedRows, savedExams, fields)) {
      const match = { status: 'duplicate', savedExam: group.savedExams[0] };
      group.rows.forEach(({ id }) => matches.set(id, match));
    }
  }
}

/**
 * Compares upcoming `rows` with `savedExams`; both have a `titleKey` and a `subjectName`. Returns a
 * Map from row id to the values that the row gains: `status` ('duplicate' or 'changed'),
 * `savedExam` and, where it is the same exam, its `subjectName`. Rows never match each other.
 */
export function matchSavedExams({ rows, savedExams, today }) {
  const savedTitleKeys = new Set(savedExams.map((exam) => exam.titleKey));
  const savedRefs = new Set(savedExams.map((exam) => exam.externalRef).filter(Boolean));
  const candidateRows = rows.filter(
    (row) => savedTitleKeys.has(row.titleKey) || savedRefs.has(row.externalRef),
  );
  const upcomingExams = savedExams.filter((exam) => exam.date >= today);

  const matches = new Map();
  addExactMatches(matches, candidateRows, savedExams);
  addChangedExams(matches, candidateRows, upcomingExams);
  addOtherDuplicates(matches, candidateRows, savedExams);
  return matches;
}

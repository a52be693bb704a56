import { listChangedFields } from './changedFields';
import {
  IDENTITY_FIELD_LISTS,
  IMPORT_KEY,
  TITLE_AND_REF,
  TITLE_AND_SUBJECT,
  canBeSameExam,
  filterOneToOne,
  joinOnFields,
  listIdentityPairs,
} from './examPairs';

const isAnyPair = () => true;
const isRowUpcoming = ({ row }) => !row.isPast;
const areBothUpcoming = ({ row, savedExam }) => !row.isPast && !savedExam.isPast;

// In order of precedence. Only its `importKey` identifies an exam whose date has passed.
const CHANGE_RULES = [
  { fields: [...IMPORT_KEY, 'date', 'startTime'], predicate: isAnyPair },
  { fields: [...IMPORT_KEY, 'date'], predicate: isAnyPair },
  { fields: IMPORT_KEY, predicate: areBothUpcoming },
  { fields: [...TITLE_AND_SUBJECT, 'externalRef'], predicate: areBothUpcoming },
  { fields: [...TITLE_AND_SUBJECT, 'date'], predicate: areBothUpcoming },
  { fields: TITLE_AND_SUBJECT, predicate: areBothUpcoming },
  { fields: TITLE_AND_REF, predicate: areBothUpcoming },
  { fields: IMPORT_KEY, predicate: isRowUpcoming },
];
const DUPLICATE_FIELD_LISTS = [
  [...TITLE_AND_SUBJECT, 'date'],
  [...IMPORT_KEY, 'date'],
  ['titleKey', 'date'],
  ['externalRef'],
];

// The learner may have saved the exam under another subject than the file names.
function createIdentityMatch(status, savedExam) {
  return { status, savedExam, subjectName: savedExam.subjectName };
}

function listUnmatchedRows(rows, matches) {
  return rows.filter(({ id }) => !matches.has(id));
}

/** Returns the `savedExams` to which none of `matches` refers. */
export function listUnmatchedExams(savedExams, matches) {
  const matchedExams = new Set([...matches.values()].map(({ savedExam }) => savedExam));
  return savedExams.filter((exam) => !matchedExams.has(exam));
}

function addExactMatches(matches, rows, savedExams) {
  for (const fields of IDENTITY_FIELD_LISTS) {
    const pairs = joinOnFields(listUnmatchedRows(rows, matches), savedExams, [...fields, 'date']);
    for (const { row, savedExam } of pairs.filter(canBeSameExam)) {
      if (!matches.has(row.id) && listChangedFields(row, savedExam).length === 0) {
        matches.set(row.id, createIdentityMatch('duplicate', savedExam));
      }
    }
  }
}

function addChangedExams(matches, rows, savedExams) {
  for (const { fields, predicate } of CHANGE_RULES) {
    const unmatchedExams = listUnmatchedExams(savedExams, matches);
    const pairs = joinOnFields(listUnmatchedRows(rows, matches), unmatchedExams, fields);
    for (const { row, savedExam } of filterOneToOne(
      pairs.filter(canBeSameExam).filter(predicate),
    )) {
      matches.set(row.id, createIdentityMatch('changed', savedExam));
    }
  }
}

function addOtherDuplicates(matches, rows, savedExams) {
  for (const fields of DUPLICATE_FIELD_LISTS) {
    const pairs = joinOnFields(listUnmatchedRows(rows, matches), savedExams, fields);
    for (const { row, savedExam } of pairs) {
      if (!matches.has(row.id)) matches.set(row.id, { status: 'duplicate', savedExam });
    }
  }
}

// Such a row may be the saved exam moved, but the match is not one-to-one.
function addAmbiguousMatches(matches, rows, savedExams) {
  const upcomingExams = listUnmatchedExams(savedExams, matches).filter((exam) => !exam.isPast);
  for (const { row, savedExam } of listIdentityPairs(rows, upcomingExams)) {
    if (!matches.has(row.id)) matches.set(row.id, { status: 'new', savedExam });
  }
}

/**
 * Compares `rows` with `savedExams`. Returns a Map from row id to the values that the row gains:
 * `status`, `savedExam` and, where it is the same exam, its `subjectName`. `status` is 'duplicate',
 * 'changed', or 'new' for an ambiguous match. Rows never match each other.
 */
export function matchSavedExams(rows, savedExams) {
  const matches = new Map();
  // A file may keep the row of a postponed exam beside the one with its new date.
  const scheduledRows = rows.filter((row) => !row.notice);
  const noticeRows = rows.filter((row) => row.notice);
  for (const rowGroup of [scheduledRows, noticeRows]) {
    addExactMatches(matches, rowGroup, savedExams);
    addChangedExams(matches, rowGroup, savedExams);
  }
  addOtherDuplicates(matches, rows, savedExams);
  addAmbiguousMatches(matches, rows, savedExams);
  return matches;
}

import { foldText } from '../values/cleanText';
import { COLUMN_NAMES } from './columnNames';

const MAX_HEADER_LENGTH = 80;
// Ranks "Exam date" before any unqualified name, which may be the date of a class.
const EXAM_QUALIFIER_RANK_OFFSET = -100;
const OTHER_QUALIFIER_RANK_OFFSET = 100;

const EXAM_QUALIFIER_PATTERN =
  /^(?:(?:final|main|written|theory|scheduled)?exam(?:ination)?|final|prufungs|klausur)|(?:of(?:the)?|del?)?exam(?:ination|en)?$/;
const OTHER_QUALIFIER_PATTERN =
  /^(?:(?:paper|exam|midterm)\d|test|assessment|paper|event|sitting|session|scheduled?|midterm|written|local)|(?:local|iso)$/;
// A format hint or a second name: "Date (dd/mm/yyyy)", "Hall / Room".
const HEADER_SUFFIX_PATTERN = /[([/].*/;

/** Returns the form in which header names are compared. */
export function toColumnKey(header) {
  return foldText(header).replace(/[^\p{L}\d]/gu, '');
}

const COLUMNS_BY_KEY = new Map(
  Object.entries(COLUMN_NAMES).flatMap(([field, names]) =>
    names.split(',').map((name, rank) => [toColumnKey(name), { field, rank }]),
  ),
);

function matchQualifiedKey(key, qualifierPattern, rankOffset) {
  const column = COLUMNS_BY_KEY.get(key.replace(qualifierPattern, ''));
  return column && { field: column.field, rank: column.rank + rankOffset };
}

function matchName(name) {
  const key = toColumnKey(name);
  return (
    COLUMNS_BY_KEY.get(key) ??
    matchQualifiedKey(key, EXAM_QUALIFIER_PATTERN, EXAM_QUALIFIER_RANK_OFFSET) ??
    matchQualifiedKey(key, OTHER_QUALIFIER_PATTERN, OTHER_QUALIFIER_RANK_OFFSET)
  );
}

/**
 * Returns the `{ field, rank }` that `header` names, or null. The lowest rank is best. Only known
 * qualifiers are accepted, so "Results date" and "Date of birth" name no field.
 */
export function matchColumn(header) {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return null;
  return matchName(header) ?? matchName(header.replace(HEADER_SUFFIX_PATTERN, '')) ?? null;
}

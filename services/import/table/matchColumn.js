import { foldText } from '../../../utils/cleanText';
import { COLUMN_NAMES } from './columnNames';

const MAX_HEADER_LENGTH = 80;
// Ranks "Exam date" before any unqualified name, which may be the date of a class.
const EXAM_QUALIFIER_RANK_OFFSET = -100;
const OTHER_QUALIFIER_RANK_OFFSET = 100;

const EXAM_QUALIFIER_PATTERN =
  /^(?:(?:final|main|written|theory|scheduled)?exam(?:ination)?|final|prufungs|klausur)|(?:of(?:the)?|del?)?exam(?:ination|en)?$/;
const OTHER_QUALIFIER_PATTERN =
  /^(?:nameof(?:the)?|test|assessment|paper|event|sitting|session|scheduled?|local)|(?:local|iso|of|(?<=date|time)\d)$/;
// A format hint or a second name: "Date (dd/mm/yyyy)", "Hall / Room", "Date & session".
const HEADER_SUFFIX_PATTERN = /(?:[([/&,\n]| and | with )[^]*/i;
// Names one of several sittings in a row: "Paper 2", "Oral date", "Final exam room".
const SITTING_PATTERN =
  /\b(?:(?:paper|exam|test|sitting|attempt|part)[ _]?\d|(?:first|second|third|1st|2nd|3rd) (?:sitting|attempt)|mid[ -]?term(?:[ _]?\d)?|final|mock|written|theory|oral|speaking|listening|practical|re-?sit|retake|supplementary|make-?up)/i;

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

function matchWithout(header, pattern) {
  return pattern.test(header) ? matchName(header.replace(pattern, '')) : null;
}

/**
 * Returns the `{ field, rank }` that `header` names, or null. The lowest rank is best. Only known
 * qualifiers are accepted, so "Results date" and "Date of birth" name no field.
 */
export function matchColumn(header) {
  if (header === '' || header.length > MAX_HEADER_LENGTH) return null;
  return (
    matchName(header) ??
    matchWithout(header, SITTING_PATTERN) ??
    matchWithout(header, HEADER_SUFFIX_PATTERN) ??
    null
  );
}

/** Returns the name of the sitting to which `header` belongs, or ''. */
export function findSitting(header) {
  return SITTING_PATTERN.exec(header)?.[0] ?? '';
}

/** Returns the field of each of `headers` that names one. */
export function listHeaderFields(headers) {
  return headers.map((header) => matchColumn(header)?.field).filter(Boolean);
}

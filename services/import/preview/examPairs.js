import { groupBy } from '../../../utils/collections';

// A pair is `{ row, savedExam }`. Both have a `titleKey` and a `subjectName`.

export const IMPORT_KEY = ['importKey'];
export const TITLE_AND_SUBJECT = ['titleKey', 'subjectName'];
export const TITLE_AND_REF = ['titleKey', 'externalRef'];

/** Each list of fields is one way to identify an exam; the most reliable comes first. */
export const IDENTITY_FIELD_LISTS = [IMPORT_KEY, TITLE_AND_SUBJECT, TITLE_AND_REF];

/** Returns the `rows` that share an identifying value with one of `savedExams`. */
export function filterCandidateRows(rows, savedExams) {
  const collectValues = (field) => new Set(savedExams.map((exam) => exam[field]).filter(Boolean));
  const importKeys = collectValues('importKey');
  const titleKeys = collectValues('titleKey');
  const externalRefs = collectValues('externalRef');
  return rows.filter(
    (row) =>
      importKeys.has(row.importKey) ||
      titleKeys.has(row.titleKey) ||
      externalRefs.has(row.externalRef),
  );
}

/** Returns every pair whose `fields` are equal and not null. */
export function joinOnFields(rows, savedExams, fields) {
  const hasFields = (record) => fields.every((field) => record[field] !== null);
  const getKey = (record) => fields.map((field) => record[field]).join('\n');
  const examsByKey = groupBy(savedExams.filter(hasFields), getKey);
  return rows
    .filter(hasFields)
    .flatMap((row) => (examsByKey.get(getKey(row)) ?? []).map((savedExam) => ({ row, savedExam })));
}

/** Returns the `pairs` whose row and saved exam occur in no other pair. */
export function filterOneToOne(pairs) {
  const pairsByRow = groupBy(pairs, (pair) => pair.row);
  const pairsByExam = groupBy(pairs, (pair) => pair.savedExam);
  return pairs.filter(
    ({ row, savedExam }) =>
      pairsByRow.get(row).length === 1 && pairsByExam.get(savedExam).length === 1,
  );
}

/**
 * Returns false for two exams that only share a name: they have different codes, or different UIDs
 * and dates. A new UID alone proves nothing, because some calendars issue new ones on each export.
 */
export function canBeSameExam({ row, savedExam }) {
  if (row.importKey === savedExam.importKey) return true;
  const differsIn = (field) =>
    Boolean(row[field] && savedExam[field]) && row[field] !== savedExam[field];
  return !differsIn('codeKey') && !(differsIn('externalRef') && differsIn('date'));
}

/** Returns every pair that some identity suggests, the most reliable first. A pair may repeat. */
export function listIdentityPairs(rows, savedExams) {
  const pairs = IDENTITY_FIELD_LISTS.flatMap((fields) => joinOnFields(rows, savedExams, fields));
  return pairs.filter(canBeSameExam);
}

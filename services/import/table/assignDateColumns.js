import { hasPaperLabel } from '../titles/stripExamTerms';
import { isAdministrativeText } from '../values/isAdministrativeText';
import { isDateText } from '../values/parseDateCell';
import { DATE_FIELDS, filterByField } from './columnRoles';

const EXAM_HEADER_PATTERN = /exam|final/i;
// Beside an exam's date, these are the dates of the course.
const COURSE_DATE_PATTERN = /start|begin|from/i;

/** A known header makes a bare number a date too. */
function holdsDates({ field, kind, samples }) {
  if (field === 'date') return kind === 'empty' || samples.some((text) => /\d/.test(text));
  if (!DATE_FIELDS.includes(field)) return kind === 'date' && [null, 'title'].includes(field);
  return kind === 'date' || samples.filter(isDateText).length > samples.length / 2;
}

function isExamColumn(column) {
  return EXAM_HEADER_PATTERN.test(column.header);
}

function isFinalColumn(column) {
  return /final/i.test(column.sitting);
}

/** A known header that mentions the exam is preferred: "Exam start" to "Start date". */
function findBestColumn(columns) {
  const knownColumns = columns
    .filter((column) => column.field)
    .sort((first, second) => first.rank - second.rank);
  const rankedColumns = [...filterByField(knownColumns, 'date'), ...knownColumns];
  return (
    rankedColumns.find(isExamColumn) ?? rankedColumns[0] ?? columns.find(isExamColumn) ?? columns[0]
  );
}

/** Returns the best of `columns` and its repetitions. Of several unknown headers, none is best. */
function selectMainColumns(columns) {
  const best = findBestColumn(columns);
  if (!best) return [];
  const selected = columns.filter((column) =>
    best.field
      ? column.field === best.field && column.rank === best.rank
      : column === best || (column.header !== '' && column.header === best.header),
  );
  return best.field || isExamColumn(best) || selected.length === columns.length ? selected : [];
}

/**
 * Gives the field 'date' to the column of each sitting, and 'otherDate' to any other column of
 * dates that may be an exam's.
 */
export function assignDateColumns(columns) {
  const dateColumns = columns
    .filter(holdsDates)
    .filter(({ header, label }) => !isAdministrativeText(`${label} ${header}`));
  const originalColumns = dateColumns.filter((column) => column.field !== 'revisedDate');
  const candidates = originalColumns.length > 0 ? originalColumns : dateColumns;

  for (const column of candidates) {
    const isNumberedExam = hasPaperLabel(column.header) && /\d/.test(column.header);
    if (!column.field && isNumberedExam) column.sitting ||= column.header;
  }
  const sittingColumns = candidates.filter((column) => column.sitting);
  const mainColumns = selectMainColumns(candidates.filter((column) => !column.sitting)).filter(
    (column) =>
      sittingColumns.length === 0 ||
      isExamColumn(column) ||
      !(COURSE_DATE_PATTERN.test(column.header) || sittingColumns.some(isFinalColumn)),
  );

  for (const column of filterByField(columns, 'date')) {
    if (!candidates.includes(column)) column.field = column.kind === 'weekday' ? 'day' : null;
  }
  for (const column of candidates) {
    if (sittingColumns.includes(column) || mainColumns.includes(column)) {
      column.isGuessed = !column.field && !column.sitting;
      column.field = 'date';
    } else if (column.field === null || column.field === 'date') {
      column.field = COURSE_DATE_PATTERN.test(column.header) ? null : 'otherDate';
    }
  }
}

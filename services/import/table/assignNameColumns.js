import { groupBy } from '../../../utils/collections';
import { inferSubjectName } from '../inferSubjectName';
import { isWeekdayName } from '../values/parseWrittenDate';
import { filterByField, hasField } from './columnRoles';
import { readCell } from './createColumns';

const DEGREE_PATTERN =
  /^(?:[BM]\.? ?(?:A|Sc|SC|Eng|Tech|TECH|Ed|Com|BA)|LL\.?[BM]|Bachelor|Master|Diploma|Grado|Licenciatura)s?\b/;
const PERSON_HEADER_PATTERN =
  /candidate|student|pupil|teacher|lecturer|instructor|invigilator|staff|faculty|examiner|coordinator|surname|(?:first|last|full).?name/i;
const FULL_NAME_PATTERN = /^\p{Lu}\S+(?: \p{Lu}\S+){1,3}$/u;
// The days on which a class meets: "MWF", "TuTh".
const MEETING_DAYS_PATTERN = /^(?:[MWRF]|T[uh]?|[ /,])+$/;
const NAME_HEADER_PATTERN = /subject|course|module|paper|title|exam/i;
// A column of exam names has about as many different values as any other text column.
const MIN_DISTINCT_SHARE = 0.7;

/** Returns true when most `rows` equal another one outside `column`. */
function hasSharedSittings(column, rows) {
  const getSittingKey = (row) => row.cells.filter((_, index) => index !== column.index).join();
  const singleRows = [...groupBy(rows, getSittingKey).values()].filter(
    ({ length }) => length === 1,
  );
  return singleRows.length < rows.length / 2;
}

/**
 * "Name" is the candidate's when a paper has its own column, one name has several subjects, or
 * several full names share a sitting.
 */
function isCandidateColumn(column, columns, rows) {
  const otherColumns = filterByField(columns, 'subject', 'title', 'paper').filter(
    (other) => other !== column,
  );
  if (!/^name$/i.test(column.header) || otherColumns.length === 0) return false;
  if (column.samples.some((text) => inferSubjectName(text) !== text)) return false;
  const hasSeveralSubjects = (nameRows) =>
    new Set(nameRows.map((row) => readCell(row, otherColumns[0]))).size > 1;
  return (
    (otherColumns.length > 1 && column.index < otherColumns[0].index) ||
    (column.samples.length > 1 &&
      column.samples.every((text) => FULL_NAME_PATTERN.test(text)) &&
      hasSharedSittings(column, rows)) ||
    [...groupBy(rows, (row) => readCell(row, column)).values()].every(hasSeveralSubjects)
  );
}

function isDegreeColumn({ samples }) {
  return samples.filter((text) => DEGREE_PATTERN.test(text)).length > samples.length / 2;
}

/** Beside a module, a course is the degree to which it belongs. */
function isCourseOfModules(column, columns) {
  const isModuleColumn = ({ header, kind }) => /module/i.test(header) && kind === 'text';
  return (
    /course/i.test(column.header) &&
    filterByField(columns, 'subject').some((other) => other !== column && isModuleColumn(other))
  );
}

function guessTitleColumn(columns) {
  const [codeColumn] = filterByField(columns, 'code');
  const candidates = filterByField(columns, null).filter(
    (column) =>
      column.kind === 'text' &&
      !isWeekdayName(column.header) &&
      !PERSON_HEADER_PATTERN.test(column.header) &&
      !column.samples.every((text) => MEETING_DAYS_PATTERN.test(text)) &&
      !isDegreeColumn(column),
  );
  const distinctCounts = [...candidates, codeColumn].map((column) => column?.samples.length ?? 0);
  const variedColumns = candidates.filter(
    (column) => column.samples.length >= Math.max(...distinctCounts) * MIN_DISTINCT_SHARE,
  );
  return (
    variedColumns.find((column) => NAME_HEADER_PATTERN.test(column.header)) ??
    variedColumns.find((column) => !codeColumn || Math.abs(column.index - codeColumn.index) === 1)
  );
}

/** Corrects the name columns by their values, and guesses a title column when there is none. */
export function assignNameColumns(columns, rows) {
  if (hasField(columns, 'gridCell')) return;
  for (const column of filterByField(columns, 'title', 'subject')) {
    const hasOtherName = filterByField(columns, 'title', 'subject', 'paper').length > 1;
    if (column.kind === 'code' || column.kind === 'number') {
      Object.assign(column, { field: 'code', rank: column.kind === 'code' ? -Infinity : Infinity });
    } else if (
      isCandidateColumn(column, columns, rows) ||
      isCourseOfModules(column, columns) ||
      (hasOtherName && isDegreeColumn(column))
    ) {
      column.field = null;
    }
  }

  const [description] = filterByField(columns, 'description');
  for (const column of filterByField(columns, 'description')) column.field = null;
  const hasPaperNames = filterByField(columns, 'paper').some((column) => column.kind === 'text');
  if (hasField(columns, 'title', 'subject') || hasPaperNames) return;

  const namedColumn =
    filterByField(columns, 'code').find(({ samples }) =>
      samples.some((text) => /\p{Ll}{3}/u.test(text)),
    ) ?? description;
  const titleColumn = namedColumn ?? guessTitleColumn(columns);
  if (!titleColumn) return;
  const repeatedColumns = columns.filter(({ header }) => header && header === titleColumn.header);
  for (const column of [titleColumn, ...repeatedColumns]) {
    Object.assign(column, { field: 'title', isGuessed: !namedColumn });
  }
}

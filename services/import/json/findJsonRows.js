import { memoize } from '../../../utils/memoize';
import { assertRowCount } from '../importLimits';
import { inferSubjectName } from '../inferSubjectName';
import { DATE_FIELDS, NAME_FIELDS } from '../table/columnRoles';
import { matchColumn } from '../table/matchColumn';
import { isDateText } from '../values/parseDateCell';
import { flattenObject, isContainer, toCellText } from './flattenObject';

const MAX_DEPTH = 8;
const EXAM_LIST_KEY_PATTERN =
  /(?:exams|examinations|papers|assessments|tests|finals|midterms|mocks|sittings|components|exam.?(?:list|dates|schedules?|timetable))$/i;
const GENERIC_LIST_KEY_PATTERN = /^(?:data|items|rows|entries|timetable|schedule)$/i;
// A low-ranked name of the subject column, so that a row's own subject takes precedence.
const INHERITED_SUBJECT_KEY = 'discipline';

function findValue(row, fields, { getField }) {
  return row[Object.keys(row).find((key) => fields.includes(getField(key)))];
}

function hasDate(row, { getField }) {
  return Object.keys(row).some(
    (key) =>
      getField(key) === 'date' || (DATE_FIELDS.includes(getField(key)) && isDateText(row[key])),
  );
}

function hasDatedRow(rows, context) {
  return rows.some((row) => hasDate(row, context));
}

function addDefaultCells(rows, defaultCells) {
  const filledCells = Object.fromEntries(Object.entries(defaultCells).filter(([, text]) => text));
  return Object.keys(filledCells).length > 0
    ? rows.map((row) => ({ ...filledCells, ...row }))
    : rows;
}

/** Gives `rows` the subject or the date of the object that lists them. */
function inheritFromParent(rows, parent, context) {
  const subject = findValue(parent, ['subject'], context);
  // The name and date of the outermost object are those of the file.
  if (context.depth === 0) return addDefaultCells(rows, { [INHERITED_SUBJECT_KEY]: subject });
  const isScheduledByParent = !hasDatedRow(rows, context);
  return addDefaultCells(rows, {
    [INHERITED_SUBJECT_KEY]: subject ?? findValue(parent, ['title'], context),
    code: findValue(parent, ['code'], context),
    date: isScheduledByParent ? parent.date : '',
    time: isScheduledByParent ? findValue(parent, ['startTime'], context) : '',
  });
}

/** Gives `rows` their `key` as a subject, unless they have a title that may name a better one. */
function inheritFromKey(rows, key, context) {
  if (!inferSubjectName(key)) return rows;
  const hasTitles = rows.some((row) => findValue(row, ['title'], context));
  return addDefaultCells(rows, { [hasTitles ? 'code' : INHERITED_SUBJECT_KEY]: key });
}

/** `value` is a title, a row, or an array of either. */
function findRowsOnDate(date, value, context) {
  const rows = [value]
    .flat()
    .flatMap((item) =>
      typeof item === 'string' ? { title: toCellText(item) } : findChildRows(item, context),
    );
  return hasDatedRow(rows, context) ? rows : addDefaultCells(rows, { date });
}

/** Reads `{ "2027-05-12": [] }`, `{ "Maths": [], "Art": [] }` and wrappers like `{ "data": [] }`. */
function findKeyedRows(entries, context) {
  const groups = entries
    .map(([key, value]) =>
      isDateText(key)
        ? { key: '', rows: findRowsOnDate(key, value, context) }
        : { key, rows: findChildRows(value, context) },
    )
    .filter(({ rows }) => hasDatedRow(rows, context));
  if (groups.length === 1) return groups[0].rows;

  // Beside the file's main list, other keys hold metadata or holidays.
  const mainGroups = groups.filter(({ key }) => GENERIC_LIST_KEY_PATTERN.test(key));
  if (mainGroups.length > 0) return mainGroups.flatMap(({ rows }) => rows);
  return groups.flatMap(({ key, rows }) => inheritFromKey(rows, key, context));
}

function findObjectRows(object, context) {
  const entries = Object.entries(object);
  assertRowCount(entries.length);
  const row = flattenObject(object);

  const listedRows = entries
    .filter(([key, value]) => isContainer(value) && EXAM_LIST_KEY_PATTERN.test(key))
    .flatMap(([, value]) => inheritFromParent(findChildRows(value, context), row, context));
  if (hasDatedRow(listedRows, context)) return listedRows;
  if (context.depth > 0 && hasDate(row, context) && findValue(row, NAME_FIELDS, context))
    return [row];

  const keyedRows = findKeyedRows(entries, context);
  if (keyedRows.length > 0) return inheritFromParent(keyedRows, row, context);
  return listedRows.length > 0 ? listedRows : [row];
}

function findRows(value, context) {
  if (!isContainer(value) || context.depth > MAX_DEPTH) return [];
  if (!Array.isArray(value)) return findObjectRows(value, context);
  assertRowCount(value.length);
  return value.flatMap((item) => findChildRows(item, context));
}

function findChildRows(value, { getField, depth }) {
  return findRows(value, { getField, depth: depth + 1 });
}

/** Returns the exam rows at any depth of parsed JSON, each as an object from key to cell text. */
export function findJsonRows(root) {
  return findRows(root, { getField: memoize((key) => matchColumn(key)?.field), depth: 0 });
}

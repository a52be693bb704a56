import { memoize } from '../../../utils/memoize';
import { assertRowCount } from '../importLimits';
import { parseDateCell } from '../values/parseDateCell';
import { flattenObject, isContainer } from './flattenObject';
import { canHoldDate, NAME_FIELDS } from './mapColumns';
import { matchColumn } from './matchColumn';

const MAX_DEPTH = 8;
const EXAM_LIST_KEY_PATTERN =
  /(?:exams|examinations|papers|assessments|tests|finals|midterms|mocks|sittings|components|exam.?(?:list|dates|schedule|timetable))$/i;

function hasDate(row, { getField }) {
  return Object.keys(row).some(
    (key) => getField(key) === 'date' || (canHoldDate(getField(key)) && parseDateCell(row[key])),
  );
}

function hasName(row, { getField }) {
  return Object.keys(row).some((key) => NAME_FIELDS.includes(getField(key)));
}

function hasDatedRow(rows, context) {
  return rows.some((row) => hasDate(row, context));
}

/** Gives `rows` the subject or the date of the object that lists them. */
function inheritFromParent(rows, parent, context) {
  const findValue = (field) =>
    parent[Object.keys(parent).find((key) => context.getField(key) === field)];
  // The name and date of the outermost object are those of the file.
  const isRoot = context.depth === 0;
  const inheritedCells = {
    // The lowest-ranked subject name, so that a row's own subject takes precedence.
    discipline: findValue('subject') ?? (isRoot ? '' : findValue('title')),
    code: isRoot ? '' : findValue('code'),
    date: isRoot || hasDatedRow(rows, context) ? '' : parent.date,
  };
  const filledEntries = Object.entries(inheritedCells).filter(([, text]) => text);
  return rows.map((row) => ({ ...Object.fromEntries(filledEntries), ...row }));
}

/** Reads `{ "2027-05-12": [...] }`, `{ "Maths": [...] }` and wrappers such as `{ "data": [...] }`. */
function findKeyedRows(entries, context) {
  const groups = entries
    .map(([key, value]) => {
      const rows = findChildRows(value, context);
      if (!parseDateCell(key)) return { name: key, rows };
      return {
        rows: hasDatedRow(rows, context) ? rows : rows.map((row) => ({ ...row, date: key })),
      };
    })
    .filter(({ rows }) => hasDatedRow(rows, context));
  return groups.flatMap(({ name, rows }) =>
    name && groups.length > 1 ? rows.map((row) => ({ code: name, ...row })) : rows,
  );
}

function findObjectRows(object, context) {
  const row = flattenObject(object);
  const childEntries = Object.entries(object).filter(([, value]) => isContainer(value));
  if (childEntries.length === 0) return [row];

  const listedRows = childEntries
    .filter(([key]) => EXAM_LIST_KEY_PATTERN.test(key))
    .flatMap(([, value]) => findChildRows(value, context));
  if (listedRows.length > 0) return inheritFromParent(listedRows, row, context);
  if (context.depth > 0 && hasDate(row, context) && hasName(row, context)) return [row];

  const keyedRows = findKeyedRows(childEntries, context);
  return keyedRows.length > 0 ? inheritFromParent(keyedRows, row, context) : [row];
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

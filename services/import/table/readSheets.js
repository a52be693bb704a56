import { sumBy } from '../../../utils/collections';
import { memoize } from '../../../utils/memoize';
import { ImportError } from '../ImportError';
import { assertRowCount } from '../importLimits';
import { mapInSteps } from '../mapInSteps';
import { readProse } from '../prose/readProse';
import { hasExplicitTime } from '../values/classifyTimeText';
import { parseDateCell } from '../values/parseDateCell';
import { isWeekdayName } from '../values/parseWrittenDate';
import { analyzeTable, describeTable, hasTimes, isAssignable } from './analyzeTable';
import { createRowReader } from './createRowReader';
import { findTables } from './findTables';

const MIN_USABLE_ROW_SHARE = 0.9;

function countRows(tablesOrSheets) {
  return sumBy(tablesOrSheets, ({ rows }) => rows.length);
}

function sortBySize(tables) {
  return [...tables].sort((first, second) => second.rows.length - first.rows.length);
}

function hasHeaders(table) {
  return table.headers.length > 0;
}

function isPdfGrid({ isGrid, rows }) {
  return isGrid && rows.length > 1 && Boolean(rows[0].page);
}

/** Beside a table with headers, dated rows without any are a title block, unless they have times. */
function selectReadableTables(tables) {
  const readableTables = tables.filter((table) => !table.failureCause);
  if (!readableTables.some(hasHeaders)) return readableTables;
  return readableTables.filter((table) => hasHeaders(table) || !table.isGuessed || hasTimes(table));
}

function* readRecords(tables) {
  const records = [];
  let examCount = 0;
  for (const table of tables) {
    const readRow = createRowReader(table);
    yield* mapInSteps(table.rows, (_, rowIndex) => {
      const rowRecords = readRow(rowIndex);
      examCount += rowRecords.filter((record) => !record.otherDate).length;
      assertRowCount(examCount);
      records.push(...rowRecords);
    });
  }
  return records;
}

/** A title with a time, or with the weekday of its date, shows that a line was split wrongly. */
function countUsableRecords(records) {
  const parseDate = memoize(parseDateCell);
  const isName = (title) => !hasExplicitTime(title) && !isWeekdayName(title.split(' ').at(-1));
  return records.filter(({ date, title }) => parseDate(date) && isName(title)).length;
}

/** Commas can make a few lines of prose look like a table without headers. */
function* readBetterProse(sheets, tableRecords) {
  const usableCount = countUsableRecords(tableRecords);
  const hasDigit = ({ cells }) => /\d/.test(cells.join());
  const rowCount = sumBy(sheets, ({ rows }) => rows.filter(hasDigit).length);
  if (usableCount >= rowCount * MIN_USABLE_ROW_SHARE) return null;
  const records = yield* readProse(sheets);
  const proseCount = usableCount > 0 ? countUsableRecords(records) : records.length;
  return proseCount > usableCount ? records : null;
}

/** Without headers, the first text is taken as the name, and the preview shows the result. */
function isConfirmed(table) {
  return !table.isGuessed || table.isGrid || (!hasHeaders(table) && !table.rows[0].page);
}

/** Returns true when most rows are in tables that were not read, or were read by a guess. */
function isMostlyUnconfirmed(readableTables, otherTables) {
  const confirmedTables = readableTables.filter(isConfirmed);
  return countRows(confirmedTables) < countRows([...readableTables, ...otherTables]) / 2;
}

/**
 * A generator that returns `{ records, tables, needsColumnCheck }` for `sheets`: from their tables,
 * or else from their lines of prose.
 */
export function* readSheets(sheets, columnRoles) {
  const foundTables = yield* findTables(sheets);
  const tables = yield* mapInSteps(
    foundTables.filter(({ rows }) => rows.length > 0),
    (table) => analyzeTable(table, columnRoles?.[table.id]),
  );
  const readableTables = selectReadableTables(tables);
  const otherTables = sortBySize(
    tables.filter((table) => !readableTables.includes(table) && isAssignable(table)),
  );
  const records = yield* readRecords(readableTables);

  const isTabular =
    [...readableTables, ...otherTables].some(hasHeaders) ||
    tables.some((table) => isPdfGrid(table) || columnRoles?.[table.id]);
  const proseRecords = isTabular ? null : yield* readBetterProse(sheets, records);
  if (proseRecords) return { records: proseRecords, tables: [], needsColumnCheck: false };

  const describedTables = [
    ...sortBySize(readableTables).map((table) => describeTable(table, true)),
    ...otherTables.map((table) => describeTable(table, false)),
  ];
  if (readableTables.length > 0) {
    const needsColumnCheck = isMostlyUnconfirmed(readableTables, otherTables);
    return { records, tables: describedTables, needsColumnCheck };
  }
  if (otherTables.length > 0) {
    throw new ImportError('unknownColumns', otherTables[0].failureCause, {
      tables: describedTables,
    });
  }
  const hasOnlyHeaders = foundTables.length > 0 && tables.length === 0;
  if (hasOnlyHeaders || countRows(sheets) === 0) throw new ImportError('empty', 'noRows');
  throw new ImportError('unreadable', 'unknownFormat');
}

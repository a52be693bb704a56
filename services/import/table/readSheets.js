import { sumBy } from '../../../utils/collections';
import { ImportError } from '../ImportError';
import { assertRowCount } from '../importLimits';
import { mapInSteps } from '../mapInSteps';
import { readProse } from '../prose/readProse';
import { analyzeTable, describeTable, hasTimes, isAssignable } from './analyzeTable';
import { createRowReader } from './createRowReader';
import { findTables } from './findTables';

function countRows(tablesOrSheets) {
  return sumBy(tablesOrSheets, ({ rows }) => rows.length);
}

function sortBySize(tables) {
  return [...tables].sort((first, second) => second.rows.length - first.rows.length);
}

function hasHeaders(table) {
  return table.headers.length > 0;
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

/** Commas can make a few lines of prose look like a table without headers. */
function* readBetterProse(sheets, tableRecords) {
  const datedCount = tableRecords.filter((record) => record.date).length;
  const hasDigit = ({ cells }) => /\d/.test(cells.join());
  if (datedCount >= sumBy(sheets, ({ rows }) => rows.filter(hasDigit).length)) return null;
  const records = yield* readProse(sheets);
  return records.length > datedCount ? records : null;
}

/** Returns true when most rows are in tables that were not read, or were read by a guess. */
function isMostlyUnconfirmed(readableTables, otherTables) {
  const confirmedTables = readableTables.filter((table) => !table.isGuessed || table.isGrid);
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
    tables.some((table) => (table.isGrid && table.rows.length > 1) || columnRoles?.[table.id]);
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

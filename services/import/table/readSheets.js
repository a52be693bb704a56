import { sumBy } from '../../../utils/collections';
import { ImportError } from '../ImportError';
import { assertRowCount } from '../importLimits';
import { readProse } from '../prose/readProse';
import { isPlainDate } from '../values/findSchedule';
import { parseDateCell } from '../values/parseDateCell';
import { assignColumns } from './assignColumns';
import { filterByField, getRole, hasField, NAME_FIELDS } from './columnRoles';
import { readCell } from './createColumns';
import { createRowReader } from './createRowReader';
import { findTables } from './findTables';

const SHOWN_SAMPLE_COUNT = 3;
const ROWS_PER_STEP = 100;
const MIN_DATED_ROW_SHARE = 0.7;

/** One date above a table with no times may be the day on which a letter was written. */
function hasDateHeadings({ rows, columns }) {
  const dates = new Set(rows.map((row) => row.heading.date).filter(Boolean));
  const hasTimes =
    hasField(columns, 'startTime', 'session', 'gridCell') || rows.some((row) => row.heading.time);
  return dates.size > (hasTimes ? 0 : 1) && !hasField(columns, 'otherDate');
}

function hasDates(table) {
  return hasField(table.columns, 'date') || table.hasHeaderDates || hasDateHeadings(table);
}

function isRegularList({ rows, columns }) {
  const [dateColumn] = filterByField(columns, 'date');
  const datedCount = rows.filter((row) => /\d/.test(readCell(row, dateColumn))).length;
  if (!dateColumn) return hasField(columns, 'startTime') && !rows[0].isUnruled;
  return (
    datedCount >= Math.max(2, rows.length * MIN_DATED_ROW_SHARE) &&
    dateColumn.samples.some(isPlainDate) &&
    (hasField(columns, 'startTime', 'gridCell') ||
      dateColumn.samples.every((text) => parseDateCell(text)?.year))
  );
}

/** A guess is used when a header confirms the name or the date, and the rows look like exams. */
function isGuessUsable(table) {
  const { headers, columns } = table;
  const guessedColumns = columns.filter((column) => column.isGuessed);
  if (guessedColumns.length === 0) return true;
  if (headers.length === 0) return isRegularList(table);
  if (!hasField(guessedColumns, 'title')) {
    return hasField(columns, 'subject', 'code', 'paper', 'startTime', 'session', 'gridCell');
  }
  return !hasField(guessedColumns, 'date') && hasField(columns, 'code', 'startTime', 'session');
}

/** Returns the cause code for which `table` cannot be read, or null when it can. */
function findObstacle(table) {
  if (!hasDates(table)) return 'noDateColumn';
  if (!hasField(table.columns, ...NAME_FIELDS)) return 'noTitleColumn';
  // Without rulings, nothing shows to which date a line of a grid belongs.
  if (hasField(table.columns, 'gridCell') && table.rows[0].isUnruled) return 'unruledGrid';
  return isGuessUsable(table) ? null : 'unknownHeaders';
}

function analyzeTable(foundTable, columnRoles) {
  const columns = assignColumns(foundTable, columnRoles?.[foundTable.id]);
  const table = { ...foundTable, columns, hasHeaderDates: columns.some((column) => column.date) };
  return { ...table, obstacle: findObstacle(table) };
}

function describeTable(table, isRead) {
  const { id, rows, columns } = table;
  return {
    id,
    isRead,
    isGuessed: hasGuessedColumn(table),
    page: rows[0].page ?? null,
    sheet: rows[0].sheetName,
    rowCount: rows.length,
    columns: columns
      .filter((column) => column.samples.length > 0)
      .map(({ index, header, label, samples, field }) => ({
        index,
        header: `${label} ${header}`.trim() || null,
        samples: samples.slice(0, SHOWN_SAMPLE_COUNT),
        role: getRole(field),
      })),
  };
}

/** Returns true when the learner could make `table` readable by assigning its columns. */
function isAssignable({ columns, headers, rows, obstacle }) {
  const filledColumns = columns.filter((column) => column.samples.length > 0);
  return (
    obstacle !== 'unruledGrid' &&
    filledColumns.length > 1 &&
    (headers.length > 0 || rows.length > 1) &&
    filledColumns.some(
      (column) =>
        column.kind === 'date' ||
        (hasField([column], 'date', 'title', 'subject') && !column.isGuessed),
    )
  );
}

/** Beside a table with headers, dated rows without any are a title block, unless they have times. */
function selectReadableTables(tables) {
  const readableTables = tables.filter((table) => !table.obstacle);
  if (readableTables.every((table) => table.headers.length === 0)) return readableTables;
  return readableTables.filter(
    (table) =>
      table.headers.length > 0 ||
      !hasGuessedColumn(table) ||
      hasField(table.columns, 'startTime', 'gridCell'),
  );
}

function hasGuessedColumn({ columns }) {
  return columns.some((column) => column.isGuessed);
}

function countRows(tablesOrSheets) {
  return sumBy(tablesOrSheets, ({ rows }) => rows.length);
}

function sortBySize(tables) {
  return [...tables].sort((first, second) => second.rows.length - first.rows.length);
}

function* readRecords(tables, progress) {
  const records = [];
  for (const table of tables) {
    const readRow = createRowReader(table);
    for (const rowIndex of table.rows.keys()) {
      if (rowIndex % ROWS_PER_STEP === 0) yield progress;
      records.push(...readRow(rowIndex));
      assertRowCount(records.length);
    }
  }
  return records;
}

/**
 * A generator that returns `{ records, tables, needsColumnCheck }` for `sheets`: from their tables,
 * or else from their lines of prose.
 */
export function* readSheets(sheets, columnRoles) {
  const totalCount = countRows(sheets);
  const progress = { unit: 'row', completedCount: 0, totalCount };
  const foundTables = findTables(sheets);
  const tables = [];
  for (const table of foundTables.filter(({ rows }) => rows.length > 0)) {
    yield progress;
    tables.push(analyzeTable(table, columnRoles));
  }
  const readableTables = selectReadableTables(tables);
  const otherTables = sortBySize(
    tables.filter((table) => !readableTables.includes(table) && isAssignable(table)),
  );
  const records = yield* readRecords(readableTables, progress);

  const hasHeaders = [...readableTables, ...otherTables].some((table) => table.headers.length > 0);
  if (
    !hasHeaders &&
    !tables.some((table) => hasField(table.columns, 'gridCell') || columnRoles?.[table.id])
  ) {
    const proseRecords = readProse(sheets);
    if (proseRecords.length > records.filter((record) => record.date).length) {
      return { records: proseRecords, tables: [], needsColumnCheck: false };
    }
  }

  const shownTables = [...sortBySize(readableTables), ...otherTables].map((table) =>
    describeTable(table, readableTables.includes(table)),
  );
  if (readableTables.length > 0) {
    const guessedTables = readableTables.filter(
      (table) => hasGuessedColumn(table) && !hasField(table.columns, 'gridCell'),
    );
    const needsColumnCheck =
      countRows([...guessedTables, ...otherTables]) >
      countRows([...readableTables, ...otherTables]) / 2;
    return { records, tables: shownTables, needsColumnCheck };
  }
  if (otherTables.length > 0) {
    throw new ImportError('unknownColumns', otherTables[0].obstacle, { tables: shownTables });
  }
  const isEmpty = totalCount === 0 || (foundTables.length > 0 && tables.length === 0);
  throw isEmpty
    ? new ImportError('empty', 'noRows')
    : new ImportError('unreadable', 'unknownFormat');
}

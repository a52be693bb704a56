import { sumBy } from '../../../utils/collections';
import { ImportError } from '../ImportError';
import { assertRowCount } from '../importLimits';
import { fillMergedDates } from './fillMergedDates';
import { inferHeaders } from './inferHeaders';
import { canHoldDate, hasNameColumn, mapColumns } from './mapColumns';
import { readTable } from './readTable';
import { splitByPaper } from './splitByPaper';
import { splitSideBySide } from './splitSideBySide';

// A date or a time, which makes a row data even when its other cells read like headers.
const NUMERIC_VALUE_PATTERN = /^\d+[-/.: ]\w/;

function isHeaderCandidate(cells) {
  if (cells.some((cell) => NUMERIC_VALUE_PATTERN.test(cell))) return false;
  const columns = mapColumns(cells);
  return hasNameColumn(columns) && Object.keys(columns).some(canHoldDate);
}

/** A title row such as "Name, Sam, Session, Summer" gives way to a row with a date column. */
function findHeaderRows(rows) {
  const candidates = rows.filter(isHeaderCandidate);
  const datedCandidates = candidates.filter((cells) => mapColumns(cells).date);
  return new Set(datedCandidates.length > 0 ? datedCandidates : candidates);
}

function getMissingHeaderCause(rows) {
  const columns = rows
    .filter((cells) => cells.length > 1)
    .map(mapColumns)
    .find((rowColumns) => rowColumns.date || hasNameColumn(rowColumns));
  if (!columns) return 'unknownFormat';
  return columns.date ? 'noTitleColumn' : 'noDateColumn';
}

function readHeaderlessTable(rows) {
  const headers = inferHeaders(rows);
  if (!headers) throw new ImportError('unreadable', getMissingHeaderCause(rows));
  return { headers, rows };
}

/** Each header row starts a table. Rows above the first are titles. */
function splitTables(rows) {
  const headerRows = findHeaderRows(rows);
  if (headerRows.size === 0) return [readHeaderlessTable(rows)];

  const tables = [];
  for (const cells of rows) {
    if (headerRows.has(cells)) tables.push({ headers: cells, rows: [] });
    else tables.at(-1)?.rows.push(cells);
  }
  return tables;
}

/** Returns the records of a spreadsheet's rows of cell texts, which include its header rows. */
export function readGridRecords(gridRows) {
  const filledRows = gridRows.filter((cells) => cells.some(Boolean));
  if (filledRows.length === 0) return [];

  const tables = splitTables(filledRows);
  assertRowCount(sumBy(tables, (table) => table.rows.length));

  return tables
    .flatMap(splitSideBySide)
    .flatMap(splitByPaper)
    .filter((table) => table.rows.length > 0)
    .flatMap((table) => {
      const { records, isDateFirst } = readTable(table.headers, table.rows);
      return isDateFirst ? fillMergedDates(records) : records;
    });
}

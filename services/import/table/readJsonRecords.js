import { groupBy } from '../../../utils/collections';
import { ImportError } from '../ImportError';
import { assertRowCount, MAX_COLUMN_COUNT } from '../importLimits';
import { findJsonRows } from './findJsonRows';
import { toCellText } from './flattenObject';
import { matchColumn, toColumnKey } from './matchColumn';
import { readGridRecords } from './readGridRecords';
import { readTable } from './readTable';
import { splitByPaper } from './splitByPaper';

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    throw new ImportError('unreadable', 'invalidJson');
  }
}

/** An empty array is a grid with no rows. */
function isGrid(value) {
  return Array.isArray(value) && value.every(Array.isArray);
}

function readObjectRows(rows) {
  const knownKeys = [...new Set(rows.flatMap(Object.keys))]
    .filter(matchColumn)
    .slice(0, MAX_COLUMN_COUNT);
  if (knownKeys.length === 0) throw new ImportError('unreadable', 'unknownFormat');

  // "startTime" in one row and "Start time" in another are one column.
  const keyGroups = [...groupBy(knownKeys, toColumnKey).values()];
  const headers = keyGroups.map((keys) => keys[0]);
  const cellRows = rows.map((row) =>
    keyGroups.map((keys) => row[keys.find((key) => row[key])] ?? ''),
  );
  return splitByPaper({ headers, rows: cellRows }).flatMap(
    (table) => readTable(table.headers, table.rows).records,
  );
}

/** Returns the records of JSON `text`, whose rows are objects, or arrays below a header row. */
export function readJsonRecords(text) {
  const root = parseJson(text);
  const list = root.exams ?? root.events ?? root.items ?? root.rows ?? root.data ?? root;
  if (isGrid(list)) return readGridRecords(list.map((values) => values.map(toCellText)));

  const rows = findJsonRows(root);
  assertRowCount(rows.length);
  return readObjectRows(rows);
}

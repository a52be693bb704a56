import { groupBy } from '../../../utils/collections';
import { isDateText } from '../values/parseDateCell';
import { mapColumns } from './mapColumns';
import { toColumnKey } from './matchColumn';

// A paper's name, then optionally a field: "Paper 2", "Midterm date", "Final exam room".
const PAPER_HEADER_PATTERN =
  /^((?:paper|exam)[ _]?\d|mid[ -]?term(?:[ _]?\d)?|final|mock)(?:[ _]?exam(?:ination)?)?[ _:-]*(.*)$/i;

function parseHeader(header, index) {
  const [, paper, fieldName] = PAPER_HEADER_PATTERN.exec(header) ?? [];
  return paper ? { index, paper, header: fieldName || 'date' } : { index, paper: null, header };
}

function buildPaperTable(paperColumns, sharedColumns, rows) {
  const [dateIndex] = mapColumns(paperColumns.map(({ header }) => header)).date ?? [];
  const columns = [...paperColumns, ...sharedColumns];
  const paperRows = rows
    .map((cells) => [...columns.map(({ index }) => cells[index] ?? ''), paperColumns[0].paper])
    .filter((cells) => cells[dateIndex]);
  if (!paperRows.some((cells) => isDateText(cells[dateIndex]))) return null;

  return { headers: [...columns.map(({ header }) => header), 'paper'], rows: paperRows };
}

/**
 * Splits a table such as "Subject, Midterm date, Final date" into one table for each paper. A row
 * with no date for a paper does not have that paper.
 */
export function splitByPaper(table) {
  const columns = table.headers.map(parseHeader);
  const sharedColumns = columns.filter(({ paper }) => !paper);
  const columnsByPaper = groupBy(
    columns.filter(({ paper }) => paper),
    ({ paper }) => toColumnKey(paper),
  );
  if (columnsByPaper.size < 2) return [table];

  const paperTables = [...columnsByPaper.values()]
    .map((paperColumns) => buildPaperTable(paperColumns, sharedColumns, table.rows))
    .filter(Boolean);
  return paperTables.length > 0 ? paperTables : [table];
}

import { collapseWhitespace } from '../../utils/cleanText';
import { sumBy } from '../../utils/collections';
import { assertFilledCellCount, MAX_CELL_LENGTH, MAX_COLUMN_COUNT } from './importLimits';

// Every tabular format is decoded to "sheets", each `{ name, rows }`. A row has `cells`, an array
// of texts in which "\n" is a deliberate line break. A merged cell repeats its text in every cell
// that it covers. A row of a PDF has its `page`. `isUnruled` marks a row of a PDF or a web page
// that is outside every drawn table, and `startsTable` the first row of a web page's table.
// `isDateUnclear` marks a row of a PDF whose date, if blank, may not be the one above it.

function cleanCell(text) {
  if (text === '') return text;
  const boundedText = text.slice(0, MAX_CELL_LENGTH);
  if (!boundedText.includes('\n')) return collapseWhitespace(boundedText);
  return boundedText.split('\n').map(collapseWhitespace).filter(Boolean).join('\n');
}

/** Returns a sheet of those `rows` that hold text. */
export function createSheet(rows, name = null) {
  assertFilledCellCount(sumBy(rows, ({ cells }) => cells.filter(Boolean).length));
  return {
    name,
    rows: rows
      .map((row) => ({ ...row, cells: row.cells.slice(0, MAX_COLUMN_COUNT).map(cleanCell) }))
      .filter((row) => row.cells.some(Boolean)),
  };
}

/** Returns the texts of `cells`, without empty cells and with a merged cell once. */
export function listTexts(cells) {
  return cells.filter((text, index) => text !== '' && text !== cells[index - 1]);
}

export function joinLines(text) {
  return text.includes('\n') ? text.replaceAll('\n', ' ') : text;
}

/** Returns the `source` of an exam that was read from `cells`. */
export function createSource(cells, page = null, sheet = null) {
  return { text: joinLines(listTexts(cells).join(' · ')), page, sheet };
}

import { isListHeader } from '../table/headerRows';
import { readRuledRows } from './readRuledRows';
import { isAnchor, readUnruledRows, splitIntoCells } from './readUnruledRows';
import { groupLines } from './textLines';

// As a multiple of the font size.
const MAX_HEADER_DISTANCE = 3;

/** Returns `line` as a row of the ruled table just below it, when it is that table's header. */
function toHeaderRow(line, ruledRows) {
  const rowBelow = ruledRows.find((row) => row.y > line.y - line.size);
  if (!rowBelow || rowBelow.y - line.y > line.size * MAX_HEADER_DISTANCE) return null;
  const { edges } = rowBelow;
  const cells = splitIntoCells([line], edges);
  return isListHeader(cells) ? { y: line.y - line.size, bottom: rowBelow.y, edges, cells } : null;
}

/** Returns the rows of a page's `content`, from the top: by its rulings, else by text positions. */
export function readPageRows(content) {
  const { rows: ruledRows, freeRuns } = readRuledRows(content);
  const lines = groupLines(freeRuns);
  // Some tables have rulings around their header only.
  const isOnlyHeaderRuled =
    ruledRows.length > 0 && ruledRows.every((row) => isListHeader(row.cells));
  if (isOnlyHeaderRuled && lines.some(isAnchor)) {
    return readUnruledRows(groupLines(content.runs), content.segments);
  }
  const headerRows = lines.map((line) => toHeaderRow(line, ruledRows));
  const otherLines = lines.filter((_, index) => !headerRows[index]);
  return [
    ...ruledRows,
    ...headerRows.filter(Boolean),
    ...readUnruledRows(otherLines, content.segments),
  ].sort((first, second) => first.y - second.y);
}

import { isListHeader } from '../table/headerRows';
import { markAnchors } from './unruled/anchors';
import { findColumnEdges } from './unruled/findColumnEdges';
import { readRuledRows } from './readRuledRows';
import { groupRows } from './unruled/groupRows';
import { groupLines, splitIntoCells } from './textLines';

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

/** Returns the `ruledRows` of a page's `content`, and the `lines` that are in none of them. */
function splitContent(content) {
  const { rows: ruledRows, freeRuns } = readRuledRows(content);
  const lines = markAnchors(groupLines(freeRuns));
  // Some tables have rulings around their header only.
  const isOnlyHeaderRuled =
    ruledRows.length > 0 && ruledRows.every((row) => isListHeader(row.cells));
  if (isOnlyHeaderRuled && lines.some((line) => line.isAnchor)) {
    return { ruledRows: [], lines: markAnchors(groupLines(content.runs)) };
  }
  const headerRows = lines.map((line) => toHeaderRow(line, ruledRows));
  return {
    ruledRows: [...ruledRows, ...headerRows.filter(Boolean)],
    lines: lines.filter((_, index) => !headerRows[index]),
  };
}

/**
 * Returns the rows of a page's `content`: `ruledRows` by its rulings, and `unruledRows` by text
 * positions, with their column `edges` and the page's `segments`.
 */
export function readPageRows(content, previousPage) {
  const { ruledRows, lines } = splitContent(content);
  const edges = findColumnEdges(lines, previousPage?.edges ?? []);
  const { segments } = content;
  return { ruledRows, unruledRows: groupRows(lines, edges, segments), edges, segments };
}

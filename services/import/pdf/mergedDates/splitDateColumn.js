import { isWeekdayName } from '../../values/parseWrittenDate';
import { findColumnIndex } from '../textLines';
import { isBodyRow, markAnchors } from '../unruled/anchors';
import { groupRows } from '../unruled/groupRows';
import { listDateCells } from './dateCells';
import { getTolerance } from './rowPositions';

// A line further from a table than this multiple of the font size is not part of it.
const MAX_TABLE_DISTANCE = 3;

/** Excludes the `lines` around a table, which may give the date of a letter or a signature. */
function selectTableLines(lines, bodyLines) {
  const maxDistance = bodyLines[0].size * MAX_TABLE_DISTANCE;
  const header = lines.findLast((line) => line.isHeader && line.y < bodyLines[0].y);
  const top = header?.y ?? bodyLines[0].y - maxDistance;
  const bottom = bodyLines.at(-1).y + maxDistance;
  return lines.filter(({ y }) => top < y && y < bottom);
}

function findDateColumn(lines, edges, fontSize) {
  const phrases = lines.flatMap((line) => line.phrases);
  for (let columnIndex = 0; columnIndex <= edges.length; columnIndex += 1) {
    const columnPhrases = phrases.filter((item) => findColumnIndex(edges, item) === columnIndex);
    const dateCells = listDateCells(columnPhrases, fontSize);
    if (dateCells.length > 0) return { columnIndex, dateCells };
  }
  return null;
}

function removeDates(lines, dateCells) {
  const datePhrases = new Set(dateCells.flatMap((cell) => cell.phrases));
  return lines
    .map((line) => ({ ...line, phrases: line.phrases.filter((item) => !datePhrases.has(item)) }))
    .filter((line) => line.phrases.some(({ text }) => !isWeekdayName(text)))
    .map((line) => ({ ...line, y: line.phrases[0].y }));
}

/** Returns the `lines` that are in the date column but in no row: "Week 2", or a footer. */
function selectLabelLines(lines, isInDateColumn) {
  const isFooter = (line) =>
    line === lines.at(-1) && line.y - lines.at(-2)?.y > line.size * MAX_TABLE_DISTANCE;
  return lines.filter(
    (line) =>
      line.phrases.every(isInDateColumn) || (isFooter(line) && line.phrases.some(isInDateColumn)),
  );
}

/** Without its date, an exam that has no time or code becomes text, or part of another `row`. */
function hasExtraDate(row, dateCells) {
  const isOnLine = (cell) => row.lines.some(({ y }) => Math.abs(y - cell.y) < getTolerance(row));
  return dateCells.filter(isOnLine).length > (isBodyRow(row) ? 1 : 0);
}

/**
 * A merged date lies anywhere beside its rows, so this groups the lines of a page again without
 * their dates. Returns `{ columnIndex, dateCells, rows, otherRows }`, where `rows` are the body
 * rows, or null unless a column holds dates and no other cell of these rows.
 */
export function splitDateColumn({ rows: pageRows, edges, segments }) {
  const lines = pageRows.flatMap((row) => row.lines).sort((first, second) => first.y - second.y);
  const bodyLines = pageRows.filter(isBodyRow).flatMap((row) => row.lines);
  const column = findDateColumn(selectTableLines(lines, bodyLines), edges, bodyLines[0].size);
  if (!column) return null;

  const { columnIndex, dateCells } = column;
  const otherLines = markAnchors(removeDates(lines, dateCells));
  const isInDateColumn = (phrase) => findColumnIndex(edges, phrase) === columnIndex;
  const labelLines = selectLabelLines(otherLines, isInDateColumn);
  const rowLines = otherLines.filter((line) => !labelLines.includes(line));
  const allRows = groupRows(rowLines, edges, segments);
  const rows = allRows.filter(isBodyRow);
  const textRows = allRows.filter((row) => !isBodyRow(row));
  if (rows.length === 0 || rows.some((row) => row.cells[columnIndex])) return null;
  if (allRows.some((row) => hasExtraDate(row, dateCells))) return null;

  const otherRows = [...textRows, ...groupRows(labelLines, edges, segments)];
  return { columnIndex, dateCells, rows, otherRows };
}

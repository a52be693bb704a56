import { POSITION_TOLERANCE } from '../textLines';
import { isBodyRow } from './anchors';

// No line fits between two rows that are closer than this multiple of the font size.
const MAX_OVERLAPPED_GAP = 1.7;

export const getTop = (row) => row.lines[0].y;
const getBottom = (row) => row.lines.at(-1).y;
const getTolerance = (row) => row.lines[0].size * POSITION_TOLERANCE;

/** Returns true when `cell` is no higher than `firstRow` and no lower than `lastRow`. */
export function isBesideRows(cell, firstRow, lastRow) {
  const tolerance = getTolerance(firstRow);
  return getTop(firstRow) - tolerance < cell.y && cell.y < getBottom(lastRow) + tolerance;
}

export function isCentredOnRows(cell, firstRow, lastRow) {
  return Math.abs((getTop(firstRow) + getBottom(lastRow)) / 2 - cell.y) < getTolerance(firstRow);
}

/** Returns true when `cell` lies as a cell of `row` alone would: at its top, middle or bottom. */
export function isAlignedWithRow(cell, row) {
  const distance = Math.min(
    Math.abs(cell.top - getTop(row)),
    Math.abs(cell.bottom - getBottom(row)),
  );
  return distance < getTolerance(row) || isCentredOnRows(cell, row, row);
}

export function isInRow(cell, row) {
  return isBesideRows(cell, row, row) || isAlignedWithRow(cell, row);
}

/**
 * Returns those `dateCells` that lie between two of `rows` without a line of their own. A heading
 * has one, so the rows around it are further apart than others.
 */
function listCellsBetweenRows(dateCells, rows) {
  const gaps = rows.slice(1).flatMap((row, index) => {
    const rowAbove = rows[index];
    if (!isBodyRow(rowAbove) || !isBodyRow(row)) return [];
    const cell = dateCells.find(
      ({ y }) => getBottom(rowAbove) + getTolerance(row) < y && y < getTop(row) - getTolerance(row),
    );
    return { row, cell, height: getTop(row) - getBottom(rowAbove) };
  });
  const usualHeights = gaps.filter((gap) => !gap.cell).map((gap) => gap.height);
  const getMaxHeight = (row) =>
    usualHeights.length > 0
      ? Math.min(...usualHeights) + getTolerance(row)
      : row.lines[0].size * MAX_OVERLAPPED_GAP;
  return gaps
    .filter((gap) => gap.cell && gap.height < getMaxHeight(gap.row))
    .map((gap) => gap.cell);
}

/**
 * Returns `dateCells`, each with its `placement` among `rows`: 'aligned' or 'unaligned' within a
 * row, 'betweenRows', or 'heading'.
 */
export function addPlacements(dateCells, rows) {
  const bodyRows = rows.filter(isBodyRow);
  const cellsBetweenRows = listCellsBetweenRows(dateCells, rows);
  function findPlacement(cell) {
    if (bodyRows.some((row) => isAlignedWithRow(cell, row))) return 'aligned';
    if (bodyRows.some((row) => isInRow(cell, row))) return 'unaligned';
    return cellsBetweenRows.includes(cell) ? 'betweenRows' : 'heading';
  }
  return dateCells.map((cell) => ({ ...cell, placement: findPlacement(cell) }));
}

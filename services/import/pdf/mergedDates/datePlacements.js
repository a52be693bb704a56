import { getTolerance, isLevelWithRow, listGaps } from './rowPositions';

/** Returns, for each date cell of `table`, the rows that are level with it. */
export function matchLevelDates({ rows, dateCells }) {
  return dateCells.map((cell) => rows.filter((row) => isLevelWithRow(cell, row)));
}

/** Returns true when each date cell of `table` could be an unmerged cell of one row. */
export function hasOnlyLevelDates(table) {
  return matchLevelDates(table).every((rows) => rows.length === 1);
}

/** Returns true when each date cell of `table` has a line to itself, as a heading does. */
export function hasDateHeadings({ rows, dateCells }) {
  const lines = rows.flatMap((row) => row.lines);
  return dateCells.every(({ top, bottom }) =>
    lines.every(({ y, size }) => y <= top - size || y >= bottom + size),
  );
}

export function hasDateAboveRows({ rows: [firstRow], dateCells: [firstCell] }) {
  return firstCell.y < firstRow.y - getTolerance(firstRow);
}

/** Returns true when a date cell of `table` is level with neither an anchor nor the top of a row. */
export function hasDateBetweenRows({ rows, dateCells }) {
  const rowTops = listGaps(rows, dateCells).map((gap) => gap.bottom);
  const isInRow = (cell) =>
    rows.some((row) => isLevelWithRow(cell, row)) ||
    rowTops.some((top) => Math.abs(top - cell.top) < getTolerance(rows[0]));
  return !dateCells.every(isInRow);
}

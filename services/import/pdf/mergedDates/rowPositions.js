import { POSITION_TOLERANCE } from '../textLines';

// In a table without space between its rows, `groupRows` may join a wrapped line to the wrong
// neighbour. No position here depends on that choice.
//
// A "gap" is `{ top, bottom, rowIndex }`: two baselines between which row `rowIndex` may start.

export const getTolerance = (row) => row.lines[0].size * POSITION_TOLERANCE;
const getHeight = ({ top, bottom }) => bottom - top;

/** Returns the outer baselines of those lines of `row` that cannot belong to a neighbour. */
function getAnchorRange(row) {
  const anchors = row.lines.filter((line) => line.isAnchor || line.endsRange);
  const lines = anchors.length > 0 ? anchors : row.lines;
  return { top: lines[0].y, bottom: lines.at(-1).y };
}

export function isLevelWithRow(cell, row) {
  const { top, bottom } = getAnchorRange(row);
  return cell.bottom > top - getTolerance(row) && cell.top < bottom + getTolerance(row);
}

/** Returns the tallest spaces between the anchors of `rows[rowIndex]` and the row above it. */
function listGapsAbove(rows, rowIndex) {
  const [rowAbove, row] = [rows[rowIndex - 1], rows[rowIndex]];
  const baselines = [...rowAbove.lines, ...row.lines]
    .map((line) => line.y)
    .filter((y) => getAnchorRange(rowAbove).bottom <= y && y <= getAnchorRange(row).top);
  const gaps = baselines
    .slice(1)
    .map((bottom, index) => ({ top: baselines[index], bottom, rowIndex }));
  const maxHeight = Math.max(...gaps.map(getHeight));
  return gaps.filter((gap) => getHeight(gap) > maxHeight - getTolerance(row));
}

/** Returns the gaps between `rows`, and one as tall as any of them above and below the table. */
export function listGaps(rows, dateCells) {
  const innerGaps = rows.slice(1).flatMap((_, index) => listGapsAbove(rows, index + 1));
  // Nothing shows the height of a single row.
  const height = rows.length > 1 ? Math.max(...innerGaps.map(getHeight)) : Infinity;
  const [top, bottom] = [rows[0].y, rows.at(-1).lines.at(-1).y];
  return [
    { top: Math.min(top, dateCells[0].top) - height, bottom: top, rowIndex: 0 },
    ...innerGaps,
    {
      top: bottom,
      bottom: Math.max(bottom, dateCells.at(-1).bottom) + height,
      rowIndex: rows.length,
    },
  ];
}

import { getTolerance, listGaps } from './rowPositions';
import { listSections } from './ruledDates';

// A "leading" date is in or above the first of its rows.

/** Returns the rows of each date cell of `table`, supposing that each leads them, or null. */
export function matchLeadingDates(table) {
  const { rows, dateCells, hasOpenStart, hasOpenEnd } = table;
  const gaps = listGaps(rows, dateCells);
  const startIndices = dateCells.map(
    (cell) => gaps.findLast((gap) => gap.top + getTolerance(rows[0]) < cell.top).rowIndex,
  );
  if (!hasOpenStart && startIndices[0] > 0) return null;
  const ruledSections = listSections(table)
    .slice(1)
    .filter((section) => section.hasDate);
  if (!ruledSections.every(({ startIndex }) => startIndices.includes(startIndex))) return null;

  const rowsByDate = startIndices.map((start, index) => rows.slice(start, startIndices[index + 1]));
  // The rows of the last date may all be on the next page.
  const completeGroups = hasOpenEnd ? rowsByDate.slice(0, -1) : rowsByDate;
  return completeGroups.every((dateRows) => dateRows.length > 0) ? rowsByDate : null;
}

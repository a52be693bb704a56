import { groupBy } from '../../../../utils/collections';
import { hasExplicitTime } from '../../values/classifyTimeText';
import { listRulingsAcross } from '../rulings';
import { getTop, isBesideRows, isCentredOnRows, isAlignedWithRow, isInRow } from './rowPositions';

// A "section" is the body rows between two rulings that cross the date column, or else all of a
// page's. Its `datesByRow` is null unless each row is among those on which one date is centred.
export const UNMATCHED_SECTION = { datesByRow: null, placements: [] };
export const DATED_SECTION = { datesByRow: new Map(), placements: [] };

/** Returns how many of the first `rows` share `cell`, or 0 when it is centred on none. */
function countRowsOfCell(cell, rows) {
  const rowCount = rows.findIndex((row) => isCentredOnRows(cell, rows[0], row)) + 1;
  if (rowCount > 0 || rows.length === 0) return rowCount;
  // A date of several lines may be taller than its only row.
  return isAlignedWithRow(cell, rows[0]) ? 1 : 0;
}

function matchDates(rows, dateCells) {
  const datesByRow = new Map();
  for (const cell of dateCells) {
    const laterRows = rows.slice(datesByRow.size);
    const rowCount = countRowsOfCell(cell, laterRows);
    if (rowCount === 0) return null;
    for (const row of laterRows.slice(0, rowCount)) datesByRow.set(row, cell.text);
  }
  return datesByRow.size === rows.length ? datesByRow : null;
}

/** Returns the sections of a page's `bodyRows`. Each of `dateCells` has its `placement`. */
export function listSections(bodyRows, { columnIndex, dateCells }, segments) {
  const rulingPositions = listRulingsAcross(segments, [dateCells[0].x]);
  const groups = groupBy(bodyRows, (row) => rulingPositions.filter((y) => y < getTop(row)).length);

  return [...groups.values()].map((rows) => {
    const [firstRow] = rows;
    const cells = dateCells.filter(
      (cell) => isBesideRows(cell, firstRow, rows.at(-1)) || rows.some((row) => isInRow(cell, row)),
    );
    return {
      columnIndex,
      datesByRow: matchDates(rows, cells),
      placements: cells.map((cell) => cell.placement),
      isOneRuledCell: groups.size > 1 && cells.length === 1,
      // A row with no time may be an exam that has no date yet.
      startsAboveDate:
        firstRow.cells.some(hasExplicitTime) && !cells.some((cell) => isInRow(cell, firstRow)),
    };
  });
}

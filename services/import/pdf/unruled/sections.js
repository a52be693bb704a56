import { groupBy } from '../../../../utils/collections';
import { hasExplicitTime } from '../../values/classifyTimeText';
import { listRulingsAcross } from '../rulings';
import { getTop, isBesideRows, isCentredOnRows, isAlignedWithRow, isInRow } from './rowPositions';

// A "section" is the body rows between two rulings that cross the date column, or else all of a
// page's. Its `datesByRow` is null unless each row is among those on which one date is centred.
export const UNMATCHED_SECTION = { datesByRow: null, placements: [] };
export const DATED_SECTION = { datesByRow: new Map(), placements: [] };

/** Returns those `rows`, from `startIndex` on, that share `cell`. */
function listRowsOfCell(cell, rows, startIndex) {
  const laterRows = rows.slice(startIndex);
  const lastIndex = laterRows.findIndex((row) => isCentredOnRows(cell, laterRows[0], row));
  if (lastIndex >= 0) return laterRows.slice(0, lastIndex + 1);
  // A date of several lines may be taller than its only row.
  const alignedRows = rows.filter((row) => isAlignedWithRow(cell, row));
  return alignedRows.every((row) => row === laterRows[0]) ? alignedRows : [];
}

function matchDates(rows, dateCells) {
  const datesByRow = new Map();
  for (const cell of dateCells) {
    const cellRows = listRowsOfCell(cell, rows, datesByRow.size);
    if (cellRows.length === 0) return null;
    for (const row of cellRows) datesByRow.set(row, cell.text);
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

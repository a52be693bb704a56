import { groupBy } from '../../../../utils/collections';
import { isPlainDate } from '../../values/findSchedule';
import { isBodyRow, markAnchors } from './anchors';
import { groupRows } from './groupRows';
import {
  getTop,
  isAlignedWithRow,
  isBesideRows,
  isCentredOnRows,
  listCellsBetweenRows,
} from './rowPositions';
import { splitDateColumn } from './splitDateColumn';

// A "section" is the body rows between two rulings that cross the date column, or else all of a
// page's. Its `datesByRow` is null unless each row is among those on which one date is centred.
const UNMATCHED_SECTION = { datesByRow: null };
const DATED_SECTION = { datesByRow: new Map() };

function hasDateInEveryRow(rows) {
  return rows.filter(isBodyRow).every((row) => row.cells.some(isPlainDate));
}

function matchDates(rows, dateCells) {
  const datesByRow = new Map();
  for (const cell of dateCells) {
    const laterRows = rows.slice(datesByRow.size);
    if (laterRows.length === 0) return null;
    const lastIndex = laterRows.findIndex((row) => isCentredOnRows(cell, laterRows[0], row));
    // A date of several lines may be taller than its only row.
    if (lastIndex === -1 && !isAlignedWithRow(cell, laterRows[0])) return null;
    for (const row of laterRows.slice(0, Math.max(lastIndex, 0) + 1))
      datesByRow.set(row, cell.text);
  }
  return datesByRow.size === rows.length ? datesByRow : null;
}

function splitAtRulings(rows, x, segments) {
  const rulings = segments.filter(
    ({ isVertical, start, end }) => !isVertical && start < x && x < end,
  );
  const countRulingsAbove = (row) =>
    rulings.filter(({ position }) => position < getTop(row)).length;
  return [...groupBy(rows, countRulingsAbove).values()];
}

function isInRow(cell, row) {
  return isBesideRows(cell, row, row) || isAlignedWithRow(cell, row);
}

function createSection(
  rows,
  { columnIndex, dateCells, unalignedCells, cellsBetweenRows, isRuled },
) {
  const cells = dateCells.filter(
    (cell) => isBesideRows(cell, rows[0], rows.at(-1)) || rows.some((row) => isInRow(cell, row)),
  );
  return {
    columnIndex,
    datesByRow: matchDates(rows, cells),
    isOneRuledCell: isRuled && cells.length === 1,
    startsWithoutDate: !cells.some((cell) => isInRow(cell, rows[0])),
    hasDateBetweenRows: cells.some((cell) => cellsBetweenRows.includes(cell)),
    hasUnalignedDate: cells.some((cell) => unalignedCells.includes(cell)),
  };
}

/**
 * Returns `{ rows, sections }` for the `lines` of a page that are in no ruled cell. A row holds only
 * a date that is level with it.
 */
export function readUnruledRows(lines, edges, segments) {
  const initialRows = groupRows(lines, edges, segments);
  if (!initialRows.some(isBodyRow)) return { rows: initialRows, sections: [] };
  if (hasDateInEveryRow(initialRows)) return { rows: initialRows, sections: [DATED_SECTION] };
  const unmatchedLayout = { rows: initialRows, sections: [UNMATCHED_SECTION] };
  const column = splitDateColumn(initialRows, edges);
  if (!column) return unmatchedLayout;

  const { columnIndex, dateCells, otherLines } = column;
  // A merged date lies anywhere beside its rows, so the rows are grouped without it.
  const rows = groupRows(markAnchors(otherLines), edges, segments);
  const bodyRows = rows.filter(isBodyRow);
  const unalignedCells = dateCells.filter(
    (cell) => !bodyRows.some((row) => isAlignedWithRow(cell, row)),
  );
  const cellsBetweenRows = listCellsBetweenRows(unalignedCells, rows);
  const isHeading = (cell) =>
    !cellsBetweenRows.includes(cell) && !bodyRows.some((row) => isInRow(cell, row));
  const hasSeveralDates = (row) => dateCells.filter((cell) => isInRow(cell, row)).length > 1;
  if (dateCells.some(isHeading) || bodyRows.some(hasSeveralDates)) return unmatchedLayout;

  for (const row of bodyRows) {
    row.cells[columnIndex] = dateCells.find((cell) => isInRow(cell, row))?.text ?? '';
  }
  const rowGroups = splitAtRulings(bodyRows, dateCells[0].x, segments);
  const page = {
    columnIndex,
    dateCells,
    unalignedCells,
    cellsBetweenRows,
    isRuled: rowGroups.length > 1,
  };
  return { rows, sections: rowGroups.map((group) => createSection(group, page)) };
}

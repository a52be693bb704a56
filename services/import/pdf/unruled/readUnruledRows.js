import { isPlainDate } from '../../values/findSchedule';
import { isBodyRow, markAnchors } from './anchors';
import { groupRows } from './groupRows';
import { addPlacements, isInRow } from './rowPositions';
import { DATED_SECTION, listSections, UNMATCHED_SECTION } from './sections';
import { splitDateColumn } from './splitDateColumn';

/** A merged date lies anywhere beside its rows, so this groups the rows without their dates. */
function readRowsWithMergedDates({ columnIndex, dateCells: cells, otherLines }, edges, segments) {
  const rows = groupRows(markAnchors(otherLines), edges, segments);
  const dateCells = addPlacements(cells, rows);
  if (dateCells.some((cell) => cell.placement === 'heading')) return null;

  const bodyRows = rows.filter(isBodyRow);
  for (const row of bodyRows) {
    const ownCells = dateCells.filter((cell) => isInRow(cell, row));
    if (ownCells.length > 1) return null;
    row.cells[columnIndex] = ownCells[0]?.text ?? '';
  }
  return { rows, sections: listSections(bodyRows, { columnIndex, dateCells }, segments) };
}

/**
 * Returns `{ rows, sections }` for the `lines` of a page that are in no ruled cell. A row holds only
 * a date that is level with it.
 */
export function readUnruledRows(lines, edges, segments) {
  const rows = groupRows(lines, edges, segments);
  const bodyRows = rows.filter(isBodyRow);
  if (bodyRows.length === 0) return { rows, sections: [] };
  if (bodyRows.every((row) => row.cells.some(isPlainDate))) {
    return { rows, sections: [DATED_SECTION] };
  }
  const column = splitDateColumn(rows, edges);
  const result = column && readRowsWithMergedDates(column, edges, segments);
  return result ?? { rows, sections: [UNMATCHED_SECTION] };
}

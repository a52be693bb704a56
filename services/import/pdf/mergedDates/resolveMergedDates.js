import { findSchedule, isPlainDate } from '../../values/findSchedule';
import { isBodyRow } from '../unruled/anchors';
import { findDateLayout } from './findDateLayout';
import { splitDateColumn } from './splitDateColumn';

// A "table" is the result of `splitDateColumn` for a page, with the page's `segments`. With
// `hasOpenStart` or `hasOpenEnd`, its first or last day may reach beyond it, as at a page break.

/** Moves the rows above the first header of `pages` from their `rows` to their `titleRows`. */
function separateTitleRows(pages) {
  const allRows = pages.flatMap((page) => page.rows);
  const headerIndex = allRows.findIndex((row) => row.lines.some((line) => line.isHeader));
  const titleRows = new Set(allRows.slice(0, Math.max(headerIndex, 0)));
  return pages.map((page) => ({
    ...page,
    titleRows: page.rows.filter((row) => titleRows.has(row)),
    rows: page.rows.filter((row) => !titleRows.has(row)),
  }));
}

function hasUndatedRow({ rows }) {
  return rows.some((row) => isBodyRow(row) && !row.cells.some(isPlainDate));
}

function hasDate(row) {
  return findSchedule(row.cells.join(' ')).dateCount > 0;
}

/** Returns the table of each of `pages`, or null when it has no undated row or no date column. */
function listTables(pages) {
  const bodyPages = pages.filter((page) => page.rows.some(isBodyRow));
  return pages.map((page) => {
    const column = hasUndatedRow(page) && splitDateColumn(page);
    if (!column) return null;
    const rowsAbove = column.otherRows.filter(({ y }) => y < column.rows[0].y);
    return {
      ...column,
      segments: page.segments,
      hasOpenStart: page !== bodyPages[0] || rowsAbove.some(hasDate),
      hasOpenEnd: page !== bodyPages.at(-1),
    };
  });
}

function fillDates(table, layout) {
  const { columnIndex, dateCells, rows, otherRows } = table;
  const rowsByDate = layout.matchDates(table);
  rowsByDate.forEach((dateRows, index) => {
    for (const row of dateRows) row.cells[columnIndex] = dateCells[index].text;
  });
  // A date that is written in no row stays as a heading for the rows that inherit.
  const headingRows = dateCells
    .filter((_, index) => layout.canInherit && rowsByDate[index].length === 0)
    .map(({ y, text }) => ({ y, cells: [text], isUnruled: true }));
  return [...rows, ...otherRows, ...headingRows];
}

function markRows(rows, isDateUnclear) {
  return rows.map((row) => ({ ...row, isDateUnclear }));
}

/**
 * Returns the rows of each of `pages`, which are `{ rows, edges, segments }`, in no order. A date
 * that several rows share is written in those to which the layout assigns it.
 */
export function resolveMergedDates(unruledPages) {
  const pages = separateTitleRows(unruledPages);
  const tables = listTables(pages);
  const layout = findDateLayout(tables.filter(Boolean));
  return pages.map((page, index) => {
    const table = tables[index];
    const hasUnmatchedDate = !table && hasUndatedRow(page) && page.rows.some(hasDate);
    const rows = table ? fillDates(table, layout) : page.rows;
    return [
      ...markRows(page.titleRows, true),
      ...markRows(rows, hasUnmatchedDate || !layout.canInherit),
    ];
  });
}

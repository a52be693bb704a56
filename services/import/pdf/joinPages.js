import { resolveMergedDates } from './mergedDates/resolveMergedDates';
import { removeMarginLines } from './removeMarginLines';
import { RULING_TOLERANCE } from './rulings';

function listMissingEdges(edges, knownEdges) {
  return edges.filter((x) => !knownEdges.some((known) => Math.abs(known - x) <= RULING_TOLERANCE));
}

function continuesLayout(row, layout) {
  const previousRow = layout.rows.at(-1);
  return (
    (row.page === previousRow.page && row.y - previousRow.bottom <= RULING_TOLERANCE) ||
    listMissingEdges(row.edges, layout.edges).length === 0 ||
    listMissingEdges(layout.edges, row.edges).length === 0
  );
}

/** Groups consecutive ruled `rows` into layouts `{ edges, rows }` that share their columns. */
function groupLayouts(rows) {
  const layouts = [];
  for (const row of rows) {
    const layout = layouts.at(-1);
    if (layout && continuesLayout(row, layout)) {
      layout.rows.push(row);
      layout.edges.push(...listMissingEdges(row.edges, layout.edges));
    } else {
      layouts.push({ edges: [...row.edges], rows: [row] });
    }
  }
  return layouts;
}

/** Gives every row of `layout` the same columns. A cell that covers several repeats its text. */
function alignColumns(layout) {
  const leftEdges = [-Infinity, ...layout.edges.sort((first, second) => first - second)];
  for (const row of layout.rows) {
    row.cells = leftEdges.map(
      (left) => row.cells[row.edges.findLastIndex((x) => x <= left + RULING_TOLERANCE) + 1],
    );
  }
}

function mergeRows(ruledRows, unruledRows) {
  return [...ruledRows, ...unruledRows].sort((first, second) => first.y - second.y);
}

/** Returns the rows of all `pages` as the rows of one sheet. */
export function joinPages(pages) {
  const rowsByPage = removeMarginLines(
    pages.map((page) => mergeRows(page.ruledRows, page.unruledRows)),
  );
  const unruledPages = pages.map(({ edges, segments }, index) => ({
    rows: rowsByPage[index].filter((row) => row.isUnruled),
    edges,
    segments,
  }));
  const rows = resolveMergedDates(unruledPages).flatMap((unruledRows, index) =>
    mergeRows(pages[index].ruledRows, unruledRows).map((row) => ({ ...row, page: index + 1 })),
  );
  groupLayouts(rows.filter((row) => !row.isUnruled)).forEach(alignColumns);
  return rows.map(({ cells, page, isUnruled = false, isDateUnclear }) => ({
    cells,
    page,
    isUnruled,
    isDateUnclear,
  }));
}

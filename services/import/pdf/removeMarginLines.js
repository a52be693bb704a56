import { findSchedule, isPlainTime } from '../values/findSchedule';

// A browser prints this, and the page's title, at the top of each page.
const BROWSER_STAMP_PATTERN = /^\d+[/.]\d+[/.]\d+, \d\d?:\d\d(?:\s[AP]M)?(?!.*\d:\d)/;
// A line with more texts may be an exam that every page lists.
const MAX_TEXT_COUNT = 3;

function getText(row) {
  return row.cells.filter(Boolean).join(' ');
}

function canBeInMargin(row) {
  return Boolean(row?.isUnruled) && row.cells.filter(Boolean).length <= MAX_TEXT_COUNT;
}

/** Returns true when `row` has a time in a column in which another of `pageRows` has one. */
function isExam(row, pageRows) {
  const otherRows = pageRows.filter((other) => other !== row);
  return row.cells.some(
    (text, index) =>
      isPlainTime(text) && otherRows.some(({ cells }) => isPlainTime(cells[index] ?? '')),
  );
}

/** Returns true when the rows at `rowIndex` of `pages` differ only in their page numbers. */
function isRunningLine(pages, rowIndex) {
  const rows = pages.map((pageRows) => pageRows.at(rowIndex));
  // "1/3" could be a date.
  const removePageNumber = (text, index) =>
    text.replace(new RegExp(` ${index + 1}/${pages.length}$`), '');
  const getKey = (text) => `${findSchedule(text).dateText}\n${text.replace(/\b\d{1,3}\b/g, '')}`;
  return (
    pages.length > 1 &&
    rows.every((row, index) => canBeInMargin(row) && !isExam(row, pages[index])) &&
    new Set(rows.map(getText).map(removePageNumber).map(getKey)).size === 1
  );
}

/** Removes the header and footer of each of `pages`, whose print date could pass for a heading. */
export function removeMarginLines(pages) {
  const hasHeader = isRunningLine(pages, 0);
  const hasFooter = isRunningLine(pages, -1);
  return pages.map((rows, pageIndex) => {
    const hasStamp = canBeInMargin(rows[0]) && BROWSER_STAMP_PATTERN.test(getText(rows[0]));
    // The header stays on the first page, because it may give the year.
    const startIndex = hasStamp || (hasHeader && pageIndex > 0) ? 1 : 0;
    return rows.slice(startIndex, hasFooter ? -1 : rows.length);
  });
}

import { findSchedule } from '../values/findSchedule';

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

/** Returns true when `rows`, one from each page, differ only in their page numbers. */
function isRunningLine(rows) {
  const getKey = (text) => `${findSchedule(text).dateText}\n${text.replace(/\b\d{1,3}\b/g, '')}`;
  return (
    rows.length > 1 &&
    rows.every(canBeInMargin) &&
    new Set(rows.map(getText).map(getKey)).size === 1
  );
}

/** Removes the header and footer of each of `pages`, whose print date could pass for a heading. */
export function removeMarginLines(pages) {
  const hasHeader = isRunningLine(pages.map((rows) => rows[0]));
  const hasFooter = isRunningLine(pages.map((rows) => rows.at(-1)));
  return pages.map((rows, pageIndex) => {
    const hasStamp = canBeInMargin(rows[0]) && BROWSER_STAMP_PATTERN.test(getText(rows[0]));
    // The header stays on the first page, because it may give the year.
    const startIndex = hasStamp || (hasHeader && pageIndex > 0) ? 1 : 0;
    return rows.slice(startIndex, hasFooter ? -1 : rows.length);
  });
}

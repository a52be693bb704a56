// Android's WebView enlarges text below 8 px, which is 6 pt.
const MIN_FONT_SIZE = 6;

// No page is tall enough for more rows than this at MIN_FONT_SIZE.
const MAX_ROW_COUNT = 60;
const DESCENDING_ROW_COUNTS = Array.from(
  { length: MAX_ROW_COUNT },
  (_, index) => MAX_ROW_COUNT - index,
);

const SMALLEST_DENSITY = { variant: 'compact', fontSize: MIN_FONT_SIZE, padding: 0, gap: 0.5 };

/**
 * The ways to set the entries of a page, from the most spacious. `padding` is above and below an
 * entry's text and `gap` is beneath the entry, in points.
 *
 * - 'cards': times, a checkbox, and names and locations in full, so the page has no legend.
 * - 'rows': one line for a session, up to three for an exam.
 * - 'compact': one line for each.
 *
 * A day with more than `maxRowCount` entries sets its sessions in two columns, and counts those
 * that still do not fit. Exams are limited only once sessions are down to one row.
 */
export const DENSITIES = [
  { variant: 'cards', fontSize: 11, padding: 5, gap: 4 },
  { variant: 'cards', fontSize: 10, padding: 4, gap: 3 },
  { variant: 'cards', fontSize: 9, padding: 3, gap: 3 },
  { variant: 'cards', fontSize: 8, padding: 2, gap: 2 },
  { variant: 'cards', fontSize: 7, padding: 2, gap: 2 },
  { variant: 'cards', fontSize: 6.5, padding: 1.5, gap: 1.5 },
  { variant: 'rows', fontSize: 9.5, padding: 1.5, gap: 1.5, requiresFullNames: true },
  { variant: 'rows', fontSize: 8, padding: 1.5, gap: 1.5 },
  { variant: 'rows', fontSize: 8, padding: 0.5, gap: 1 },
  { variant: 'rows', fontSize: 7, padding: 0.25, gap: 0.75 },
  { variant: 'rows', fontSize: 6.5, padding: 0, gap: 0.5 },
  { variant: 'compact', fontSize: 7, padding: 0, gap: 0.75 },
  { variant: 'compact', fontSize: 6.5, padding: 0, gap: 0.5 },
  ...DESCENDING_ROW_COUNTS.map((maxRowCount) => ({ ...SMALLEST_DENSITY, maxRowCount })),
  ...DESCENDING_ROW_COUNTS.map((maxExamRowCount) => ({
    ...SMALLEST_DENSITY,
    maxRowCount: 1,
    maxExamRowCount,
  })),
];

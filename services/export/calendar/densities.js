/**
 * The ways to set the entries of a page, from the most spacious. `padding` is above and below an
 * entry's text and `gap` is beneath the entry, in points.
 *
 * - 'cards': times, a checkbox, names and locations in full, and topics in `maxLineCount` lines.
 * - 'rows': a line for a session and up to `maxLineCount` for an exam, with a legend.
 *
 * A day that does not fit the last one counts the entries that it omits.
 */
export const DENSITIES = [
  { variant: 'cards', fontSize: 10, padding: 4, gap: 3, maxLineCount: 4 },
  { variant: 'cards', fontSize: 8, padding: 2, gap: 2, maxLineCount: 3 },
  { variant: 'cards', fontSize: 6.5, padding: 1.5, gap: 1.5, maxLineCount: 2 },
  { variant: 'rows', fontSize: 8, padding: 1, gap: 1.25, maxLineCount: 3, requiresFullNames: true },
  { variant: 'rows', fontSize: 7, padding: 0.25, gap: 0.75, maxLineCount: 3 },
  // Android's WebView enlarges text below 8 px, which is 6 pt.
  { variant: 'rows', fontSize: 6, padding: 0, gap: 0.5, maxLineCount: 2 },
];

import { matchCentredDates } from './centredDates';
import {
  hasDateAboveRows,
  hasDateBetweenRows,
  hasDateHeadings,
  hasOnlyLevelDates,
  matchLevelDates,
} from './datePlacements';
import { matchLeadingDates } from './leadingDates';
import { listSections, matchRuledDates } from './ruledDates';
import { findStartMinute, isSortedOnlyIfLeading } from './startTimes';

// In a "layout", `matchDates(table)` returns, for each date cell, the rows in which to write it.
// With `canInherit`, any other row may take the date or heading above it.
const HEADING_LAYOUT = { matchDates: ({ dateCells }) => dateCells.map(() => []), canInherit: true };
const LEADING_LAYOUT = { matchDates: matchFirstRows, canInherit: true };
const CENTRED_LAYOUT = { matchDates: matchCentredDates, canInherit: false };
const AMBIGUOUS_LAYOUT = { matchDates: matchCommonRows, canInherit: false };
const UNKNOWN_LAYOUT = { matchDates: matchLevelDates, canInherit: false };

function matchFirstRows(table) {
  return matchLeadingDates(table).map((rows) => rows.slice(0, 1));
}

/** Returns the rows that a date cell has both when it leads them and when it is centred. */
function matchCommonRows(table) {
  const leadingRows = matchLeadingDates(table);
  return matchCentredDates(table).map((rows, index) =>
    rows.filter((row) => leadingRows[index].includes(row)),
  );
}

function hasLeadingRuledDates(table) {
  const ruledRows = matchRuledDates(table);
  return matchLeadingDates(table)?.every((rows, index) => rows.length === ruledRows[index].length);
}

/** A row with no time, among rows with their own dates, may be an exam that has no date yet. */
function mayHaveUnscheduledExams(table) {
  const datedRows = matchLevelDates(table).flat();
  return (
    hasOnlyLevelDates(table) &&
    table.rows.every((row) => datedRows.includes(row) || findStartMinute(row) === undefined)
  );
}

function getLeadingLayout(tables) {
  return tables.every(hasDateHeadings) ? HEADING_LAYOUT : LEADING_LAYOUT;
}

/** Returns the layout of `tables`, which are pages of one document. */
export function findDateLayout(tables) {
  if (tables.length === 0) return LEADING_LAYOUT;
  const canBeCentred = tables.every((table) => matchCentredDates(table));
  const hasRulings = tables.some((table) => listSections(table).length > 1);
  if (hasRulings && tables.every(matchRuledDates)) {
    const canInherit = !canBeCentred && tables.every(hasLeadingRuledDates);
    return { matchDates: matchRuledDates, canInherit };
  }

  const canBeLeading = tables.every(matchLeadingDates);
  const seemsCentred = !hasDateAboveRows(tables[0]) && tables.some(hasDateBetweenRows);
  if (!canBeLeading) {
    return canBeCentred && !tables.every(mayHaveUnscheduledExams) ? CENTRED_LAYOUT : UNKNOWN_LAYOUT;
  }
  if (!canBeCentred) return seemsCentred ? UNKNOWN_LAYOUT : getLeadingLayout(tables);

  // Both fit "13 May, blank, 14 May, blank": as days of two and two rows, or of one and three.
  const seemsLeading = isSortedOnlyIfLeading(tables);
  if (seemsLeading && !seemsCentred) return getLeadingLayout(tables);
  if (seemsCentred && !seemsLeading) return CENTRED_LAYOUT;
  return tables.every(hasOnlyLevelDates) ? UNKNOWN_LAYOUT : AMBIGUOUS_LAYOUT;
}

import { containsDate, countDays, moveRangeStart } from '../../utils/dateRanges';
import { addDaysToDate, sortUniqueDates } from '../../utils/dates';
import { compareStrings } from '../../utils/text';

/** Returns one date range for each run of consecutive days in `sortedDates`. */
export function groupConsecutiveDates(sortedDates) {
  const dateRanges = [];
  for (const date of sortedDates) {
    const previousRange = dateRanges.at(-1);
    if (previousRange && date === addDaysToDate(previousRange.endDate, 1)) {
      previousRange.endDate = date;
    } else {
      dateRanges.push({ startDate: date, endDate: date });
    }
  }
  return dateRanges;
}

/** Returns `dates` in order, without `date` if it was among them and otherwise with it. */
export function toggleDate(dates, date) {
  return dates.includes(date)
    ? dates.filter((other) => other !== date)
    : sortUniqueDates([...dates, date]);
}

/** Returns `dateRanges` in date order, except that those that ended before `today` come last. */
export function sortUpcomingFirst(dateRanges, today) {
  const sortedRanges = [...dateRanges].sort((first, second) =>
    compareStrings(first.startDate, second.startDate),
  );
  return [
    ...sortedRanges.filter(({ endDate }) => endDate >= today),
    ...sortedRanges.filter(({ endDate }) => endDate < today),
  ];
}

/**
 * Returns `dateRange`, which may be null, with the end named `endName` moved to `date`. An
 * 'endDate' before the start extends the range back; a 'startDate' after the end starts a new one.
 */
export function moveRangeEnd(dateRange, endName, date) {
  const { startDate, endDate } = dateRange ?? { startDate: date, endDate: date };
  if (endName === 'endDate' && date >= startDate) return { startDate, endDate: date };
  return moveRangeStart({ startDate, endDate }, date);
}

/** Returns true when `innerRange` lies within `outerRange` and is shorter. */
export function isNestedRange(innerRange, outerRange) {
  return (
    containsDate(outerRange, innerRange.startDate) &&
    containsDate(outerRange, innerRange.endDate) &&
    countDays(innerRange) < countDays(outerRange)
  );
}

import { containsDate, countDays } from '../../utils/dateRanges';
import { addDaysToDate, listDates, sortUniqueDates } from '../../utils/dates';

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

/** Returns `dates` with every day of the date range, in order, each once. */
export function addDateRange(dates, { startDate, endDate }) {
  return sortUniqueDates([...dates, ...listDates(startDate, endDate)]);
}

export function removeDateRange(dates, dateRange) {
  return dates.filter((date) => !containsDate(dateRange, date));
}

/** Returns `dateRanges` in date order, except that those that ended before `today` come last. */
export function sortUpcomingFirst(dateRanges, today) {
  const sortedRanges = [...dateRanges].sort((first, second) =>
    first.startDate < second.startDate ? -1 : 1,
  );
  return [
    ...sortedRanges.filter(({ endDate }) => endDate >= today),
    ...sortedRanges.filter(({ endDate }) => endDate < today),
  ];
}

/**
 * Returns what a calendar selects when `date` is tapped. A date after a single selected day ends
 * the range; any other starts a new one. `dateRange` is null while nothing is selected.
 */
export function selectRangeDate(dateRange, date) {
  const isEndDate = dateRange !== null && countDays(dateRange) === 1 && date > dateRange.startDate;
  return { startDate: isEndDate ? dateRange.startDate : date, endDate: date };
}

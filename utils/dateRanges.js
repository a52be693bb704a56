import {
  DAYS_PER_WEEK,
  addDaysToDate,
  addMonthsToDate,
  countDaysBetween,
  getEarlierDate,
  getLaterDate,
  getMonthStart,
  getWeekday,
  listWeekdaysFrom,
} from './dates';

// A "date range" is `{ startDate, endDate }`, both inclusive.

export function countDays({ startDate, endDate }) {
  return countDaysBetween(startDate, endDate) + 1;
}

export function containsDate({ startDate, endDate }, date) {
  return startDate <= date && date <= endDate;
}

export function doDateRangesOverlap(first, second) {
  return first.startDate <= second.endDate && second.startDate <= first.endDate;
}

/** Returns the dates that two overlapping ranges share. */
export function intersectDateRanges(first, second) {
  return {
    startDate: getLaterDate(first.startDate, second.startDate),
    endDate: getEarlierDate(first.endDate, second.endDate),
  };
}

/** Returns the range with a new `startDate`. Its end moves too if it would precede the start. */
export function moveRangeStart({ endDate }, startDate) {
  return { startDate, endDate: getLaterDate(startDate, endDate) };
}

/** Returns the week that contains `date` and starts on the ISO weekday `firstWeekday`. */
export function getWeekRange(date, firstWeekday) {
  const dayIndex = listWeekdaysFrom(firstWeekday).indexOf(getWeekday(date));
  const startDate = addDaysToDate(date, -dayIndex);
  return { startDate, endDate: addDaysToDate(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns the month that contains `date`. */
export function getMonthRange(date) {
  const startDate = getMonthStart(date);
  return { startDate, endDate: addDaysToDate(addMonthsToDate(startDate, 1), -1) };
}

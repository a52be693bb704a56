import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';
import { isExists } from 'date-fns/isExists';

import { padTwoDigits } from './text';

// A "date string" is `YYYY-MM-DD`. It has no time zone, and `<` compares two of them correctly.
const DATE_STRING_PATTERN = /^\d{4}-\d{2}-\d{2}$/;

/** ISO weekday numbers: Monday is 1 and Sunday is 7. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
export const DAYS_PER_WEEK = WEEKDAYS.length;

/** Returns the parts of `dateString` as numbers; `month` is 1 to 12. */
export function splitDateString(dateString) {
  return {
    year: Number(dateString.slice(0, 4)),
    month: Number(dateString.slice(5, 7)),
    day: Number(dateString.slice(8, 10)),
  };
}

/** Joins the parts into a date string without checking that the date exists. */
export function joinDateParts(year, month, day) {
  return `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
}

/** Returns the local calendar date of the Date `instant`. */
export function toDateString(instant) {
  return joinDateParts(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

/** Returns a Date at the local start of `dateString`. */
export function parseDateString(dateString) {
  const { year, month, day } = splitDateString(dateString);
  return new Date(year, month - 1, day);
}

/** Returns true when `text` is a date string for a day that exists. */
export function isValidDateString(text) {
  if (!DATE_STRING_PATTERN.test(text)) return false;
  const { year, month, day } = splitDateString(text);
  return isExists(year, month - 1, day);
}

export function addDaysToDate(dateString, dayCount) {
  return toDateString(addDays(parseDateString(dateString), dayCount));
}

export function addMonthsToDate(dateString, monthCount) {
  return toDateString(addMonths(parseDateString(dateString), monthCount));
}

export function getEarlierDate(first, second) {
  return first < second ? first : second;
}

export function getLaterDate(first, second) {
  return first > second ? first : second;
}

/** Returns the calendar days from `startDate` to `endDate`; negative when `endDate` is earlier. */
export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseDateString(endDate), parseDateString(startDate));
}

/** Returns the ISO weekday of `dateString`. */
export function getWeekday(dateString) {
  return getISODay(parseDateString(dateString));
}

/** Returns every date string from `startDate` to `endDate`, both inclusive. */
export function listDates(startDate, endDate) {
  const start = parseDateString(startDate);
  const dayCount = countDaysBetween(startDate, endDate) + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => toDateString(addDays(start, dayIndex)));
}

/** Returns `dates` in order, each once. */
export function sortUniqueDates(dates) {
  return [...new Set(dates)].sort();
}

/** Returns the seven ISO weekdays in display order, starting at `firstWeekday`. */
export function listWeekdaysFrom(firstWeekday) {
  return [...WEEKDAYS.slice(firstWeekday - 1), ...WEEKDAYS.slice(0, firstWeekday - 1)];
}

/** Returns the first day of the month that contains `dateString`. */
export function getMonthStart(dateString) {
  const { year, month } = splitDateString(dateString);
  return joinDateParts(year, month, 1);
}

import {
  WEEKDAYS,
  addDaysToDate,
  addMonthsToDate,
  getMonthStart,
  getWeekday,
  listWeekdaysFrom,
} from '../../utils/dates';
import { listRecordDates } from '../sessions/agenda';

// A range is `{ startDate, endDate }`, both inclusive.

export function isDateInRange(date, { startDate, endDate }) {
  return date >= startDate && date <= endDate;
}

/** Returns the week that contains `date` and starts on the ISO weekday `firstWeekday`. */
export function getWeekRange(date, firstWeekday) {
  const dayIndex = listWeekdaysFrom(firstWeekday).indexOf(getWeekday(date));
  const startDate = addDaysToDate(date, -dayIndex);
  return { startDate, endDate: addDaysToDate(startDate, WEEKDAYS.length - 1) };
}

/** Returns the month that contains `date`. */
export function getMonthRange(date) {
  const startDate = getMonthStart(date);
  return { startDate, endDate: addDaysToDate(addMonthsToDate(startDate, 1), -1) };
}

/** Returns the range from the first session or exam to the last, or `today` when there is none. */
export function getPlanRange({ sessions, exams }, today) {
  const dates = listRecordDates([...sessions, ...exams]);
  return { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today };
}

/** Returns the dates that two overlapping ranges share. */
export function intersectRanges(first, second) {
  return {
    startDate: first.startDate > second.startDate ? first.startDate : second.startDate,
    endDate: first.endDate < second.endDate ? first.endDate : second.endDate,
  };
}

/** Returns `range` with a new `startDate`. Its end moves too if it would precede the start. */
export function moveRangeStart(range, startDate) {
  return { startDate, endDate: range.endDate < startDate ? startDate : range.endDate };
}

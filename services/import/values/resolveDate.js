import { addDaysToDate, getWeekday, splitDateString } from '../../../utils/dates';
import { toValidDate } from './dateTimes';

// A date this recent has just passed. An earlier one is next year's.
const MAX_PAST_DAY_COUNT = 60;
// A weekday that fits only a later date is that of an old timetable.
const MAX_FUTURE_DAY_COUNT = 450;
const LEAP_YEAR_INTERVAL = 4;

function findNextDate({ month, day }, earliestDate) {
  const firstYear = splitDateString(earliestDate).year;
  for (let year = firstYear; year <= firstYear + LEAP_YEAR_INTERVAL; year += 1) {
    const date = toValidDate(year, month, day);
    if (date && date >= earliestDate) return date;
  }
  return null;
}

/** Returns the dates that `dateParts` may mean, most likely first. */
function listCandidates(dateParts, today) {
  const { year, month, day, seasonStart } = dateParts;
  if (year !== null) return [toValidDate(year, month, day)];

  const nextDate = findNextDate(dateParts, addDaysToDate(today, -MAX_PAST_DAY_COUNT));
  if (!nextDate) return [];
  if (seasonStart) return [findNextDate(dateParts, seasonStart), nextDate];
  const nextYear = splitDateString(nextDate).year;
  return [nextYear, nextYear - 1, nextYear + 1]
    .map((value) => toValidDate(value, month, day))
    .filter((date) => date <= addDaysToDate(today, MAX_FUTURE_DAY_COUNT));
}

/**
 * Returns the date string for `dateParts`, or null when the day does not exist or does not fall on
 * `dateParts.weekday`. With no year it is the first such day from `dateParts.seasonStart`, else
 * the next one; a weekday may select the one before or after.
 */
export function resolveDate(dateParts, dateOrder, today) {
  const isSwapped = dateParts.isOrderUnknown && dateOrder === 'monthFirst';
  const orderedParts = isSwapped
    ? { ...dateParts, month: dateParts.day, day: dateParts.month }
    : dateParts;
  const matchesWeekday = (date) => !dateParts.weekday || getWeekday(date) === dateParts.weekday;
  return listCandidates(orderedParts, today).find((date) => date && matchesWeekday(date)) ?? null;
}

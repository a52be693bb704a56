import { countDaysBetween, getWeekday, splitDateString } from '../../../utils/dates';
import { toValidDate } from './dateTimes';

// A day of the year falls on a given weekday at least once in 12 years.
const MAX_YEAR_DISTANCE = 6;

function toMatchingDate(year, { month, day, weekday }) {
  const date = toValidDate(year, month, day);
  return date && (weekday === null || getWeekday(date) === weekday) ? date : null;
}

function findNearestDate(dateParts, today) {
  const firstYear = splitDateString(today).year - MAX_YEAR_DISTANCE;
  const candidates = Array.from({ length: 2 * MAX_YEAR_DISTANCE + 1 }, (_, yearIndex) =>
    toMatchingDate(firstYear + yearIndex, dateParts),
  )
    .filter(Boolean)
    .map((date) => ({ date, distance: Math.abs(countDaysBetween(today, date)) }));
  return candidates.sort((first, second) => first.distance - second.distance)[0]?.date ?? null;
}

/**
 * Returns the date string for `dateParts`; without a year, the one nearest to `today`. Returns null
 * when the day does not exist or does not fall on `dateParts.weekday`.
 */
export function resolveDate(dateParts, dateOrder, today) {
  const isSwapped = dateParts.isOrderUnknown && dateOrder === 'monthFirst';
  const orderedParts = isSwapped
    ? { ...dateParts, month: dateParts.day, day: dateParts.month }
    : dateParts;
  return dateParts.year === null
    ? findNearestDate(orderedParts, today)
    : toMatchingDate(dateParts.year, orderedParts);
}

import { getWeekday, splitDateString } from '../../../utils/dates';
import { toValidDate } from './dateTimes';

// A day of the year falls on a given weekday at least once in 12 years.
const MAX_YEAR_DISTANCE = 6;

function toMatchingDate(year, { month, day, weekday }) {
  const date = toValidDate(year, month, day);
  return date && (weekday === null || getWeekday(date) === weekday) ? date : null;
}

function findNearestDate(dateParts, today) {
  const { year: currentYear, month, day } = splitDateString(today);
  const todayMs = Date.UTC(currentYear, month - 1, day);
  const candidates = Array.from({ length: 2 * MAX_YEAR_DISTANCE + 1 }, (_, yearIndex) => {
    const year = currentYear - MAX_YEAR_DISTANCE + yearIndex;
    return {
      year,
      distanceMs: Math.abs(Date.UTC(year, dateParts.month - 1, dateParts.day) - todayMs),
    };
  });
  const nearest = candidates
    .sort((first, second) => first.distanceMs - second.distanceMs)
    .find(({ year }) => toMatchingDate(year, dateParts));
  return nearest ? toMatchingDate(nearest.year, dateParts) : null;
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

import { groupBy } from '../../utils/collections';
import { containsDate, countDays } from '../../utils/dateRanges';
import { getWeekday } from '../../utils/dates';
import { doRangesOverlap, mergeRanges, subtractRange, toRange } from '../../utils/timeRanges';
import { isDayOffException } from './exceptions';
import { getDayRanges, toWeek } from './week';

const NO_EXCEPTION = { isDayOff: false, busyRanges: [] };

/** Overrides may nest. The shorter has precedence, then the one that starts later. */
function sortByPrecedence(overrides) {
  return [...overrides].sort(
    (first, second) =>
      countDays(first) - countDays(second) || (first.startDate > second.startDate ? -1 : 1),
  );
}

/** Returns a Map from each date in `exceptions` to its `{ isDayOff, busyRanges }`. */
function indexExceptions(exceptions) {
  return new Map(
    [...groupBy(exceptions, (exception) => exception.date)].map(([date, dayExceptions]) => [
      date,
      {
        isDayOff: dayExceptions.some(isDayOffException),
        busyRanges: mergeRanges(dayExceptions.filter(({ startTime }) => startTime).map(toRange)),
      },
    ]),
  );
}

/**
 * Returns a function from a date to the result of `getDayAvailability`, for callers that need many
 * dates. Its optional second parameter is the date's ISO weekday, which saves date arithmetic.
 */
export function createAvailabilityLookup({
  availabilitySlots,
  availabilityExceptions = [],
  availabilityOverrides = [],
  planSettings,
}) {
  const defaultWeek = toWeek(availabilitySlots);
  const overrides = sortByPrecedence(availabilityOverrides);
  const weekByOverride = new Map(overrides.map((override) => [override, toWeek(override.slots)]));
  const exceptionByDate = indexExceptions(availabilityExceptions);

  return function getAvailability(date, weekday = getWeekday(date)) {
    const override = overrides.find((candidate) => containsDate(candidate, date)) ?? null;
    const { isDayOff, busyRanges } = exceptionByDate.get(date) ?? NO_EXCEPTION;
    const slotRanges = getDayRanges(override ? weekByOverride.get(override) : defaultWeek, weekday);

    return {
      freeRanges: isDayOff ? [] : busyRanges.reduce(subtractRange, slotRanges),
      busyRanges,
      isDayOff,
      maxDailyMin: (override ?? planSettings).maxDailyMin,
      override,
    };
  };
}

/**
 * Returns the availability of `date`, from the three availability collections and `planSettings`
 * in `data`:
 *
 * - `override`: the override that replaces the weekly slots and daily maximum, or null.
 * - `maxDailyMin`: that of `override`, else that of `planSettings`.
 * - `isDayOff`: true when an exception without times blocks the whole day.
 * - `busyRanges`: the ranges of the exceptions that have times.
 * - `freeRanges`: the day's slots less its exceptions. Exams and sessions are not subtracted.
 */
export function getDayAvailability(data, date) {
  return createAvailabilityLookup(data)(date);
}

/** Returns true when `range` is on a day off or in busy time, for a result of `getDayAvailability`. */
export function isRangeBlocked(range, { isDayOff, busyRanges }) {
  return isDayOff || busyRanges.some((busyRange) => doRangesOverlap(busyRange, range));
}

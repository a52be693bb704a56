import { WEEKDAYS, listWeekdaysFrom } from '../../utils/dates';
import {
  addRange,
  containsRange,
  mergeRanges,
  splitAtMidnight,
  subtractRange,
  toRange,
  toTimes,
} from '../../utils/timeRanges';

// A "week" is the editable form of slots: seven lists of ranges, Monday first.
// A "selection" is `{ weekdays, range }`: the same range on each of several ISO weekdays.

/** Converts stored `slots` to a week. Adjacent slots become one range. */
export function toWeek(slots) {
  return WEEKDAYS.map((weekday) =>
    mergeRanges(slots.filter((slot) => slot.weekday === weekday).map(toRange)),
  );
}

/** Converts `week` to slots that have no ids. */
export function toSlots(week) {
  return WEEKDAYS.flatMap((weekday) =>
    getDayRanges(week, weekday).map((range) => ({ weekday, ...toTimes(range) })),
  );
}

export function getDayRanges(week, weekday) {
  return week[weekday - 1];
}

export function isWeekEmpty(week) {
  return week.every((ranges) => ranges.length === 0);
}

function updateDays(week, weekdays, updateRanges) {
  return week.map((ranges, index) =>
    weekdays.includes(WEEKDAYS[index]) ? updateRanges(ranges) : ranges,
  );
}

export function addSelection(week, { weekdays, range }) {
  return updateDays(week, weekdays, (ranges) => addRange(ranges, range));
}

export function removeSelection(week, { weekdays, range }) {
  return updateDays(week, weekdays, (ranges) => subtractRange(ranges, range));
}

/** Returns true when every minute of the selection is available in `week`. */
export function containsSelection(week, { weekdays, range }) {
  return weekdays.every((weekday) =>
    getDayRanges(week, weekday).some((dayRange) => containsRange(dayRange, range)),
  );
}

/** Replaces the ranges of each of `weekdays` with `ranges`. */
export function setDayRanges(week, weekdays, ranges) {
  return updateDays(week, weekdays, () => ranges);
}

/** Adds `times` on `weekday`. The part after midnight goes to the next day, from Sunday to Monday. */
export function addTimes(week, weekday, times) {
  const weekdays = listWeekdaysFrom(weekday);
  return splitAtMidnight(times)
    .map((range, dayOffset) => ({ weekdays: [weekdays[dayOffset]], range }))
    .reduce(addSelection, week);
}

/** Returns the minutes that are in `week` and not in `removedWeek`. */
export function subtractWeek(week, removedWeek) {
  return week.map((ranges, index) => removedWeek[index].reduce(subtractRange, ranges));
}

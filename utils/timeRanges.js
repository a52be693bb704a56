import {
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
  toEndTimeString,
  toMinuteOfDay,
  toTimeString,
} from './times';

// A "range" is `{ startMinute, endMinute }`, in minutes since midnight. A day's ranges are sorted,
// and no two of them overlap or touch.

/** Returns `ranges` sorted, with those that overlap or touch joined into one. */
export function mergeRanges(ranges) {
  const sortedRanges = [...ranges].sort((first, second) => first.startMinute - second.startMinute);
  const mergedRanges = [];
  for (const { startMinute, endMinute } of sortedRanges) {
    const previousRange = mergedRanges.at(-1);
    if (previousRange && startMinute <= previousRange.endMinute) {
      previousRange.endMinute = Math.max(previousRange.endMinute, endMinute);
    } else {
      mergedRanges.push({ startMinute, endMinute });
    }
  }
  return mergedRanges;
}

/** Returns the minutes that are in `ranges` or in `addedRange`. */
export function addRange(ranges, addedRange) {
  return mergeRanges([...ranges, addedRange]);
}

/** Returns the minutes that are in `ranges` and not in `removedRange`. */
export function subtractRange(ranges, removedRange) {
  // The planner calls this for every session, and `flatMap` is several times slower without a JIT.
  const remainders = [];
  for (const { startMinute, endMinute } of ranges) {
    if (startMinute < removedRange.startMinute) {
      remainders.push({ startMinute, endMinute: Math.min(endMinute, removedRange.startMinute) });
    }
    if (endMinute > removedRange.endMinute) {
      remainders.push({ startMinute: Math.max(startMinute, removedRange.endMinute), endMinute });
    }
  }
  return remainders;
}

/** Extends a range by `minutes` at each end. */
export function padRange({ startMinute, endMinute }, minutes) {
  return { startMinute: startMinute - minutes, endMinute: endMinute + minutes };
}

/** Returns true when every minute of `innerRange` is in `outerRange`. */
export function containsRange(outerRange, innerRange) {
  return (
    outerRange.startMinute <= innerRange.startMinute && innerRange.endMinute <= outerRange.endMinute
  );
}

/** Returns true when two ranges share at least one minute. */
export function doRangesOverlap(first, second) {
  return first.startMinute < second.endMinute && second.startMinute < first.endMinute;
}

export function getRangeMinutes(range) {
  return range.endMinute - range.startMinute;
}

/** Converts `HH:mm` times to a range. */
export function toRange({ startTime, endTime }) {
  return { startMinute: toMinuteOfDay(startTime), endMinute: toMinuteOfDay(endTime) };
}

/** Converts a range to `HH:mm` times. */
export function toTimes({ startMinute, endMinute }) {
  return { startTime: toTimeString(startMinute), endTime: toEndTimeString(endMinute) };
}

// In the `times` of a form, `{ startTime, endTime }`, an earlier `endTime` is on the next day.

export function isOvernight({ startTime, endTime }) {
  return endTime < startTime;
}

export function getDurationMinutes(times) {
  return getRangeMinutes(toRange(times)) + (isOvernight(times) ? MINUTES_PER_DAY : 0);
}

/** Returns the range of `times` on its first day, followed by that on the next day, if any. */
export function splitAtMidnight(times) {
  const { startMinute, endMinute } = toRange(times);
  if (!isOvernight(times)) return [{ startMinute, endMinute }];
  return [
    { startMinute, endMinute: MINUTES_PER_DAY },
    { startMinute: 0, endMinute },
  ].filter((range) => getRangeMinutes(range) > 0);
}

/** Returns `times` with `startTime`. A start that passes the end moves it, keeping the duration. */
export function moveStartTime(times, startTime) {
  if (isOvernight(times) || startTime < times.endTime) return { ...times, startTime };
  const endMinute = toMinuteOfDay(startTime) + getDurationMinutes(times);
  return { startTime, endTime: toEndTimeString(endMinute) };
}

/** Returns the minute of each hour of `range`, which lasts whole hours, with both its ends. */
export function listHourMinutes(range) {
  return Array.from(
    { length: getRangeMinutes(range) / MINUTES_PER_HOUR + 1 },
    (_, index) => range.startMinute + index * MINUTES_PER_HOUR,
  );
}

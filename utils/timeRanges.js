import { toMinuteOfDay, toTimeString } from './times';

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
  return { startTime: toTimeString(startMinute), endTime: toTimeString(endMinute) };
}

import { WEEKDAYS } from '../../utils/dates';
import { doIntervalsOverlap, toMinuteOfDay } from '../../utils/times';

// An interval is `{ startMinute, endMinute }`, with an exclusive end.

export function getIntervalMinutes({ startMinute, endMinute }) {
  return endMinute - startMinute;
}

export function padInterval({ startMinute, endMinute }, minutes) {
  return { startMinute: startMinute - minutes, endMinute: endMinute + minutes };
}

/** Returns the parts of the sorted `intervals` that lie outside `removedInterval`. */
export function subtractInterval(intervals, removedInterval) {
  const remainders = [];
  for (const interval of intervals) {
    if (!doIntervalsOverlap(interval, removedInterval)) {
      remainders.push(interval);
      continue;
    }
    if (interval.startMinute < removedInterval.startMinute) {
      remainders.push({
        startMinute: interval.startMinute,
        endMinute: removedInterval.startMinute,
      });
    }
    if (removedInterval.endMinute < interval.endMinute) {
      remainders.push({ startMinute: removedInterval.endMinute, endMinute: interval.endMinute });
    }
  }
  return remainders;
}

function mergeSlots(slots) {
  const sortedIntervals = slots
    .map((slot) => ({
      startMinute: toMinuteOfDay(slot.startTime),
      endMinute: toMinuteOfDay(slot.endTime),
    }))
    .sort((first, second) => first.startMinute - second.startMinute);

  const mergedIntervals = [];
  for (const interval of sortedIntervals) {
    const previous = mergedIntervals.at(-1);
    if (previous && interval.startMinute <= previous.endMinute) {
      previous.endMinute = Math.max(previous.endMinute, interval.endMinute);
    } else {
      mergedIntervals.push(interval);
    }
  }
  return mergedIntervals;
}

/** Returns sorted intervals for each weekday from Monday. Slots that touch or overlap are joined. */
export function toWeeklyIntervals(slots) {
  return WEEKDAYS.map((weekday) => mergeSlots(slots.filter((slot) => slot.weekday === weekday)));
}

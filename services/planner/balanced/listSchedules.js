import { groupBy } from '../../../utils/collections';
import { createDaySchedule } from './daySchedule';

/**
 * Returns the `days` on which a session fits. Their ranges are filled independently, so those that
 * remain are at least a break apart, across midnight too.
 */
function listStudyDays({ days, subjects, breakMin }) {
  const minMinutes = Math.min(...subjects.map((subject) => subject.sessionMinutes));
  let previousRange = { endMinute: -Infinity };
  // The minutes at the end of `previousRange` that it can give up without losing a session.
  let slackMinutes = 0;

  function separateRanges(ranges) {
    const separatedRanges = [];
    for (const { startMinute: earliestMinute, endMinute } of ranges) {
      const startMinute = Math.max(
        earliestMinute,
        previousRange.endMinute - slackMinutes + breakMin,
      );
      if (endMinute - startMinute < minMinutes) continue;

      previousRange.endMinute = Math.min(previousRange.endMinute, startMinute - breakMin);
      previousRange = { startMinute, endMinute };
      slackMinutes = (endMinute - startMinute + breakMin) % (minMinutes + breakMin);
      separatedRanges.push(previousRange);
    }
    return separatedRanges;
  }

  return days
    .filter((day) => day.remainingMinutes >= minMinutes)
    .map((day) => ({ ...day, freeRanges: separateRanges(day.freeRanges) }))
    .filter((day) => day.freeRanges.length > 0);
}

/** Returns an empty schedule for each day of the plan on which a session fits, in date order. */
export function listSchedules(context, previousAllocations) {
  const allocationsByDate = groupBy(previousAllocations, (allocation) => allocation.date);
  return listStudyDays(context).map((day) =>
    createDaySchedule(day, allocationsByDate.get(day.date) ?? [], context.breakMin),
  );
}

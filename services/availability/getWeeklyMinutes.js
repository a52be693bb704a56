import { sumBy } from '../../utils/collections';
import { getRangeMinutes, toRange } from '../../utils/timeRanges';

/** Returns the free minutes in one week of non-overlapping `slots`. */
export function getWeeklyMinutes(slots) {
  return sumBy(slots, (slot) => getRangeMinutes(toRange(slot)));
}

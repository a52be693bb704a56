import { sumBy } from '../../utils/collections';
import { toMinuteOfDay } from '../../utils/times';

/** Returns the free minutes in one week of non-overlapping `slots`. */
export function getWeeklyMinutes(slots) {
  return sumBy(slots, (slot) => toMinuteOfDay(slot.endTime) - toMinuteOfDay(slot.startTime));
}

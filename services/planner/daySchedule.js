import { getRangeMinutes, subtractRange } from '../../utils/timeRanges';
import { padRange } from './timeline';

/** Returns an empty schedule for a plan day. Booking changes the schedule, never `day`. */
export function createDaySchedule({ freeRanges, remainingMinutes }, breakMin) {
  return { freeRanges, remainingMinutes, breakMin, bookings: [] };
}

/** Returns the first free range of a day or schedule that can take `minutes`, if any. */
export function findFreeRange({ freeRanges, remainingMinutes }, minutes) {
  if (minutes > remainingMinutes) return undefined;
  return freeRanges.find((range) => getRangeMinutes(range) >= minutes);
}

/** Books one session of `subject` as early as it fits. Returns false when it fits nowhere. */
export function bookSession(schedule, subject) {
  const freeRange = findFreeRange(schedule, subject.sessionMinutes);
  if (!freeRange) return false;

  const { startMinute } = freeRange;
  const sessionRange = { startMinute, endMinute: startMinute + subject.sessionMinutes };
  const busyRange = padRange(sessionRange, schedule.breakMin);
  schedule.freeRanges = subtractRange(schedule.freeRanges, busyRange);
  schedule.remainingMinutes -= subject.sessionMinutes;
  schedule.bookings.push({ subject, startMinute, busyRange });
  return true;
}

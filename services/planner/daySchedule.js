import { getRangeMinutes, subtractRange } from '../availability/timeRanges';
import { padInterval } from './timeline';

/** Returns an empty schedule for a plan day. Booking changes the schedule, never `day`. */
export function createDaySchedule({ freeIntervals, remainingMinutes }, breakMin) {
  return { freeIntervals, remainingMinutes, breakMin, bookings: [] };
}

/** Returns the first free interval of a day or schedule that can take `minutes`, if any. */
export function findFreeInterval({ freeIntervals, remainingMinutes }, minutes) {
  if (minutes > remainingMinutes) return undefined;
  return freeIntervals.find((interval) => getRangeMinutes(interval) >= minutes);
}

/** Books one session of `subject` as early as it fits. Returns false when it fits nowhere. */
export function bookSession(schedule, subject) {
  const freeInterval = findFreeInterval(schedule, subject.sessionMinutes);
  if (!freeInterval) return false;

  const { startMinute } = freeInterval;
  const sessionInterval = { startMinute, endMinute: startMinute + subject.sessionMinutes };
  const busyInterval = padInterval(sessionInterval, schedule.breakMin);
  schedule.freeIntervals = subtractRange(schedule.freeIntervals, busyInterval);
  schedule.remainingMinutes -= subject.sessionMinutes;
  schedule.bookings.push({ subject, startMinute, busyInterval });
  return true;
}

import { countDaysBetween } from '../../utils/dates';
import { memoize } from '../../utils/memoize';
import { MINUTES_PER_DAY, toWallClock } from '../../utils/times';

// The planner works in integers. A day index counts calendar days from today, and a timeline
// minute counts wall-clock minutes from the start of today, so every day has 1,440 of them.

/**
 * Returns `{ wallClock, nowMinute, getDayIndex }` for the Date `now`. `nowMinute` is the first
 * whole timeline minute that is not before `now`.
 */
export function createTimeline(now) {
  const wallClock = toWallClock(now);
  const isWholeMinute = now.getSeconds() === 0 && now.getMilliseconds() === 0;
  // Date arithmetic is slow on Hermes, so each date is converted once.
  const getDayIndex = memoize((date) => countDaysBetween(wallClock.date, date));

  return { wallClock, nowMinute: wallClock.minuteOfDay + (isWholeMinute ? 0 : 1), getDayIndex };
}

/** Converts a range in minutes of the day `dayIndex` to timeline minutes. */
export function toTimelineRange({ startMinute, endMinute }, dayIndex) {
  const offset = dayIndex * MINUTES_PER_DAY;
  return { startMinute: startMinute + offset, endMinute: endMinute + offset };
}

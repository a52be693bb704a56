import { toTimeString, toWallClock } from '../../utils/times';

/** Returns the local `{ date, startTime }` of the ISO instant `startedAt`. */
export function getLocalStart(startedAt) {
  const { date, minuteOfDay } = toWallClock(new Date(startedAt));
  return { date, startTime: toTimeString(minuteOfDay) };
}

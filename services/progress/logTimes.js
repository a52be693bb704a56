import { toDateString } from '../../utils/dates';
import { MS_PER_MINUTE, toTimeString, toWallClock } from '../../utils/times';

// Conversion to local time is slow on Hermes, and an unchanged log keeps its identity.
const datesByLog = new WeakMap();

/** Returns the local date on which `log` started, which is the date that it counts on. */
export function getLogDate(log) {
  if (!datesByLog.has(log)) datesByLog.set(log, toDateString(new Date(log.startedAt)));
  return datesByLog.get(log);
}

/** Returns the local `{ date, startTime }` of `startedAt`, a Date or an ISO instant. */
export function getLocalStart(startedAt) {
  const { date, minuteOfDay } = toWallClock(new Date(startedAt));
  return { date, startTime: toTimeString(minuteOfDay) };
}

/** Returns `minutes` from `start`, a Date or an ISO instant, as a range of minutes since the epoch. */
export function toEpochRange(start, minutes) {
  const startMinute = Math.floor(new Date(start).getTime() / MS_PER_MINUTE);
  return { startMinute, endMinute: startMinute + minutes };
}

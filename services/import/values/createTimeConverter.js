import { splitDateString } from '../../../utils/dates';
import { memoize } from '../../../utils/memoize';
import { MINUTES_PER_DAY, MS_PER_MINUTE, toWallClock } from '../../../utils/times';
import { findTimeZone } from './findTimeZone';

const MS_PER_DAY = MINUTES_PER_DAY * MS_PER_MINUTE;

/** Returns the instant of a date-time in `zone`. With no `zone`, it is read as UTC. */
export function toEpochMs({ date, minuteOfDay }, zone) {
  const { year, month, day } = splitDateString(date);
  const dayStartMs = Date.UTC(year, month - 1, day);
  const wallClockMs = dayStartMs + minuteOfDay * MS_PER_MINUTE;
  if (!zone) return wallClockMs;

  const earlierOffsetMs = zone.getOffsetMs(dayStartMs - MS_PER_DAY);
  const laterOffsetMs = zone.getOffsetMs(dayStartMs + 2 * MS_PER_DAY);
  if (earlierOffsetMs === laterOffsetMs) return wallClockMs - earlierOffsetMs;

  // RFC 5545 gives a repeated or skipped time the offset from before the transition.
  const matchingOffsetMs = [earlierOffsetMs, laterOffsetMs].find(
    (offsetMs) => zone.getOffsetMs(wallClockMs - offsetMs) === offsetMs,
  );
  return wallClockMs - (matchingOffsetMs ?? earlierOffsetMs);
}

/**
 * Returns conversions of date-times that have a time. One converter caches the zones of a file.
 * `findDefinedZone` returns a zone that only the file defines, or null.
 */
export function createTimeConverter(findDefinedZone = () => null) {
  const getZone = memoize((zoneName) =>
    zoneName ? (findTimeZone(zoneName) ?? findDefinedZone(zoneName)) : null,
  );

  /** Returns the local `{ date, minuteOfDay, unresolvedTimeZone }`; as written without a zone. */
  function toLocalTime(dateTime) {
    const zone = getZone(dateTime.zoneName);
    const { date, minuteOfDay } = zone
      ? toWallClock(new Date(toEpochMs(dateTime, zone)))
      : dateTime;
    return { date, minuteOfDay, unresolvedTimeZone: zone ? null : dateTime.zoneName };
  }

  /** A date-time without a usable zone is read in the zone of the other. */
  function countMinutesBetween(start, end) {
    const startZone = getZone(start.zoneName);
    const endZone = getZone(end.zoneName);
    const elapsedMs = toEpochMs(end, endZone ?? startZone) - toEpochMs(start, startZone ?? endZone);
    return elapsedMs / MS_PER_MINUTE;
  }

  return { toLocalTime, countMinutesBetween };
}

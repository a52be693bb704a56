import { toTimes } from '../../utils/timeRanges';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR, toMinuteOfDay } from '../../utils/times';
import { getDayAvailability } from '../availability/dayAvailability';

const DEFAULT_START_MINUTE = toMinuteOfDay('09:00');

/** Suggests a busy time on `date`: its first free hour, or the current hour when that is later. */
export function createBusyTimeValues(date, data, wallClock) {
  const { freeRanges } = getDayAvailability(data, date);
  const elapsedHourCount =
    date === wallClock.date ? Math.floor(wallClock.minuteOfDay / MINUTES_PER_HOUR) : 0;
  const startMinute = Math.max(
    freeRanges[0]?.startMinute ?? DEFAULT_START_MINUTE,
    elapsedHourCount * MINUTES_PER_HOUR,
  );
  const endMinute = Math.min(startMinute + MINUTES_PER_HOUR, MINUTES_PER_DAY);
  return { dates: [date], ...toTimes({ startMinute, endMinute }) };
}

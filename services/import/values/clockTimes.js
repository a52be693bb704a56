import { MINUTES_PER_HOUR, splitMinutes } from '../../../utils/times';

// A "clock time" is `{ hour, minute, meridiem, isPadded }` as written; `meridiem` is 'am', 'pm' or
// null. Its minute of the day depends on its context.

const HOURS_PER_HALF_DAY = 12;
const NOON_MINUTE = HOURS_PER_HALF_DAY * MINUTES_PER_HOUR;
// Timetables write "1.30" for 13:30. No exam starts before this hour unless the text says so.
const FIRST_MORNING_HOUR = 7;
// An afternoon session that starts at "11:30" starts before noon.
const LAST_EVENING_HOUR = 8;

const CLOCK_TIME_PATTERN =
  /^(\d{1,2}?)(?:(?:[:.]| ?h ?)?([0-5]\d)(?::\d\d(?:\.\d+)?)?)? ?h? ?(am|pm)?$/;

function toMinute({ hour, minute }, meridiem) {
  if (!meridiem || hour > HOURS_PER_HALF_DAY) return hour * MINUTES_PER_HOUR + minute;
  const hourOffset = meridiem === 'pm' ? HOURS_PER_HALF_DAY : 0;
  return ((hour % HOURS_PER_HALF_DAY) + hourOffset) * MINUTES_PER_HOUR + minute;
}

/** Parses lower-case "9", "9:00", "9.25am", "0900" or "14h30" to a clock time, or returns null. */
export function parseClockTime(text) {
  const match = CLOCK_TIME_PATTERN.exec(text);
  if (!match) return null;
  const [, hourText, minuteText = 0, meridiem = null] = match;
  const hour = Number(hourText);
  if (hour > (meridiem === 'am' ? HOURS_PER_HALF_DAY : 23)) return null;
  return { hour, minute: Number(minuteText), meridiem, isPadded: hourText.startsWith('0') };
}

/** Returns the clock time that means `minuteOfDay` in any context. */
export function toClockTime(minuteOfDay) {
  const { hours, minutes } = splitMinutes(minuteOfDay);
  const meridiem = hours < HOURS_PER_HALF_DAY ? 'am' : 'pm';
  return { hour: hours, minute: minutes, meridiem, isPadded: true };
}

/** Returns the minute of the day at which a time range starts. */
export function getStartMinute({ start, end, isAfternoon }) {
  if (start.meridiem) return toMinute(start, start.meridiem);
  if (end?.meridiem) {
    const startMinute = toMinute(start, end.meridiem);
    return startMinute < toMinute(end, end.meridiem) ? startMinute : toMinute(start, null);
  }
  if (isAfternoon && start.hour <= LAST_EVENING_HOUR) return toMinute(start, 'pm');
  return toMinute(start, !start.isPadded && start.hour < FIRST_MORNING_HOUR ? 'pm' : null);
}

/** Returns the minute of the day of `end`: 13:00 for the "1:00" of "11:00-1:00". */
export function getEndMinute(end, startMinute) {
  const endMinute = toMinute(end, end.meridiem);
  if (end.meridiem || endMinute >= startMinute) return endMinute;
  const isAfternoon = end.hour < FIRST_MORNING_HOUR || startMinute >= NOON_MINUTE;
  return isAfternoon ? toMinute(end, 'pm') : endMinute;
}

import { splitDateString, toDateString } from './dates';
import { padTwoDigits } from './text';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 24 * MINUTES_PER_HOUR;
export const MS_PER_SECOND = 1000;
export const MS_PER_MINUTE = 60 * MS_PER_SECOND;

export const DAY_START_TIME = '00:00';
/** Valid only as an end time. */
export const DAY_END_TIME = '24:00';

const START_STEP_MINUTES = 5;

/** Converts the wall-clock string `HH:mm` to minutes since midnight. */
export function toMinuteOfDay(timeString) {
  return Number(timeString.slice(0, 2)) * MINUTES_PER_HOUR + Number(timeString.slice(3, 5));
}

/** Converts minutes since midnight to `HH:mm`, wrapping at midnight. */
export function toTimeString(minuteOfDay) {
  const { hours, minutes } = splitMinutes(minuteOfDay % MINUTES_PER_DAY);
  return `${padTwoDigits(hours)}:${padTwoDigits(minutes)}`;
}

/** Like `toTimeString`, but the midnight that ends the day is DAY_END_TIME. */
export function toEndTimeString(minuteOfDay) {
  return minuteOfDay === MINUTES_PER_DAY ? DAY_END_TIME : toTimeString(minuteOfDay);
}

export function splitMinutes(totalMinutes) {
  return {
    hours: Math.floor(totalMinutes / MINUTES_PER_HOUR),
    minutes: totalMinutes % MINUTES_PER_HOUR,
  };
}

export function addMinutesToTime(timeString, minutes) {
  return toTimeString(toMinuteOfDay(timeString) + minutes);
}

/** Rounds `minuteOfDay` up to a multiple of 5, the step of a suggested start time. */
export function roundUpStartMinute(minuteOfDay) {
  return Math.ceil(minuteOfDay / START_STEP_MINUTES) * START_STEP_MINUTES;
}

/** Returns the local `{ date, minuteOfDay }` of the Date `instant`, for comparing with records. */
export function toWallClock(instant) {
  return {
    date: toDateString(instant),
    minuteOfDay: instant.getHours() * MINUTES_PER_HOUR + instant.getMinutes(),
  };
}

/** Returns the Date at which the local clock shows `timeString` on `dateString`. */
export function toInstant(dateString, timeString) {
  const { year, month, day } = splitDateString(dateString);
  return new Date(year, month - 1, day, 0, toMinuteOfDay(timeString));
}

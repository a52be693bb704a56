import { isValidDateString, joinDateParts } from '../../../utils/dates';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../utils/times';

// A "date-time" is `{ date, minuteOfDay, zoneName }`. `minuteOfDay` is null for a whole day, and
// `zoneName` is null for a floating time.

// Excludes placeholders such as 0001-01-01, and the years of other calendar systems.
const YEAR_RANGE = { min: 1900, max: 2099 };

const ISO_DATE_TIME_PATTERN =
  /^(\d{4})(-?)(\d\d)\2(\d\d)(?:[t ](\d\d):?(\d\d)(?::?\d\d(?:\.\d+)?)? ?(z|[+-]\d\d(?::?\d\d)?)?(?:\[[\w/]+\])?)?$/i;
// "2027-05-12 09:00-11:00" is a time range, not a time at the offset -11:00.
const TIME_RANGE_SUFFIX_PATTERN = / \d\d:?\d\d ?-[\d:]+$/;

/** Returns the date string, or null when that day does not exist or is outside YEAR_RANGE. */
export function toValidDate(year, month, day) {
  if (year < YEAR_RANGE.min || year > YEAR_RANGE.max) return null;
  const date = joinDateParts(year, month, day);
  // `isValidDateString` creates a Date, which is slow without a JIT.
  const isInEveryMonth = month >= 1 && month <= 12 && day >= 1 && day <= 28;
  return isInEveryMonth || isValidDateString(date) ? date : null;
}

/** Returns true when `elapsedMinutes` from midnight reach 23:59 or a later day. */
export function spansWholeDay(elapsedMinutes) {
  return elapsedMinutes >= MINUTES_PER_DAY - 1;
}

/** Parses a basic or extended ISO 8601 date, with optional time and offset, or returns null. */
export function parseIsoDateTime(text) {
  const match = ISO_DATE_TIME_PATTERN.exec(text);
  if (!match || TIME_RANGE_SUFFIX_PATTERN.test(text)) return null;

  const [, year, , month, day, hour, minute, zoneName = null] = match;
  const date = toValidDate(Number(year), Number(month), Number(day));
  if (!date) return null;
  if (hour === undefined) return { date, minuteOfDay: null, zoneName: null };
  if (Number(hour) > 23 || Number(minute) > 59) return null;
  return { date, minuteOfDay: Number(hour) * MINUTES_PER_HOUR + Number(minute), zoneName };
}

import { foldText } from '../../../utils/cleanText';
import { MINUTES_PER_DAY, MINUTES_PER_HOUR } from '../../../utils/times';
import { EXAM_MINUTES_RANGE } from '../../limits';

const SECONDS_PER_MINUTE = 60;
const DAYS_PER_WEEK = 7;
// A number with no unit is hours up to this value, and minutes above it.
const MAX_UNITLESS_HOURS = 8;
// Below this value it is a spreadsheet's fraction of a day: 0.0625 is 1:30.
const MAX_DAY_FRACTION = 0.25;

const HOUR_UNIT = '(?:h|hrs?|hours?|heures?|horas?|or[ae]|std|stunden?|uur)\\.?';
const MINUTE_UNIT = "(?:m|mn|mins?|minut(?:e|es|en|os|i)|')\\.?";

const ISO_PATTERN = /^\+?p(?:(\d+)w)?(?:(\d+)d)?(?:t(?:(\d+)h)?(?:(\d+)m)?(?:(\d+)s)?)?$/i;
const NUMBER_PATTERN = /^\d+(?:\.\d+)?$/;
const CLOCK_PATTERN = new RegExp(`^(\\d{1,2}):([0-5]\\d)(?::00)? ?(?:${HOUR_UNIT})?$`);
const HOURS_PATTERN = new RegExp(
  `^(\\d+(?:\\.\\d+)?)[ -]?${HOUR_UNIT}(?:,? ?(?:and |& |y )?(\\d+) ?(?:${MINUTE_UNIT})?)?$`,
);
const MINUTES_PATTERN = new RegExp(`^(\\d+)(?:\\.0+)?[ -]?${MINUTE_UNIT}$`);
// "1.30" may be 1 h 30 min or 1.3 hours.
const AMBIGUOUS_DECIMAL_PATTERN = /\.(?:[1-4]0|15|45)(?!\d)/;
const DECIMALS_BY_FRACTION = { '¼': '.25', '½': '.5', '¾': '.75' };

function normalizeDurationText(text, defaultUnit) {
  const decimalText = foldText(
    text
      .replace(/ ?([¼½¾])/, (_, fraction) => DECIMALS_BY_FRACTION[fraction])
      .replace(/,(?=\d)/, '.'),
  );
  if (!NUMBER_PATTERN.test(decimalText)) return decimalText;
  if (!defaultUnit && Number(decimalText) < MAX_DAY_FRACTION) {
    return `${Math.round(Number(decimalText) * MINUTES_PER_DAY)} minutes`;
  }
  const impliedUnit = Number(decimalText) <= MAX_UNITLESS_HOURS ? 'hours' : 'minutes';
  return `${decimalText} ${defaultUnit ?? impliedUnit}`;
}

/** Returns the minutes of an ISO 8601 duration such as PT1H30M, or null. */
export function parseIsoDuration(text) {
  const match = ISO_PATTERN.exec(text);
  if (!match) return null;
  const [weeks, days, hours, minutes, seconds] = match.slice(1).map((part) => Number(part ?? 0));
  return (
    (weeks * DAYS_PER_WEEK + days) * MINUTES_PER_DAY +
    hours * MINUTES_PER_HOUR +
    minutes +
    Math.round(seconds / SECONDS_PER_MINUTE)
  );
}

/**
 * Returns the minutes of "90", "01:30", "2h30" or "1.5 hours", or null. `defaultUnit`, 'hours' or
 * 'minutes', is the unit of a number that has none.
 */
export function parseDuration(text, defaultUnit = null) {
  const durationText = normalizeDurationText(text, defaultUnit);
  if (AMBIGUOUS_DECIMAL_PATTERN.test(durationText)) return null;

  const minutesMatch = MINUTES_PATTERN.exec(durationText);
  if (minutesMatch) return Number(minutesMatch[1]);

  const hoursMatch = CLOCK_PATTERN.exec(durationText) ?? HOURS_PATTERN.exec(durationText);
  if (!hoursMatch) return parseIsoDuration(durationText);
  const [, hours, minutes = 0] = hoursMatch;
  return Math.round(Number(hours) * MINUTES_PER_HOUR) + Number(minutes);
}

/** Returns `minutes` when an exam can have that duration, else null. */
export function toExamDuration(minutes) {
  return minutes >= EXAM_MINUTES_RANGE.min && minutes <= EXAM_MINUTES_RANGE.max ? minutes : null;
}

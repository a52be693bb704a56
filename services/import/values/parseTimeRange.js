import { foldText } from '../../../utils/cleanText';
import { findDayPeriod, hasExplicitTime } from './classifyTimeText';
import { getStartMinute, parseClockTime } from './clockTimes';

const MAX_TEXT_LENGTH = 80;

const ZONE_FORMS = [
  '\\b(?:utc|gmt)(?:[+-][\\d:]+)?',
  '\\b(?:[ecmp][sd]?t|[bijk]st|ces?t|ae[sd]t|nz[sd]t|sast|sgt|hkt)\\b',
  '\\b[a-z]{4,}/[a-z_/]+$',
  '(?<=\\d)z$',
  '\\+\\d\\d:?\\d\\d$',
  // Without seconds before it, "-11:00" ends a range.
  '(?<=:\\d\\d:\\d\\d) ?-\\d\\d:?\\d\\d$',
];
const ZONE_PATTERN = new RegExp(ZONE_FORMS.join('|'));

const FILLER_FORMS = [
  '\\b(?:at|from|starts?|um|om|von|de(?: la)?|in the|a las?|alle|as|a)\\b',
  '\\b(?:morning|forenoon|afternoon|evening|session|manana|tarde|noche)\\b|^(?:am|pm|fn|an)\\b',
  "(?:uhr|hr?s|horas|o['’]clock)\\b",
  '[()[\\],@*]',
];
const FILLER_PATTERN = new RegExp(FILLER_FORMS.join('|'), 'g');

const BRACKETED_PATTERN = /\(([^()]*)\)/;
const MERIDIEM_PATTERN = /(\d) ?\(?([ap])(?:\.? ?m)?\b\.?/g;
const SPANISH_RANGE_PATTERN = /(?<=[\dh]) a (?:las )?(?=\d)/;
const NOON_PATTERN = /(?:12(?:[:.]00)? ?|\b)(?:noon|midday)\b/g;
const EDGE_PUNCTUATION_PATTERN = /^[ .:;|/·–—-]+|[ .:;|/·–—-]+$/g;
const RANGE_SEPARATOR_PATTERN = / *(?:[-‐−–—~]+|to|until|bis) */;

/** Removes the note of "9:00 (2 hours)" and the label of "Shift 1 (9:00-11:00)". */
function selectTimeText(text) {
  const match = BRACKETED_PATTERN.exec(text);
  if (!match) return text;
  const outerText = text.replace(match[0], '').trim();
  return hasExplicitTime(outerText) || !hasExplicitTime(match[1]) ? outerText : match[1];
}

/**
 * Parses a time or a range, such as "7 p.m.", "Noon" or "9-11am EST", to a "time range":
 * `{ start, end, zoneName, isAfternoon }`. `start` and `end` are clock times; `end` and `zoneName`
 * may be null. Returns null for any other text.
 */
export function parseTimeRange(text) {
  if (text === '' || text.length > MAX_TEXT_LENGTH) return null;
  const timeText = selectTimeText(
    foldText(text)
      .replace(SPANISH_RANGE_PATTERN, '-')
      .replace(NOON_PATTERN, '12pm')
      .replace(MERIDIEM_PATTERN, '$1$2m'),
  );
  const clockTimes = timeText
    .replace(ZONE_PATTERN, '')
    .replace(FILLER_PATTERN, '')
    .replace(EDGE_PUNCTUATION_PATTERN, '')
    .split(RANGE_SEPARATOR_PATTERN)
    .map(parseClockTime);
  if (clockTimes.length > 2 || clockTimes.includes(null)) return null;

  const [start, end = null] = clockTimes;
  const zoneName = ZONE_PATTERN.exec(timeText)?.[0].trim().toUpperCase() ?? null;
  return { start, end, zoneName, isAfternoon: findDayPeriod(text) === 'pm' };
}

/** Returns the minute of the day at which the time in `text` starts, or undefined. */
export function parseStartMinute(text) {
  const timeRange = parseTimeRange(text);
  return timeRange ? getStartMinute(timeRange) : undefined;
}

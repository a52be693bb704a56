import { foldText } from './normalizeText';
import { parseClockTime } from './clockTimes';

const MAX_TEXT_LENGTH = 80;

const ZONE_PATTERN =
  /\b(?:(?:utc|gmt)(?:[+-][\d:]+)?|[ecmp][sd]?t|[bijk]st|ces?t|ae[sd]t|nz[sd]t|sast|sgt|hkt)\b|\+\d\d:?\d\d$|(?<=\d)z$/;
const MORNING_PATTERN = /\b(?:a\.?m|morning|forenoon|fn)\b/i;
const AFTERNOON_PATTERN = /\b(?:p\.?m|afternoon|evening)\b|^(?:an|ev)\b/i;
const MERIDIEM_PATTERN = /(\d) ?([ap])(?:\.? ?m)?\b\.?/g;
const NOON_PATTERN = /(?:12(?:[:.]00)? ?|\b)(?:noon|midday)\b/g;
const FILLER_PATTERN =
  /\b(?:at|from|starts?|um|von|de|morning|forenoon|afternoon|evening|session)\b|(?:uhr|hrs|o['’]clock)\b|^(?:am|pm|fn|an)\b|[()[\],@*]/g;
const EDGE_PUNCTUATION_PATTERN = /^[ .:;|/·–—-]+|[ .:;|/·–—-]+$/g;
const RANGE_SEPARATOR_PATTERN = / *(?:[-‐−–—~]+|to|until|bis) */;

/** Returns 'am' or 'pm' when `text` names a half of the day, as "Afternoon" does, else null. */
export function findDayPeriod(text) {
  if (MORNING_PATTERN.test(text)) return 'am';
  return AFTERNOON_PATTERN.test(text) ? 'pm' : null;
}

/**
 * Parses a time or a range, such as "7 p.m.", "Noon" or "9-11am EST", to the clock times
 * `{ start, end, zoneName }`. `end` and `zoneName` may be null. Returns null for any other text.
 */
export function parseTimeRange(text) {
  if (text === '' || text.length > MAX_TEXT_LENGTH) return null;
  const foldedText = foldText(text);
  const clockTimes = foldedText
    .replace(ZONE_PATTERN, '')
    .replace(NOON_PATTERN, '12pm')
    .replace(MERIDIEM_PATTERN, '$1$2m')
    .replace(FILLER_PATTERN, '')
    .replace(EDGE_PUNCTUATION_PATTERN, '')
    .split(RANGE_SEPARATOR_PATTERN)
    .map(parseClockTime);
  if (clockTimes.length > 2 || clockTimes.includes(null)) return null;

  const [start, end = null] = clockTimes;
  return { start, end, zoneName: ZONE_PATTERN.exec(foldedText)?.[0].toUpperCase() ?? null };
}

import { collapseWhitespace, foldText } from '../../../utils/cleanText';
import { hasExplicitTime } from './classifyTimeText';
import { MONTHS_BY_NAME, replaceTuesday, WEEKDAYS_BY_NAME } from './dateNames';
import { parseTimeRange } from './parseTimeRange';

const CENTURY_START_YEAR = 2000;

const WORD_PATTERN = /[a-z]+/g;
const FILLER_PATTERN =
  /(?<=\d)(?: ?(?:st|nd|rd|th|er)|o)\b|\b(?:the|of|de|del|date|time)\b|-feira\b|\b(?:day|session|shift|slot)[ -]?\d(?=$|[)\]]|[,:]? (?:[-–(\d]|\w+day))|(?<=[ap]\.?m\.?|:\d\d) onwards/g;
// Includes a second month name, and the start of the range "12.05.-14.05.2027".
const INEXACT_DATE_PATTERN =
  /\b(?:weeks?|days|semana|antes|despues|partir|entre|hasta el|w\/?[cb]|before|after|between|by|until(?! \d)|onwards|or)\b|[<>?]|^\d+\.\d+\.? ?[-–]$/;

// The "10" of "12 May 10:30", "12 May 10am" or "12 May 10-12" is not a year.
const NOT_A_TIME = '(?!\\d|[:.h]\\d| ?(?:[ap]\\.?m|h|uhr|noon)\\b)';
const LONG_YEAR = '(?:19|20)\\d\\d(?!\\d)';
const SHORT_YEAR = `\\d\\d${NOT_A_TIME}(?! ?(?:[-–]|to) ?\\d)`;
const YEAR = `(?<year>${LONG_YEAR}|${SHORT_YEAR})`;
const DAY = '(?<day>\\d{1,2})';
// `tokenizeDateNames` writes a month name as its number in angle brackets.
const NAMED_MONTH = '<(?<month>\\d+)>';
const GAP = "[ ,./'-]*";

const DATE_PATTERNS = [
  // 2027/5/13
  `(?<year>\\d{4})[-/.年] ?(?<month>\\d{1,2})[-/.月] ?${DAY}(?!\\d)[日t]?`,
  // 2027 May 13
  `(?<year>\\d{4})${GAP}${NAMED_MONTH}${GAP}${DAY}${NOT_A_TIME}`,
  // 13 May 2027
  `${DAY}${GAP}${NAMED_MONTH}(?:${GAP}${YEAR})?`,
  // May-13-27
  `${NAMED_MONTH}[-/]${DAY}[-/]${YEAR}`,
  // May 13, 2027. The "28" of "May 27-28" is a second day, so a short year needs an apostrophe.
  `${NAMED_MONTH}${GAP}${DAY}${NOT_A_TIME}(?:${GAP}(?<year>${LONG_YEAR}|(?<=')\\d\\d))?`,
  // 13/05/2027
  `${DAY} ?(?<separator>[-/. ]) ?(?<month>\\d{1,2}) ?\\k<separator> ?${YEAR}`,
  // 13/05
  `${DAY}(?<separator>[-/.])(?<month>\\d{1,2})${NOT_A_TIME}(?:,? ${YEAR})?`,
].map((source) => new RegExp(`(?<!\\d|\\d[:.])${source}`));

/** Removes weekday names and replaces each month name with "<number>". */
function tokenizeDateNames(text) {
  return text.replace(WORD_PATTERN, (word) => {
    if (WEEKDAYS_BY_NAME.has(word)) return '';
    return MONTHS_BY_NAME.has(word) ? `<${MONTHS_BY_NAME.get(word)}>` : word;
  });
}

function parseYear(yearText) {
  if (!yearText) return null;
  return Number(yearText) + (yearText.length === 2 ? CENTURY_START_YEAR : 0);
}

/** Returns the ISO weekday that `text` names, or null. */
export function findWeekday(text) {
  const words = foldText(text).match(WORD_PATTERN) ?? [];
  return WEEKDAYS_BY_NAME.get(words.find((word) => WEEKDAYS_BY_NAME.has(word))) ?? null;
}

/**
 * Parses a numeric or month-name date, with any time beside it, to "date parts":
 * `{ year, month, day, weekday, isOrderUnknown, timeRange }`. With `isOrderUnknown`, `day` is the
 * first number and `month` the second. Returns null for no date, several dates or an inexact one.
 */
export function parseWrittenDate(text) {
  const foldedText = replaceTuesday(foldText(text).replace(FILLER_PATTERN, ''));
  const tokenizedText = tokenizeDateNames(foldedText);
  const match = DATE_PATTERNS.find((pattern) => pattern.test(tokenizedText))?.exec(tokenizedText);
  if (!match) return null;

  // A range may repeat its date: "12/05/2027 09:00 - 12/05/2027 11:00".
  const timeText = collapseWhitespace(tokenizedText.replaceAll(match[0], ' '));
  if (INEXACT_DATE_PATTERN.test(timeText)) return null;
  const timeRange = hasExplicitTime(timeText) ? parseTimeRange(timeText) : null;
  // Any other number may be a second day, as in "12-14 May", or a mistyped year.
  if (!timeRange && /\d/.test(timeText)) return null;

  const { year, month, day, separator } = match.groups;
  return {
    year: parseYear(year),
    month: Number(month),
    day: Number(day),
    weekday: findWeekday(foldedText),
    isOrderUnknown: separator !== undefined,
    timeRange,
  };
}

export function isWeekdayName(text) {
  return WEEKDAYS_BY_NAME.has(foldText(text));
}

import { foldText } from '../../../utils/cleanText';
import { MONTHS_BY_NAME, replaceTuesday, WEEKDAYS_BY_NAME } from './dateNames';
import { parseDateCell } from './parseDateCell';

// These patterns only locate a value in a longer text. The cell parsers then read or reject it.

const MAX_VALUE_LENGTH = 100;

// `maskDateNames` writes each letter of a month's name as "M", and of a weekday's as "W".
const MONTH = 'M+(?!M)\\.?';
const WEEKDAY = 'W+\\b\\.?';
const ORDINAL = '(?:st|nd|rd|th|er|(?<=\\d)o)';
const DAY = `\\d\\d?(?: ?${ORDINAL})?`;
const NOT_A_TIME = '(?!\\w|[:.]\\d| ?[ap]\\.?m\\b)';
const NOT_A_LENGTH = '(?![-–]| to| ?h| ?min)';
const LONG_YEAR = `[ ,./-]*(?:de )?20\\d\\d`;
// The "2" of "Paper 2 May 28", and of "Physics 2 May 13", where 13 is too early to be the year.
const PAPER_NUMBER_BEFORE_DATE =
  `(?:(?<=(?:paper|unit|part|component) )\\d ${MONTH} ${DAY}|` +
  `(?<=[a-z] )(?<!\\b(?:${WEEKDAY}|on) )\\d ${MONTH} (?:1?\\d|2[0-4]|\\d\\d?${ORDINAL}))${NOT_A_TIME}${NOT_A_LENGTH}`;

const DATE_FORMS = [
  '20\\d\\d[-/.年]\\d\\d?[-/.月]\\d\\d?(?:日|t[\\d:.+z-]+)?',
  `(?!${PAPER_NUMBER_BEFORE_DATE})${DAY}(?:[ ./-]*|, ?(?=M+,? 20\\d\\d))(?:of |de )?${MONTH}(?! (?:be|have|not(?! on)) [a-z])(?:${LONG_YEAR}|(?:[-/]| ?['’])\\d\\d${NOT_A_TIME}| \\d\\d$)?`,
  `${MONTH}-\\d\\d?-(?:20)?\\d\\d`,
  // With a hyphen, "Jun-27" is a month.
  `${MONTH} ?${DAY}${NOT_A_TIME}(?:(?:[-–]|, | (?:&|and|or|to) )${DAY}${NOT_A_TIME}${NOT_A_LENGTH})*(?:${LONG_YEAR})?`,
  '\\d\\d?(?:/\\d\\d?/|-\\d\\d?-|\\. ?\\d\\d?\\. ?)(?:20)?\\d\\d(?![:.]\\d)',
  '\\d\\d?(?:/\\d\\d?(?!/)|\\.(?:0?[1-9]|1[0-2])\\.)',
];
// A range or a bound is part of the date's text, so that the date is rejected as inexact.
const INEXACT_PREFIXES = [
  '(?:week (?:of|beginning|commencing|starting|on)|(?:week|day)s? from|w/?[cb]|before|after|between|by|until) ',
  '(?:(?:semana|antes|despues|partir) del|hasta el) ',
  `${DAY}(?:[-–]| (?:&|and|or|to|al|[yo](?: el)?) )`,
  `(?:^\\d\\d?|\\d\\d?${ORDINAL}|${WEEKDAY} ${DAY}) [-–] `,
];
const DATE_PATTERN = new RegExp(
  `\\b(?<!\\d[:./])(?:${INEXACT_PREFIXES.join('|')})?(?:${WEEKDAY}[ ,(–-]*(?:the )?)?` +
    `(?:${DATE_FORMS.join('|')})(?!\\d)(?:[ ,(/–-]+${WEEKDAY}\\)?)?`,
  'g',
);

const MERIDIEM =
  "(?:[ap]\\.? ?m\\b\\.?|noon|uhr|hs\\b|o['’]clock|in the (?:morning|afternoon|evening)|de la (?:manana|tarde|noche))";
const CLOCK = `(?:\\d\\d?(?:[:.]\\d\\d){1,2}(?! ?h(?:ou)?rs?\\)|\\d)(?: ?${MERIDIEM})?|\\d\\d? ?${MERIDIEM}|(?:[7-9]|[01]\\d)h(?:\\d\\d)?\\b|noon\\b|midday)`;
const BARE_HOUR = `(?:at|a las?) \\d\\d?(?: horas| h)?(?! ${MERIDIEM})(?=$|[,.;!)](?!\\d)| (?:in|on|and|en|el|del|y) )`;
const TIME_PATTERN = new RegExp(
  `\\b(?:${CLOCK} ?(?:[-–—]|to|until|a(?: las)? ) ?|\\d\\d?(?:[-–]| to )|(?<=(?:[\\0,]|from) )\\d\\d? [-–] )?${CLOCK}|\\b${BARE_HOUR}`,
  'g',
);
const MINUTES = '\\d+ ?(?:minutes|mins?)';
const DURATION_PATTERN = new RegExp(
  `\\b(?:\\d(?:[.,]\\d+| ?[¼½¾])? ?(?:hours?|hrs?|h)(?: ?${MINUTES}| ?\\d\\dm|\\d\\d)?|${MINUTES})\\b`,
  'g',
);
const PERIOD_PATTERN =
  /\b(?:morning|forenoon|afternoon|evening|(?:por la )?(?:manana|tarde)|(?<!\bi )am|pm)\b(?: session)?|^[fa]\.?n\.?(?= ?\(|$)/g;

const LABEL_PATTERN =
  /\b(?:date|(?:day|week|session|shift|slot|sitting)(?:[ -]?(?:\d\d?|i{1,3}))?|times?|timings?|exam(?:ination)?s?|of|on|at|from|and|onwards|fecha|hora|[fa]n)\b/gi;
const WORD_PATTERN = /[\p{L}\p{M}\d]+/gu;
// Every date has this, and most codes and times do not. It is much faster than DATE_PATTERN.
const DATE_HINT_PATTERN =
  /\d(?:[-/.年]| ?[a-zÀ-ž]{3}| de | of | ?(?:st|nd|rd|th|er))|[a-z]\.? ?\d\d?\b(?!:)/i;
const MASK = '\0';

/** Unlike `foldText`, keeps each character at its index. */
function foldCharacters(text) {
  return text
    .replace(/[^ -~]/g, (character) => {
      const foldedText = foldText(character);
      return foldedText.length === 1 ? foldedText : character;
    })
    .toLowerCase();
}

/** Two letters, as in "we" and "do", are more often a word than a weekday. */
function maskDateNames(text) {
  return replaceTuesday(foldCharacters(text)).replace(/[a-z]{3,}/g, (word) => {
    if (MONTHS_BY_NAME.has(word)) return 'M'.repeat(word.length);
    return WEEKDAYS_BY_NAME.has(word) ? 'W'.repeat(word.length) : word;
  });
}

/** Returns `text` in lower case, with "\0" for each character of a date. Indices stay the same. */
export function maskDates(text) {
  return maskDateNames(text).replace(DATE_PATTERN, (match) => MASK.repeat(match.length));
}

/**
 * Finds the values in a line of `text`. Returns the first `dateText`, `timeText` and
 * `durationText`, each '' when absent, `dateCount`, `timeCount`, and the `otherTexts` around them.
 * A half of the day is the `timeText` when there is no clock time.
 */
export function findSchedule(text) {
  let maskedText = maskDateNames(text.replaceAll('\n', ' '));
  function extract(pattern) {
    const texts = [];
    maskedText = maskedText.replace(pattern, (match, index) => {
      texts.push(text.slice(index, index + match.length).replaceAll('\n', ' '));
      return MASK.repeat(match.length);
    });
    return texts;
  }
  const hasDigit = /\d/.test(text);
  const dateTexts = hasDigit ? extract(DATE_PATTERN) : [];
  const timeTexts = extract(TIME_PATTERN);
  const durationTexts = hasDigit ? extract(DURATION_PATTERN) : [];
  const periodTexts = extract(PERIOD_PATTERN);
  return {
    dateText: dateTexts[0] ?? '',
    dateCount: dateTexts.length,
    timeText: timeTexts[0] ?? periodTexts[0] ?? '',
    timeCount: timeTexts.length || periodTexts.length,
    durationText: durationTexts[0] ?? '',
    otherTexts: [...maskedText.matchAll(/[^\0]+/g)].map((match) =>
      text.slice(match.index, match.index + match[0].length),
    ),
  };
}

/** Counts the words of `schedule` that are neither a value nor a label such as "Date:". */
export function countOtherWords(schedule) {
  return schedule.otherTexts.join(' ').replace(LABEL_PATTERN, '').match(WORD_PATTERN)?.length ?? 0;
}

/**
 * Returns true when `text` is one written date, with or without a time. One more word may be a
 * weekday in an unknown language. A bare number is not a date here.
 */
export function isPlainDate(text) {
  if (text.length > MAX_VALUE_LENGTH || !DATE_HINT_PATTERN.test(text)) return false;
  const schedule = findSchedule(text);
  return (
    schedule.dateCount === 1 &&
    countOtherWords(schedule) <= 1 &&
    parseDateCell(schedule.dateText) !== null
  );
}

/** Returns true when `text` is only a time, a range of times or a half of the day. */
export function isPlainTime(text) {
  if (text === '' || text.length > MAX_VALUE_LENGTH) return false;
  const schedule = findSchedule(text);
  return schedule.timeCount > 0 && schedule.dateCount === 0 && countOtherWords(schedule) === 0;
}

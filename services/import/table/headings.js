import { hasExplicitTime } from '../values/classifyTimeText';
import { countOtherWords, findSchedule } from '../values/findSchedule';
import { findSeasonStart } from '../values/findSeasonStart';
import { isAdministrativeText } from '../values/isAdministrativeText';
import { findWeekday } from '../values/parseWrittenDate';

// A "heading" is what the lines above a row say of it: `{ date, time, seasonStart }`.
export const EMPTY_HEADING = { date: '', time: '', seasonStart: null, isTimeDated: false };

// A longer line is a note, and not a heading for the rows below it.
const MAX_OTHER_WORD_COUNT = 4;
const MISTYPED_DATE_PATTERN = /\b\d\d?\D+20\d\d/;
const UNDATED_PATTERN = /\b(?:tb[acd]|to be (?:confirmed|announced|arranged)|unscheduled)\b/i;

function isDateHeading(text, schedule) {
  const isExplicit = findWeekday(schedule.dateText) !== null || schedule.timeText !== '';
  return (
    schedule.dateCount === 1 &&
    countOtherWords(schedule) <= (isExplicit ? MAX_OTHER_WORD_COUNT : 1) &&
    !isAdministrativeText(text)
  );
}

function isTimeHeading(text, schedule) {
  const maxWordCount = hasExplicitTime(schedule.timeText) ? MAX_OTHER_WORD_COUNT : 0;
  return (
    schedule.timeCount === 1 &&
    countOtherWords(schedule) <= maxWordCount &&
    !isAdministrativeText(text)
  );
}

/** Returns true when `text` says that a date is yet to be set. */
export function isUndatedText(text) {
  return UNDATED_PATTERN.test(text);
}

/** Returns true for a line that may start another day, though it gives no usable date. */
function endsDay(text, schedule) {
  const isShort = countOtherWords(schedule) <= MAX_OTHER_WORD_COUNT;
  return (
    schedule.dateCount > 0 ||
    isUndatedText(text) ||
    (isShort && (findWeekday(text) !== null || MISTYPED_DATE_PATTERN.test(text)))
  );
}

/** Returns the heading that applies below the line `text`; `heading` itself when nothing changes. */
export function updateHeading(heading, text) {
  const schedule = findSchedule(text);
  const seasonStart = (!isAdministrativeText(text) && findSeasonStart(text)) || heading.seasonStart;

  if (isDateHeading(text, schedule)) {
    // A time that came with a date is that day's only.
    const time = schedule.timeText || (heading.isTimeDated ? '' : heading.time);
    return { date: schedule.dateText, time, seasonStart, isTimeDated: schedule.timeText !== '' };
  }
  if (endsDay(text, schedule)) return { ...heading, date: '', seasonStart };
  if (isTimeHeading(text, schedule)) {
    return { ...heading, time: schedule.timeText, seasonStart, isTimeDated: heading.date !== '' };
  }
  return seasonStart === heading.seasonStart ? heading : { ...heading, seasonStart };
}

import { isUndatedText } from '../../table/headings';
import { isAdministrativeText } from '../../values/isAdministrativeText';
import { countOtherWords, findSchedule } from '../../values/findSchedule';
import { parseDateCell } from '../../values/parseDateCell';
import { findWeekday } from '../../values/parseWrittenDate';
import { MAX_LINE_SPACING } from '../textLines';

// A "date cell" is `{ text, phrases, x, y, top, bottom }`, with its centre and its outer baselines.

// Longest first, because "13 May" is also a date without the "2027" below it.
const WRAPPED_LINE_COUNTS = [3, 2];

function createCell(phrases) {
  const [top, bottom] = [phrases[0].y, phrases.at(-1).y];
  const text = phrases.map((phrase) => phrase.text).join(' ');
  const x = (phrases[0].left + phrases[0].right) / 2;
  return { text, phrases, x, y: (top + bottom) / 2, top, bottom };
}

function isDateWithWords(text, maxWordCount) {
  const schedule = findSchedule(text);
  return (
    schedule.dateCount === 1 &&
    schedule.timeCount === 0 &&
    countOtherWords(schedule) <= maxWordCount
  );
}

function isWrappedDate(phrases, fontSize) {
  const { text } = createCell(phrases);
  return (
    phrases.length > 1 &&
    phrases.slice(1).every(({ y }, index) => y - phrases[index].y <= fontSize * MAX_LINE_SPACING) &&
    phrases.filter((phrase) => findWeekday(phrase.text)).length <= 1 &&
    isDateWithWords(text, 0) &&
    parseDateCell(text) !== null
  );
}

/** Returns the date cell that starts at `phrases[index]`, or null. */
function findCell(phrases, index, fontSize) {
  const wrappedPhrases = WRAPPED_LINE_COUNTS.map((count) =>
    phrases.slice(index, index + count),
  ).find((candidate) => isWrappedDate(candidate, fontSize));
  if (wrappedPhrases) return createCell(wrappedPhrases);
  const { text } = phrases[index];
  // One other word may be a weekday in an unknown language.
  const isDate = isDateWithWords(text, 1) && !isAdministrativeText(text);
  return isDate || isUndatedText(text) ? createCell([phrases[index]]) : null;
}

/** Returns the date cells among the `phrases` of one column. "TBC" counts as a date. */
export function listDateCells(phrases, fontSize) {
  const cells = [];
  let index = 0;
  while (index < phrases.length) {
    const cell = findCell(phrases, index, fontSize);
    if (cell) cells.push(cell);
    index += cell?.phrases.length ?? 1;
  }
  return cells;
}

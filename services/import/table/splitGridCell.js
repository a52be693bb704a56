import { collapseWhitespace } from '../../../utils/cleanText';
import { inferSubjectName } from '../inferSubjectName';
import { isCourseCode, startsWithCourseCode } from '../titles/courseCodes';
import { hasExplicitTime } from '../values/classifyTimeText';
import { findSchedule } from '../values/findSchedule';
import { isWeekdayName } from '../values/parseWrittenDate';

const MIN_CODE_SHARE = 0.7;
const CODE_SEPARATOR_PATTERN = /\s*[/,;\n]\s*|(?<=\d[A-Z]?) (?=[A-Z]{2})/;
const SHORT_CODE_PATTERN = /^[A-Z]{2,8}[ -]?\d{1,6}[A-Z]{0,2}$/;
// "Maths P1 (3hrs) Art P1 (2hrs)" is two exams.
const DURATION_END_PATTERN = /((?:hrs?|hours?|mins?|minutes)\)) (?=\p{L})/gu;
const NO_EXAM_PATTERN =
  /^(?:x+|off|free|gap|lunch|break|recess|half[ -]term|descanso|recreo|festivo|study (?:day|leave)|prep\w* (?:day|leave))$|\bno[n -]+(?:exam|paper)|\b(?:holiday|will|should|must|please|this is|are \w+ed)\b|^n\.?b\b|^notes?\b/i;
const SENTENCE_PATTERN = /(?: [\p{Ll}\d]\S*){5}\.$/u;
const STAFF_PATTERN = /^(?:prof|dr|doç|mr|mrs|ms|öğr)[. ]/i;
const ROOM_PATTERN =
  /^(?:room|hall|venue|lab|gym|aula|salle|raum)\b|\b(?:hall|gym)$|^[A-Z]-?\d{2,3}(?:[-,/ ]+[A-Z]?\d+)*$/i;
const CONTINUATION_PATTERN = /^(?:[(&]|\p{Ll}+\b)/u;
const WORD_PATTERN = /\p{Ll}{3}/u;
const OPEN_END_PATTERN = /(?:[,&:–-]|\b(?:and|of|to|in|for))$/;
const EDGE_PUNCTUATION_PATTERN = /^[ ,;:/@•*–-]+|[ ,;:/@–-]+$/g;

function splitCodeList(text) {
  const parts = text.split(CODE_SEPARATOR_PATTERN).filter(Boolean);
  const codeCount = parts.filter((part) => SHORT_CODE_PATTERN.test(part)).length;
  return codeCount >= parts.length * MIN_CODE_SHARE ? parts : null;
}

function parseLine(line) {
  const { dateText, timeText, durationText, otherTexts } = findSchedule(line);
  const name = collapseWhitespace(otherTexts.join(' ').replace(/[([][ ,–-]*[)\]]/g, ''));
  return {
    name: /\p{L}/u.test(name) ? name.replaceAll(' ,', ',') : '',
    date: dateText,
    startTime: hasExplicitTime(timeText) ? timeText : '',
    duration: durationText,
  };
}

/** In a cell whose exams start with codes, only a code starts the next one. */
function continuesEntry(entry, name) {
  if (startsWithCourseCode(entry.title)) return !startsWithCourseCode(name);
  return (
    isCourseCode(name) ||
    OPEN_END_PATTERN.test(entry.title) ||
    CONTINUATION_PATTERN.test(name) ||
    inferSubjectName(name.split(',')[0]) === null
  );
}

/** Below "CS101 Databases", a line with no word lists the classes that sit the exam. */
function isCohortLine({ title }, name) {
  const isNamed = startsWithCourseCode(title) && WORD_PATTERN.test(title);
  return (
    isNamed &&
    name !== '' &&
    !WORD_PATTERN.test(name) &&
    !startsWithCourseCode(name) &&
    !ROOM_PATTERN.test(name) &&
    /[(,]/.test(name)
  );
}

function listEntries(lines) {
  const entries = [];
  // A time on the first line heads the exams below it. Otherwise a time follows its exam.
  const isTimeFirst = lines[0].name === '';
  let heading = { date: '', startTime: '' };
  for (const { name, date, startTime, duration } of lines) {
    if (STAFF_PATTERN.test(name) || SENTENCE_PATTERN.test(name)) continue;
    let entry = entries.at(-1);
    if (!name && isTimeFirst && !duration) {
      heading = { date: date || heading.date, startTime: startTime || heading.startTime };
      continue;
    }
    if (entry && isCohortLine(entry, name)) continue;
    if (entry && ROOM_PATTERN.test(name)) entry.location ||= name;
    else if (entry && (!name || (!(startTime && entry.startTime) && continuesEntry(entry, name))))
      entry.title += ` ${name}`;
    else entries.push((entry = { ...heading, title: name }));
    entry.date = date || entry.date;
    entry.startTime = startTime || entry.startTime;
    entry.duration ||= duration;
  }
  return entries;
}

/**
 * Returns the exams in the `text` of a grid's cell. Each has a `title`, and any `date`,
 * `startTime`, `duration` and `location` that the cell gives it.
 */
export function splitGridCell(text) {
  const entries =
    splitCodeList(text)?.map((code) => ({ title: code, code })) ??
    listEntries(text.replace(DURATION_END_PATTERN, '$1\n').split('\n').map(parseLine));
  return entries
    .map((entry) => ({
      ...entry,
      title: collapseWhitespace(entry.title).replace(EDGE_PUNCTUATION_PATTERN, ''),
    }))
    .filter(
      ({ title }) => title.length > 1 && !NO_EXAM_PATTERN.test(title) && !isWeekdayName(title),
    );
}

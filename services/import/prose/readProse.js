import { assertRowCount } from '../importLimits';
import { createRecord } from '../records/createRecord';
import { createSource, joinLines, listTexts } from '../sheets';
import { EMPTY_HEADING, updateHeading } from '../table/headings';
import { hasPaperLabel } from '../titles/stripExamTerms';
import { hasExplicitTime } from '../values/classifyTimeText';
import { countOtherWords, findSchedule } from '../values/findSchedule';
import { isAdministrativeText } from '../values/isAdministrativeText';
import { readSentenceNames } from './readSentenceNames';

// The time stamp and sender that a chat app puts before a copied message.
const CHAT_PREFIX_PATTERN =
  /^(?:\[[\d/.:, -]+(?:[ap]m)?[\d/., ]*\]|[\d/.]+, [\d:]+(?: ?[ap]m)? -(?= [^:\d]+:)) [^:]{1,40}: /i;
const MAIL_HEADER_PATTERN = /^(?:from|to|cc|sent|subject):|^date:.*\d:\d\d/i;
const LIST_MARKER_PATTERN = /^(?:[-–•*>·▪●]+|\d\d?[.)](?= \D+\d)) */;
// A full stop after a short word may end an abbreviation: "Wed. 12 Sept. Maths".
const SENTENCE_END_PATTERN = /(?<=[a-z]{5}|\d{4}|\d[ap]m|:\d\d|May|June|July)[.!?] (?=[A-Z])/;
const CLAUSE_END_PATTERN = /; |,? and (?=\D)|, (?=\D)/g;
const EXAM_WORD_PATTERN =
  /\b(?:tests?|finals?|oral|practical|assessment|listening|speaking|viva|paper)\b/i;

function hasExamWord(text) {
  return hasPaperLabel(text) || EXAM_WORD_PATTERN.test(text);
}

/** Splits a sentence with several dates where that leaves each part one date and its own name. */
function splitClauses(sentence) {
  if (findSchedule(sentence).dateCount < 2) return [sentence];
  const isComplete = (clause) => {
    const schedule = findSchedule(clause);
    return schedule.dateCount === 1 && readSentenceNames(schedule.otherTexts).title !== '';
  };
  const splits = ['; ', /,? and /, CLAUSE_END_PATTERN].map((separator) =>
    sentence.split(separator),
  );
  return splits.find((clauses) => clauses.every(isComplete)) ?? [sentence];
}

function readClause(clause, heading, isExamSentence) {
  const schedule = findSchedule(clause);
  const { dateText, dateCount, timeText, durationText } = schedule;
  const { title, location, status, isSentence } = readSentenceNames(schedule.otherTexts);
  if (!title || isAdministrativeText(title)) return null;

  const hasTime = hasExplicitTime(timeText) || (timeText !== '' && !isSentence);
  if (!hasTime && !hasExamWord(title) && !isExamSentence) return null;
  // A sentence below a date heading is a remark, and may be about another day.
  if (!dateText && (!heading.date || isSentence)) return null;
  return createRecord({
    title,
    location,
    status,
    // The whole clause is no date, so a clause with several is counted as unclear.
    date: dateCount > 1 ? clause : dateText || heading.date,
    startTime: timeText || (dateText ? '' : heading.time),
    duration: durationText,
    seasonStart: heading.seasonStart,
  });
}

function readLine(line, heading) {
  return line.split(SENTENCE_END_PATTERN).flatMap((sentence) => {
    const clauses = splitClauses(sentence);
    const isExamSentence = clauses.length > 1 && hasExamWord(sentence);
    return clauses.map((clause) => readClause(clause, heading, isExamSentence)).filter(Boolean);
  });
}

function readSheet(sheet) {
  let heading = EMPTY_HEADING;
  return sheet.rows.flatMap((row) => {
    const text = joinLines(listTexts(row.cells).join(', '));
    const line = text.replace(CHAT_PREFIX_PATTERN, '').replace(LIST_MARKER_PATTERN, '');
    if (MAIL_HEADER_PATTERN.test(line)) return [];

    const schedule = findSchedule(line);
    const isHeading = countOtherWords(schedule) === 0;
    const records = isHeading ? [] : readLine(line, heading);
    if (records.length === 0) heading = updateHeading(heading, line);
    if (!isHeading && schedule.dateCount > 0) heading = { ...heading, date: '' };
    return records.map((record) => ({
      ...record,
      source: createSource([text], row.page, sheet.name),
    }));
  });
}

/** A sheet of a workbook, or a PDF that is mostly tables, has only notes as its prose. */
function isProse({ name, headers, rows }) {
  const ruledCount = rows.filter((row) => row.page && !row.isUnruled).length;
  const hasColumns = name !== null && rows.some((row) => listTexts(row.cells).length > 1);
  return !headers && !hasColumns && ruledCount < rows.length / 4;
}

/** Returns a record for each line of `sheets` with a date and either a time or an exam word. */
export function readProse(sheets) {
  const records = sheets.every(isProse) ? sheets.flatMap(readSheet) : [];
  assertRowCount(records.length);
  return records;
}

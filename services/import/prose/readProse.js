import { assertRowCount } from '../importLimits';
import { mapInSteps } from '../mapInSteps';
import { createRecord } from '../records/createRecord';
import { createSource, joinLines, listTexts } from '../sheets';
import { EMPTY_HEADING, updateHeading } from '../table/headings';
import { hasExplicitTime } from '../values/classifyTimeText';
import { countOtherWords, findSchedule } from '../values/findSchedule';
import { isAdministrativeText } from '../values/isAdministrativeText';
import { joinDetailLines } from './joinDetailLines';
import { hasExamWord, readSentenceNames } from './readSentenceNames';

const MAIL_HEADER_PATTERN = /^(?:from|to|cc|sent|subject):|^date:.*\d:\d\d/i;
const LIST_MARKER_PATTERN = /^(?:[-–•*>·▪●]+|\d\d?[.)](?= \D+\d)) */;
// A full stop after a short word may end an abbreviation: "Wed. 12 Sept. Maths".
const SENTENCE_END_PATTERN = /(?<=[a-z]{5}|\d{4}|\d[ap]m|:\d\d|May|June|July)[.!?] (?=[A-Z])/;
const CLAUSE_END_PATTERN = /; |,? and (?=\D)|, (?=\D)/g;

/** Splits a sentence with several dates where that leaves each part one date and its own name. */
function splitClauses(sentence) {
  if (findSchedule(sentence).dateCount < 2) return [sentence];
  const isComplete = (clause) => {
    const schedule = findSchedule(clause);
    return schedule.dateCount === 1 && readSentenceNames(schedule.otherTexts).title !== '';
  };
  const splits = ['; ', /,? (?:and|y) /, CLAUSE_END_PATTERN].map((separator) =>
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

function listLines(sheet) {
  return sheet.rows
    .map(({ cells, page }) => {
      const text = joinLines(listTexts(cells).join(', '));
      return { text: text.replace(LIST_MARKER_PATTERN, ''), page };
    })
    .filter(({ text }) => !MAIL_HEADER_PATTERN.test(text));
}

function* readSheet(sheet) {
  let heading = EMPTY_HEADING;
  let usedDate = '';
  const recordsByLine = yield* mapInSteps(
    yield* joinDetailLines(listLines(sheet)),
    ({ text, page }) => {
      const schedule = findSchedule(text);
      const hasWords = countOtherWords(schedule) > 0;
      const records = hasWords ? readLine(text, heading) : [];
      if (records.length === 0) heading = updateHeading(heading, text);
      else usedDate = heading.date;
      // A date that no exam follows at once is that of the letter.
      if (hasWords && (schedule.dateCount > 0 || usedDate !== heading.date)) {
        heading = { ...heading, date: '' };
      }
      return records.map((record) => ({
        ...record,
        source: createSource([text], page, sheet.name),
      }));
    },
  );
  return recordsByLine.flat();
}

/** A sheet of a workbook, or a PDF that is mostly tables, has only notes as its prose. */
function isProse({ name, headers, rows }) {
  const tableRowCount = rows.filter(
    (row) => row.page && (!row.isUnruled || listTexts(row.cells).length > 2),
  ).length;
  const hasColumns = name !== null && rows.some((row) => listTexts(row.cells).length > 1);
  return !headers && !hasColumns && tableRowCount < rows.length / 4;
}

/** A generator that returns a record for each line with a date and either a time or an exam word. */
export function* readProse(sheets) {
  if (sheets.length > 1 || !isProse(sheets[0])) return [];
  const records = yield* readSheet(sheets[0]);
  assertRowCount(records.length);
  return records;
}

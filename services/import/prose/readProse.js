import { assertRowCount } from '../importLimits';
import { mapInSteps } from '../mapInSteps';
import { createRecord } from '../records/createRecord';
import { createSource, listTexts } from '../sheets';
import { EMPTY_HEADING, updateHeading } from '../table/headings';
import { removeFormerDates } from '../values/dateChanges';
import { countOtherWords, findSchedule } from '../values/findSchedule';
import { isAdministrativeText } from '../values/isAdministrativeText';
import { createTitleCompleter } from './createTitleCompleter';
import { joinDetailLines } from './joinDetailLines';
import { listProseLines } from './listProseLines';
import { hasExamWord, readSentenceNames } from './readSentenceNames';
import { splitClauses } from './splitClauses';

// A full stop after a short word may end an abbreviation: "Wed. 12 Sept. Maths".
const SENTENCE_END_PATTERN =
  /(?<=(?:[a-zà-ÿ]{5}|\d{4}|\d[ap]m|:\d\d|May|June|July|mayo)\.|[!?]) (?=[A-Z¿¡])|(?<=\.) (?=(?:The|Your?|It|Please|El|La) )/;
const ARRIVAL_PATTERN =
  /\b(?:arrive|arrival|report|doors(?: open)?|be there|llegad|llegar):?(?: at| by| from| a las)? \d\d?(?:[:.]\d\d(?: ?[ap]m)?| ?[ap]m)/gi;

function readClause(clause, heading, isExamSentence) {
  const schedule = findSchedule(clause);
  const { dateText, dateCount, timeText, durationText } = schedule;
  const { title, location, status, isSentence } = readSentenceNames(schedule.otherTexts);
  if (!title || isAdministrativeText(title)) return null;

  const hasTime = /\d/.test(timeText) || (timeText !== '' && !isSentence);
  if (!hasTime && !hasExamWord(title) && !isExamSentence) return null;
  // A sentence below a date heading is a remark, and may be about another day.
  if (!dateText && (!heading.date || isSentence)) return null;
  const isUnclear = dateCount > 1 || clause.endsWith('?');
  return createRecord({
    title,
    location,
    status,
    // The whole clause is no date, so the exam is counted as ignored.
    date: isUnclear ? clause : dateText || heading.date,
    startTime: timeText || (dateText ? '' : heading.time),
    duration: durationText,
    seasonStart: heading.seasonStart,
  });
}

function readLine(line, heading) {
  const sentences = line
    .replace(ARRIVAL_PATTERN, '')
    .split(SENTENCE_END_PATTERN)
    .map(removeFormerDates);
  return sentences.flatMap((sentence, index) => {
    const getPreviousTitle = () =>
      readSentenceNames(findSchedule(sentences[index - 1] ?? '').otherTexts).title;
    const clauses = splitClauses(sentence.replace(/^It\b/, getPreviousTitle));
    const isExamSentence = clauses.length > 1 && hasExamWord(sentence);
    return clauses.map((clause) => readClause(clause, heading, isExamSentence)).filter(Boolean);
  });
}

function* readSheet(sheet) {
  const completeTitles = createTitleCompleter();
  let heading = EMPTY_HEADING;
  let usedDate = '';
  const recordsByLine = yield* mapInSteps(
    yield* joinDetailLines(listProseLines(sheet)),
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
      return completeTitles(records, text).map((record) => ({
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

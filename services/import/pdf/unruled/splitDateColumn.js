import { foldText } from '../../../../utils/cleanText';
import { WEEKDAYS_BY_NAME } from '../../values/dateNames';
import { countOtherWords, findSchedule, isPlainDate } from '../../values/findSchedule';
import { isBodyRow } from './anchors';
import { findColumnIndex, MAX_LINE_SPACING } from '../textLines';

const DATE_LINE_COUNTS = [1, 2, 3];

/** Joins each `lineCount` of `phrases` into a cell, with its centre and its outer baselines. */
function joinCells(phrases, lineCount) {
  return Array.from({ length: Math.ceil(phrases.length / lineCount) }, (_, index) => {
    const parts = phrases.slice(index * lineCount, (index + 1) * lineCount);
    return {
      text: parts.map((part) => part.text).join(' '),
      x: (parts[0].left + parts[0].right) / 2,
      y: (parts[0].y + parts.at(-1).y) / 2,
      top: parts[0].y,
      bottom: parts.at(-1).y,
    };
  });
}

/** A date heading that is joined to the time or name below it is not a date cell. */
function isDateCell({ text }) {
  const schedule = findSchedule(text);
  return schedule.timeCount === 0 && countOtherWords(schedule) === 0 && isPlainDate(text);
}

function isWeekdayLine(line) {
  return line.phrases.every(({ text }) => WEEKDAYS_BY_NAME.has(foldText(text)));
}

/**
 * Separates the first date column from the lines of unruled `rows`. Returns
 * `{ columnIndex, dateCells, otherLines }`, or null unless the column holds dates and nothing else.
 */
export function splitDateColumn(rows, edges) {
  const bodyLines = rows.filter(isBodyRow).flatMap((row) => row.lines);
  const isInBody = ({ y, size, isHeader }) =>
    !isHeader && bodyLines[0].y - size < y && y < bodyLines.at(-1).y + size * MAX_LINE_SPACING;
  const lines = rows.flatMap((row) => row.lines).sort((first, second) => first.y - second.y);
  const phrases = lines.filter(isInBody).flatMap((line) => line.phrases);
  const firstDate = phrases.find(({ text }) => isPlainDate(text));
  if (!firstDate) return null;

  const columnIndex = findColumnIndex(edges, firstDate);
  const datePhrases = phrases.filter((phrase) => findColumnIndex(edges, phrase) === columnIndex);
  const dateCells = DATE_LINE_COUNTS.filter((lineCount) => datePhrases.length % lineCount === 0)
    .map((lineCount) => joinCells(datePhrases, lineCount))
    .find((cells) => cells.every(isDateCell));
  if (!dateCells) return null;

  const otherLines = lines
    .map((line) => ({
      ...line,
      phrases: line.phrases.filter((item) => !datePhrases.includes(item)),
    }))
    .filter((line) => line.phrases.length > 0 && !isWeekdayLine(line))
    .map((line) => ({ ...line, y: line.phrases[0].y }));
  return { columnIndex, dateCells, otherLines };
}

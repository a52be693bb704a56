import { hasExplicitTime } from '../values/classifyTimeText';
import { parseDateCell } from '../values/parseDateCell';

const LETTER_PATTERN = /\p{L}/u;

function findColumnIndices(rows, isMatch) {
  return [...rows[0].keys()].filter((index) => rows.every((cells) => isMatch(cells[index] ?? '')));
}

function isSameDay(firstText, secondText) {
  const [first, second] = [firstText, secondText].map(parseDateCell);
  return first.year === second.year && first.month === second.month && first.day === second.day;
}

/**
 * Returns headers for `rows` that have none: the first text column is the title. Returns null
 * unless there are several rows and each names exactly one day, with its year, in the same column.
 */
export function inferHeaders(rows) {
  if (rows.length < 2) return null;
  const dateIndices = findColumnIndices(rows, (text) => parseDateCell(text)?.year);
  const timeIndices = findColumnIndices(rows, (text) => {
    const dateParts = parseDateCell(text);
    return dateParts?.year ? dateParts.timeRange : text.includes(':') && hasExplicitTime(text);
  });
  const titleIndex = findColumnIndices(rows, (text) => LETTER_PATTERN.test(text)).find(
    (index) => !dateIndices.includes(index) && !timeIndices.includes(index),
  );
  const [dateIndex, ...otherDateIndices] = dateIndices;
  const hasOneDay = otherDateIndices.every((index) =>
    rows.every((cells) => isSameDay(cells[dateIndex], cells[index])),
  );
  if (dateIndex === undefined || titleIndex === undefined || !hasOneDay) return null;

  // A second time without a date is left out, because it may be a duration.
  const headersByIndex = new Map([
    [timeIndices[0], 'start'],
    [otherDateIndices.findLast((index) => index !== timeIndices[0]), 'end'],
    [dateIndex, 'date'],
    [titleIndex, 'title'],
  ]);
  return rows[0].map((_, index) => headersByIndex.get(index) ?? '');
}

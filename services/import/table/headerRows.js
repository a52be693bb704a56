import { listTexts } from '../sheets';
import { findSchedule, isPlainDate, isPlainTime } from '../values/findSchedule';
import { NAME_FIELDS } from './columnRoles';
import { listHeaderFields, matchColumn } from './matchColumn';

// A date or a time, which makes a row data even when its other cells read like headers.
const NUMERIC_VALUE_PATTERN = /^\d+[-/.: ]\w/;
const MIN_KNOWN_HEADER_SHARE = 0.25;
const MIN_DATE_HEADER_SHARE = 0.6;

function hasValue(texts) {
  return texts.some((text) => NUMERIC_VALUE_PATTERN.test(text)) || texts.some(isPlainDate);
}

function findIndices(cells, isMatch) {
  return [...cells.keys()].filter((index) => isMatch(cells[index]));
}

/** Returns true when `cells` name a date column, or two fields of which one is a name or a time. */
export function isListHeader(cells) {
  const texts = listTexts(cells);
  if (texts.length < 2 || hasValue(texts)) return false;
  const fields = listHeaderFields(texts);
  if (fields.includes('date')) return true;
  return (
    new Set(fields).size > 1 &&
    fields.length >= texts.length * MIN_KNOWN_HEADER_SHARE &&
    fields.some((field) => NAME_FIELDS.includes(field) || field === 'startTime') &&
    !texts.some((text) => /\d\d/.test(text) || isPlainTime(text))
  );
}

/** Returns true when `cells` are words, in any language, above a row with a date. */
export function isUnknownHeader(cells, nextCells) {
  const texts = listTexts(cells);
  return (
    texts.length >= Math.max(2, listTexts(nextCells).length - 1) &&
    !texts.some((text) => /\d{3}/.test(text)) &&
    !hasValue(texts) &&
    nextCells.some((text, index) => cells[index] && isPlainDate(text))
  );
}

/** Returns true when `cells` are the dates of a grid's columns, after any row labels. */
export function isDateHeader(cells, nextCells) {
  const indices = findIndices(cells, isPlainDate);
  const dateCount = new Set(indices.map((index) => findSchedule(cells[index]).dateText)).size;
  return (
    dateCount > 1 &&
    dateCount >= listTexts(cells.slice(indices[0])).length * MIN_DATE_HEADER_SHARE &&
    nextCells.length > 0 &&
    !indices.some((index) => isPlainDate(nextCells[index] ?? ''))
  );
}

/** Returns true when `cells` are the times of a grid's columns: "Date, 09:00, 14:00". */
export function isTimeHeader(cells, nextCells) {
  const hasDateHeader = cells.slice(0, 3).some((text) => matchColumn(text)?.field === 'date');
  const indices = findIndices(cells, (text) =>
    hasDateHeader ? findSchedule(text).timeText : isPlainTime(text),
  );
  if (indices.length === 0 || indices[0] === 0 || cells.some(isPlainDate)) return false;
  if (hasDateHeader) return true;
  return (
    new Set(indices.map((index) => cells[index])).size > 1 &&
    cells.slice(indices[0]).every((text) => !text || isPlainTime(text) || matchColumn(text)) &&
    !indices.some((index) => isPlainTime(nextCells[index] ?? ''))
  );
}

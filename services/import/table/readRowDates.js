import { joinLines, listTexts } from '../sheets';
import { findDayPeriod } from '../values/classifyTimeText';
import { findNewDate } from '../values/dateChanges';
import { parseStartMinute } from '../values/parseTimeRange';
import { hasField, NAME_FIELDS } from './columnRoles';
import { readCell } from './createColumns';

const NO_DATE = { date: '', day: '', isDateInherited: false };
const TIME_FIELDS = ['startTime', 'session', 'duration', 'durationMinutes', 'durationHours'];

/** A row with no time, session or duration may be an exam that has no date yet. */
function isScheduled(row, { anchor, columnsByField }) {
  if (anchor.field === 'gridCell' || anchor.time || row.heading.time) return true;
  const text = TIME_FIELDS.map((field) => readCell(row, columnsByField[field])).join(' ');
  return /\d/.test(text) || findDayPeriod(text.trim()) !== null;
}

/**
 * A CSV file has a merged date in its first row only. A table that starts with a blank date has
 * its dates in the middle of their rows, where the row above says nothing.
 */
function isGroupedByDate({ rows, hasOwnDates }, group) {
  const { date, ...columnsByField } = group.columnsByField;
  const firstRow = rows.find((row) => readCell(row, group.anchor) && isScheduled(row, group));
  const firstDatedRow = rows.find((row) => readCell(row, date));
  return (
    !hasOwnDates &&
    NAME_FIELDS.every((field) => !(columnsByField[field]?.index < date.index)) &&
    rows.indexOf(firstDatedRow) <= rows.indexOf(firstRow)
  );
}

/** A PDF that draws its merged cells leaves a date blank only where a page break splits one. */
function hasDrawnMerges(rows, dateColumn) {
  return rows.some((row, index) => {
    const text = readCell(row, dateColumn);
    return (
      row.page &&
      text &&
      row.page === rows[index - 1]?.page &&
      text === readCell(rows[index - 1], dateColumn)
    );
  });
}

/** Without rulings, an undated row that starts before the row above may start the next day. */
function hasUnsortedTimes(rows, { date, startTime }) {
  if (!rows[0].isUnruled) return false;
  const startMinutes = rows.map((row) => parseStartMinute(readCell(row, startTime)));
  return rows.some(
    (row, index) => !readCell(row, date) && startMinutes[index] < startMinutes[index - 1],
  );
}

function readColumnDates(table, group) {
  const { date, revisedDate, day, status } = group.columnsByField;
  const canInherit =
    isGroupedByDate(table, group) && !hasUnsortedTimes(table.rows, group.columnsByField);
  const inheritsAcrossPagesOnly = hasDrawnMerges(table.rows, date);
  // Beside a column of dates, a date on an unruled line of its own may be a note.
  const canUseHeadings = !table.rows.some((row) => row.isUnruled && readCell(row, date));
  let dated = null;

  return table.rows.map((row) => {
    const revisedText = readCell(row, revisedDate) || findNewDate(readCell(row, status));
    const dateText = joinLines(revisedText || readCell(row, date));
    const dayText = revisedText ? '' : joinLines(readCell(row, day));
    if (dateText) {
      dated = { row, date: dateText, day: dayText };
      return { date: dateText, day: dayText, isDateInherited: false };
    }
    if (row.isDateUnclear) dated = null;
    if (row.isDateUnclear || !isScheduled(row, group)) return NO_DATE;
    if (row.heading.date && row.heading.date !== dated?.row.heading.date) {
      return row.isHeadingInTable && canUseHeadings
        ? { ...NO_DATE, date: row.heading.date }
        : NO_DATE;
    }
    const isSameGroup =
      canInherit &&
      dated?.row.sheetName === row.sheetName &&
      (dayText === '' || dayText === dated.day) &&
      (dated.row.page !== row.page ||
        (!inheritsAcrossPagesOnly && dated.row.textLineCount === row.textLineCount));
    return isSameGroup ? { date: dated.date, day: dated.day, isDateInherited: true } : NO_DATE;
  });
}

/**
 * Returns `{ date, day, isDateInherited }` for each row of `table`: from the date column of
 * `group`, else from its header, else from the heading above the row.
 */
export function readRowDates(table, group) {
  if (group.columnsByField.date) return readColumnDates(table, group);
  return table.rows.map((row) => {
    if (table.hasHeaderDates) return { ...NO_DATE, date: group.anchor.date };
    if (hasField(table.columns, 'date')) return NO_DATE;
    // A single text below a heading may be a note.
    if (listTexts(row.cells).length <= 1) return NO_DATE;
    const day = joinLines(readCell(row, group.columnsByField.day));
    return { ...NO_DATE, date: row.heading.date, day };
  });
}

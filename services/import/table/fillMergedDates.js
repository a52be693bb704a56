import { findDayPeriod } from '../values/classifyTimeText';
import { isDateText } from '../values/parseDateCell';

function isScheduled(record) {
  const { startTime, session, duration, durationMinutes, durationHours } = record;
  return (
    /\d/.test(startTime + session + duration + durationMinutes + durationHours) ||
    findDayPeriod(`${session} ${startTime}`) !== null
  );
}

function canInheritDate(record, previousRecord) {
  const isSameDay = record.day === '' || record.day === previousRecord.day;
  return record.date === '' && previousRecord.date !== '' && isSameDay && isScheduled(record);
}

function isDateHeading(record) {
  const { titles, subjects, paper, code, description } = record;
  const hasName = [...titles, ...subjects, paper, code, description].some(Boolean);
  return !hasName && !isScheduled(record) && isDateText(record.date);
}

/**
 * A spreadsheet exports a merged date cell in its first row only. Copies that date to the rows
 * below and marks them. A row with no time, session or duration may be undated, so it is left.
 * Rows that hold only a date are headings, and are removed.
 */
export function fillMergedDates(records) {
  const filledRecords = [];
  for (const record of records) {
    const previousRecord = filledRecords.at(-1);
    filledRecords.push(
      previousRecord && canInheritDate(record, previousRecord)
        ? { ...record, date: previousRecord.date, day: previousRecord.day, isDateInherited: true }
        : record,
    );
  }
  return filledRecords.filter((record) => !isDateHeading(record));
}

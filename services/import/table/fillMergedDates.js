import { findDayPeriod } from '../values/parseTimeRange';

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

/**
 * A spreadsheet exports a merged date cell in its first row only. Copies that date to the rows
 * below and marks them. A row with no time, session or duration may be undated, so it is left.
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
  return filledRecords;
}

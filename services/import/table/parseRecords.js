import { memoize } from '../../../utils/memoize';
import { createExamResult, createIgnoredResult } from '../rowResults';
import { createTimeConverter } from '../values/createTimeConverter';
import { parseDateCell } from '../values/parseDateCell';
import { parseTimeCell } from '../values/parseTimeCell';
import { dropMidnightTimes } from './dropMidnightTimes';
import { readDateCells } from './readDateCells';
import { readNames } from './readNames';
import { readSchedule } from './readSchedule';

function findIgnoreReason(record, dateCell, title) {
  if (record.isCancelled) return 'cancelled';
  // A cell with no digit, such as "TBC", does not attempt a date.
  if (!dateCell.date) return /\d/.test(dateCell.text) ? 'invalidDate' : 'noDate';
  return title ? null : 'noTitle';
}

function parseRecord(record, dateCell, context) {
  const { title, subjectName } = readNames(record);
  const reasonCode = findIgnoreReason(record, dateCell, title);
  if (reasonCode) return createIgnoredResult(reasonCode, title, dateCell.text);

  return createExamResult({
    title,
    subjectName,
    location: record.location,
    externalRef: record.externalRef,
    isYearAssumed: dateCell.isYearAssumed,
    isDateInherited: record.isDateInherited,
    schedule: readSchedule(record, dateCell, context),
  });
}

/** Returns a row result for each record of a CSV or JSON file. */
export function parseRecords(records, { now, dateOrder }) {
  const { dateCells, readDate } = readDateCells(records, { now, dateOrder });
  const context = {
    readDate,
    timeConverter: createTimeConverter(),
    parseDateCell: memoize(parseDateCell),
    parseTimeCell: memoize(parseTimeCell),
  };
  return dropMidnightTimes(dateCells, records, context).map((dateCell, index) =>
    parseRecord(records[index], dateCell, context),
  );
}

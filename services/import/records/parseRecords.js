import { memoize } from '../../../utils/memoize';
import { inferSubjectName } from '../inferSubjectName';
import { mapInSteps } from '../mapInSteps';
import { createCancelledResult, createExamResult, createIgnoredResult } from '../rowResults';
import { findNotice } from '../titles/notices';
import { createTimeConverter } from '../values/createTimeConverter';
import { parseDateCell } from '../values/parseDateCell';
import { parseTimeCell } from '../values/parseTimeCell';
import { dropMidnightTimes } from './dropMidnightTimes';
import { readDateCells } from './readDateCells';
import { readNames } from './readNames';
import { readSchedule } from './readSchedule';

function findIgnoreReason(dateCell, title) {
  // A cell with no digit, such as "TBC", does not attempt a date.
  if (!dateCell.date) return /\d/.test(dateCell.text) ? 'invalidDate' : 'noDate';
  return title ? null : 'noTitle';
}

function parseRecord(record, dateCell, context) {
  const { status, subject, date, startTime, building, location, externalRef, source } = record;
  const { title, subjectName, code } = readNames(record, context);
  if (record.otherDate) return createIgnoredResult('otherDate', title, record.otherDate);

  const notice = findNotice([status, record.title, subject, date, startTime, location]);
  const reasonCode = findIgnoreReason(dateCell, title);
  if (notice === 'cancelled' || (notice && reasonCode === 'noDate')) {
    return createCancelledResult({
      title,
      subjectName,
      code,
      externalRef,
      notice,
      source,
      date: dateCell.date,
      dateText: dateCell.text,
    });
  }
  if (reasonCode) return createIgnoredResult(reasonCode, title, dateCell.text);

  return createExamResult({
    title,
    subjectName,
    code,
    location: `${building} ${location}`.trim(),
    externalRef,
    notice,
    source,
    isYearAssumed: dateCell.isYearAssumed,
    isDateInherited: record.isDateInherited,
    schedule: readSchedule(record, dateCell, context),
  });
}

/** A generator that returns a row result for each of `records`. */
export function* parseRecords(records, { now, dateOrder, periodStartTimes }) {
  const { dateCells, readDate } = readDateCells(records, { now, dateOrder });
  const context = {
    readDate,
    periodStartTimes,
    timeConverter: createTimeConverter(),
    inferSubjectName: memoize(inferSubjectName),
    parseDateCell: memoize(parseDateCell),
    parseTimeCell: memoize(parseTimeCell),
  };
  return yield* mapInSteps(dropMidnightTimes(dateCells, records, context), (dateCell, index) =>
    parseRecord(records[index], dateCell, context),
  );
}

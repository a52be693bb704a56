import { countDaysBetween } from '../../../utils/dates';
import { getStartMinute } from '../values/clockTimes';
import { findDayPeriod } from '../values/parseTimeRange';

// A session cell may also hold a number or a year, such as "2" or "2027".
const SESSION_TIME_PATTERN = /\d(?:[:.h]\d\d| ?[ap]\.?m)/i;

function createStart(record, date, timeRange) {
  const isAfternoon = findDayPeriod(record.session) === 'pm';
  return {
    date,
    minuteOfDay: getStartMinute(timeRange.start, timeRange.end, isAfternoon),
    zoneName: timeRange.zoneName ?? (record.timeZone || null),
    rangeEnd: timeRange.end,
  };
}

function readColumnStart(record, date, { parseTimeCell, readDate }) {
  const timeCell =
    parseTimeCell(record.startTime) ??
    (SESSION_TIME_PATTERN.test(record.session) ? parseTimeCell(record.session) : null);
  if (!timeCell) return null;

  const { timeRange, dateParts } = timeCell;
  if (!dateParts || !timeRange.zoneName) return createStart(record, date, timeRange);
  // In its own zone, an instant may be one day away from the date column, but no more.
  const instantDate = readDate(dateParts);
  const isConsistent = instantDate && Math.abs(countDaysBetween(date, instantDate)) <= 1;
  return isConsistent ? createStart(record, instantDate, timeRange) : null;
}

/**
 * Returns the date-time at which `record` starts, or null when it has no time. Its `rangeEnd` is
 * the clock time that ends a range such as "9-11am", or null.
 */
export function readStart(record, { date, timeRange }, context) {
  if (timeRange?.zoneName) return createStart(record, date, timeRange);
  const columnStart = readColumnStart(record, date, context);
  return columnStart ?? (timeRange && createStart(record, date, timeRange));
}

import { countDaysBetween } from '../../../utils/dates';
import { findDayPeriod, hasExplicitTime } from '../values/classifyTimeText';
import { getStartMinute } from '../values/clockTimes';

function createStart(record, date, timeRange) {
  const { start, end, zoneName } = timeRange;
  const isAfternoon = timeRange.isAfternoon || findDayPeriod(record.session) === 'pm';
  return {
    date,
    minuteOfDay: getStartMinute({ start, end, isAfternoon }),
    zoneName: zoneName ?? (record.timeZone || null),
    rangeEnd: end,
  };
}

function readColumnStart(record, date, { parseTimeCell, readDate }) {
  const timeCell =
    parseTimeCell(record.startTime) ??
    (hasExplicitTime(record.session) ? parseTimeCell(record.session) : null);
  if (!timeCell) return null;

  const { timeRange, dateParts } = timeCell;
  if (!dateParts) return createStart(record, date, timeRange);
  // A date in the time cell has to match the date column, or be one day away in another zone.
  const cellDate = readDate(dateParts);
  const maxDayCount = timeRange.zoneName ? 1 : 0;
  const isConsistent = cellDate && Math.abs(countDaysBetween(date, cellDate)) <= maxDayCount;
  return isConsistent ? createStart(record, cellDate, timeRange) : null;
}

/**
 * Returns the date-time at which `record` starts, or null when it has no time. Its `rangeEnd` is
 * the clock time that ends a range such as "9-11am", or null.
 */
export function readStart(record, { date, timeRange }, context) {
  const columnStart = readColumnStart(record, date, context);
  const cellStart = timeRange && createStart(record, date, timeRange);
  if (!columnStart || !cellStart) return columnStart ?? cellStart;
  if (columnStart.minuteOfDay === cellStart.minuteOfDay) return columnStart;
  if (columnStart.zoneName && cellStart.zoneName) return cellStart;
  // The time column is local and the date cell is not, so its day has to be converted.
  return { ...columnStart, date: context.timeConverter.toLocalTime(cellStart).date };
}

import { memoize } from '../../../../utils/memoize';
import { DEFAULT_PERIOD_START_TIMES } from '../../periods';
import { findDayPeriod } from '../../values/classifyTimeText';
import { findSchedule } from '../../values/findSchedule';
import { parseStartMinute } from '../../values/parseTimeRange';
import { matchCentredDates } from './centredDates';
import { matchLeadingDates } from './leadingDates';

/** Returns the minute of the day at which `row` starts, or undefined. */
export function findStartMinute(row) {
  const { timeText } = findSchedule(row.cells.join(' '));
  const periodStartTime = DEFAULT_PERIOD_START_TIMES[findDayPeriod(timeText)] ?? '';
  return parseStartMinute(timeText) ?? parseStartMinute(periodStartTime);
}

/** Returns true when each day of `tables` is sorted by time with leading dates, but not centred. */
export function isSortedOnlyIfLeading(tables) {
  const getStartMinute = memoize(findStartMinute);
  const isSorted = (rows) =>
    !rows.slice(1).some((row, index) => getStartMinute(row) < getStartMinute(rows[index]));
  return (
    tables.every((table) => matchLeadingDates(table).every(isSorted)) &&
    !tables.every((table) => matchCentredDates(table, isSorted))
  );
}

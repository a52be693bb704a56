import { addMonthsToDate, countDaysBetween, toDateString } from '../../../utils/dates';
import { memoize } from '../../../utils/memoize';
import { parseDateCell } from '../values/parseDateCell';
import { findWeekday } from '../values/parseWrittenDate';
import { resolveDate } from '../values/resolveDate';
import { resolveDateOrder } from './resolveDateOrder';

const MONTHS_PER_YEAR = 12;
// A date this far from the file's others has its year from a mistyped weekday.
const MAX_SEASON_DAY_COUNT = 270;

function parseCell(dateText, dayText, seasonStart) {
  const dateParts = parseDateCell(dateText);
  if (!dateParts) return { text: dateText, dateParts };
  const weekday = dateParts.weekday === null && dayText ? findWeekday(dayText) : null;
  return weekday
    ? { text: `${dayText} ${dateText}`, dateParts: { ...dateParts, weekday, seasonStart } }
    : { text: dateText, dateParts: { ...dateParts, seasonStart } };
}

function isInSeason(date, { seasonStart }) {
  return (
    Boolean(seasonStart) &&
    date >= seasonStart &&
    date < addMonthsToDate(seasonStart, MONTHS_PER_YEAR)
  );
}

function toDateCell({ text, dateParts }, date, medianDate) {
  const isYearAssumed = Boolean(date) && dateParts.year === null && !isInSeason(date, dateParts);
  const isOutlier =
    isYearAssumed &&
    dateParts.weekday !== null &&
    Math.abs(countDaysBetween(medianDate, date)) > MAX_SEASON_DAY_COUNT;
  return {
    text,
    date: isOutlier ? null : date,
    timeRange: dateParts?.timeRange ?? null,
    isYearAssumed,
  };
}

/**
 * Returns `{ dateCells, readDate }`. `dateCells` has `{ text, date, timeRange, isYearAssumed }` for
 * each record; `date` is null when absent or invalid. `readDate(dateParts)` uses the file's order.
 */
export function readDateCells(records, { now, dateOrder }) {
  const today = toDateString(now);
  // Many rows share a date, and resolving one without a year is slow.
  const getCell = memoize((key) => parseCell(...key.split('\n')));
  const cells = records.map(({ date, day, seasonStart }) =>
    getCell(`${date}\n${day}\n${seasonStart ?? ''}`),
  );
  const distinctCells = [...new Set(cells)];

  const fileDateOrder = resolveDateOrder(distinctCells, { today, dateOrder });
  const readDate = memoize(
    (dateParts) => dateParts && resolveDate(dateParts, fileDateOrder, today),
  );
  const dates = distinctCells.map((cell) => readDate(cell.dateParts)).filter(Boolean);
  const medianDate = dates.sort()[Math.floor(dates.length / 2)];
  const getDateCell = memoize((cell) => toDateCell(cell, readDate(cell.dateParts), medianDate));
  return { dateCells: cells.map(getDateCell), readDate };
}

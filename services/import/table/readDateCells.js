import { toDateString } from '../../../utils/dates';
import { memoize } from '../../../utils/memoize';
import { parseDateCell } from '../values/parseDateCell';
import { findWeekday } from '../values/parseWrittenDate';
import { resolveDate } from '../values/resolveDate';
import { resolveDateOrder } from './resolveDateOrder';

function parseCell(dateText, dayText) {
  const dateParts = parseDateCell(dateText);
  const weekday = dateParts?.weekday === null && dayText ? findWeekday(dayText) : null;
  return weekday
    ? { text: `${dayText} ${dateText}`, dateParts: { ...dateParts, weekday } }
    : { text: dateText, dateParts };
}

/**
 * Returns `{ dateCells, readDate }`. `dateCells` has `{ text, date, timeRange, isYearAssumed }` for
 * each record; `date` is null when absent or invalid. `readDate(dateParts)` uses the file's order.
 */
export function readDateCells(records, { now, dateOrder }) {
  const today = toDateString(now);
  // Many rows share a date, and resolving one without a year is slow.
  const getCell = memoize((key) => parseCell(...key.split('\n')));
  const cells = records.map((record) => getCell(`${record.date}\n${record.day}`));

  const fileDateOrder = resolveDateOrder([...new Set(cells)], { today, dateOrder });
  const readDate = memoize(
    (dateParts) => dateParts && resolveDate(dateParts, fileDateOrder, today),
  );
  const dateCells = cells.map(({ text, dateParts }) => ({
    text,
    date: readDate(dateParts),
    timeRange: dateParts?.timeRange ?? null,
    isYearAssumed: dateParts?.year === null,
  }));
  return { dateCells, readDate };
}

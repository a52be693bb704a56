import { ImportError } from '../ImportError';
import { resolveDate } from '../values/resolveDate';

function readBothOrders({ text, dateParts }, today) {
  return {
    text,
    dayFirstDate: resolveDate(dateParts, 'dayFirst', today),
    monthFirstDate: resolveDate(dateParts, 'monthFirst', today),
  };
}

/** Returns the order that some date requires, or null when none does. */
function findRequiredOrder(readings) {
  const dayFirst = readings.find((reading) => reading.dayFirstDate && !reading.monthFirstDate);
  const monthFirst = readings.find((reading) => reading.monthFirstDate && !reading.dayFirstDate);
  if (dayFirst && monthFirst) {
    throw new ImportError('unreadable', 'mixedDateOrder', {
      dayFirstText: dayFirst.text,
      monthFirstText: monthFirst.text,
    });
  }
  if (dayFirst) return 'dayFirst';
  return monthFirst ? 'monthFirst' : null;
}

function omitWeekday({ text, dateParts }) {
  return { text, dateParts: { ...dateParts, weekday: null } };
}

/**
 * Returns the order of the numeric dates among `dateCells`, each `{ text, dateParts }`. A number
 * above 12 settles it, then a weekday, then `dateOrder`. Otherwise throws if the order matters.
 */
export function resolveDateOrder(dateCells, { today, dateOrder }) {
  const numericCells = dateCells.filter((cell) => cell.dateParts?.isOrderUnknown);
  const orderFromNumbers = findRequiredOrder(
    numericCells.map((cell) => readBothOrders(omitWeekday(cell), today)),
  );
  if (orderFromNumbers) return orderFromNumbers;

  const readings = numericCells.map((cell) => readBothOrders(cell, today));
  const settledOrder = findRequiredOrder(readings) ?? dateOrder;
  if (settledOrder) return settledOrder;

  const ambiguousReading = readings.find(
    (reading) => reading.dayFirstDate !== reading.monthFirstDate,
  );
  if (ambiguousReading) throw new ImportError('ambiguousDateOrder', null, ambiguousReading);
  return 'dayFirst';
}

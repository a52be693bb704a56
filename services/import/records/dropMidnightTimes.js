import { getStartMinute } from '../values/clockTimes';
import { spansWholeDay } from '../values/dateTimes';
import { measureToEndCell } from './readDuration';

/** Returns `cell` as a plain date when its time is midnight, as written or locally, else null. */
function toPlainDateCell(cell, record, context) {
  const { date, timeRange, text } = cell;
  const minuteOfDay = getStartMinute(timeRange);
  const start = { date, minuteOfDay, zoneName: timeRange.zoneName };
  const localStart = context.timeConverter.toLocalTime(start);
  if (minuteOfDay !== 0 && localStart.minuteOfDay !== 0) return null;

  const elapsedMinutes = measureToEndCell(record, start, context);
  if (elapsedMinutes !== null && !spansWholeDay(elapsedMinutes)) return null;

  if (minuteOfDay !== 0) return { ...cell, date: localStart.date, timeRange: null };
  // If this is a real instant after all, its local time is lost, so the learner sees the text.
  return { ...cell, timeRange: null, unreadTimeText: localStart.minuteOfDay === 0 ? null : text };
}

/**
 * Programs write a plain date as midnight, and converting that from UTC could change the day.
 * Midnight in one zone is also a real start time in another, so a time with a zone is dropped
 * only from an all-day record, or when no cell of `dateCells` has another time.
 */
export function dropMidnightTimes(dateCells, records, context) {
  const plainCells = dateCells.map((cell, index) =>
    cell.date && cell.timeRange ? toPlainDateCell(cell, records[index], context) : cell,
  );
  if (!plainCells.includes(null)) return plainCells;

  return dateCells.map((cell, index) =>
    cell.timeRange?.zoneName && !records[index].isAllDay ? cell : (plainCells[index] ?? cell),
  );
}

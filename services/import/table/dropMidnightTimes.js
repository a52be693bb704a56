import { getStartMinute } from '../values/clockTimes';

/** Returns the date on which the cell's time is midnight, as written or locally, or null. */
function findMidnightDate({ date, timeRange }, timeConverter) {
  const minuteOfDay = getStartMinute(timeRange.start, timeRange.end, false);
  if (minuteOfDay === 0) return date;
  const localTime = timeConverter.toLocalTime({ date, minuteOfDay, zoneName: timeRange.zoneName });
  return localTime.minuteOfDay === 0 ? localTime.date : null;
}

/**
 * Programs write a plain date as midnight, and converting that from UTC could change the day.
 * Midnight UTC is also a real start time in some zones, so it is dropped only when no cell of
 * `dateCells` has another time.
 */
export function dropMidnightTimes(dateCells, timeConverter) {
  const hasTime = (cell) => cell.date !== null && cell.timeRange !== null;
  const isAlwaysMidnight = dateCells
    .filter(hasTime)
    .every((cell) => findMidnightDate(cell, timeConverter));

  return dateCells.map((cell) => {
    if (!hasTime(cell) || (cell.timeRange.zoneName && !isAlwaysMidnight)) return cell;
    const midnightDate = findMidnightDate(cell, timeConverter);
    return midnightDate ? { ...cell, date: midnightDate, timeRange: null } : cell;
  });
}

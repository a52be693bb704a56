import { listRecordDates } from '../sessions/agenda';

/** Returns the range from the first session or exam to the last, or `today` when there is none. */
export function getPlanRange({ sessions, exams }, today) {
  const dates = listRecordDates([...sessions, ...exams]);
  return { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today };
}

/** Returns `range` with a new `startDate`. Its end moves too if it would precede the start. */
export function moveRangeStart(range, startDate) {
  return { startDate, endDate: range.endDate < startDate ? startDate : range.endDate };
}

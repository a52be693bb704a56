import { isInSeason } from '../seasons/seasons';
import { listRecordDates } from '../sessions/agenda';

/** Returns the range from the season's first session or exam to its last, or `today` with none. */
export function getPlanRange({ sessions, exams, seasonStart }, today) {
  const dates = listRecordDates([...sessions, ...exams]).filter((date) =>
    isInSeason(date, seasonStart),
  );
  return { startDate: dates[0] ?? today, endDate: dates.at(-1) ?? today };
}

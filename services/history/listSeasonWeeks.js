import { groupBy } from '../../utils/collections';
import { getWeekRange } from '../../utils/dateRanges';
import { DAYS_PER_WEEK, addDaysToDate } from '../../utils/dates';
import { memoize } from '../../utils/memoize';
import { MINUTES_PER_DAY, MS_PER_MINUTE } from '../../utils/times';
import { sumProgress, sumProgressBySubject } from '../progress/subjectProgress';

const MS_PER_WEEK = DAYS_PER_WEEK * MINUTES_PER_DAY * MS_PER_MINUTE;

/**
 * Returns `{ startDate, endDate, plannedMinutes, studiedMinutes, subjectRows }` for each week from
 * the first of `countedSessions` and `entries` to the last. `subjectRows` are the week's results
 * of `sumProgressBySubject` that have any time.
 */
export function listSeasonWeeks({ subjects, countedSessions, entries }, firstWeekday) {
  const records = countedSessions.concat(entries);
  if (records.length === 0) return [];

  const firstRecord = records.reduce((first, record) =>
    record.date < first.date ? record : first,
  );
  const firstWeek = getWeekRange(firstRecord.date, firstWeekday);
  // A date string parses as UTC, in which every week has the same length.
  const getWeekIndex = memoize((date) =>
    Math.floor((Date.parse(date) - Date.parse(firstWeek.startDate)) / MS_PER_WEEK),
  );
  const sessionsByWeek = groupBy(countedSessions, ({ date }) => getWeekIndex(date));
  const entriesByWeek = groupBy(entries, ({ date }) => getWeekIndex(date));
  const weekCount = Math.max(...sessionsByWeek.keys(), ...entriesByWeek.keys()) + 1;

  return Array.from({ length: weekCount }, (_, weekIndex) => {
    const subjectRows = sumProgressBySubject({
      subjects,
      countedSessions: sessionsByWeek.get(weekIndex) ?? [],
      entries: entriesByWeek.get(weekIndex) ?? [],
    }).filter((row) => row.plannedMinutes > 0 || row.studiedMinutes > 0);

    return {
      startDate: addDaysToDate(firstWeek.startDate, weekIndex * DAYS_PER_WEEK),
      endDate: addDaysToDate(firstWeek.endDate, weekIndex * DAYS_PER_WEEK),
      ...sumProgress(subjectRows),
      subjectRows,
    };
  });
}

/** Returns the index of the week that contains `date`, or of the nearest of `weeks`. */
export function findWeekIndex(weeks, date) {
  const index = weeks.findIndex(({ endDate }) => endDate >= date);
  return index === -1 ? weeks.length - 1 : index;
}

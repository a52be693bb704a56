import { groupBy } from '../../../utils/collections';
import { WEEKDAYS, countDaysBetween, getMonthStart, listDates } from '../../../utils/dates';
import { getMonthRange, getWeekRange, intersectRanges } from '../dateRanges';

const MAX_SHORT_RANGE_DAY_COUNT = 14;

/** Returns the whole weeks that cover `gridRange`, each an array of seven days. */
function listWeeks(gridRange, days, firstWeekday) {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const gridDays = listDates(
    getWeekRange(gridRange.startDate, firstWeekday).startDate,
    getWeekRange(gridRange.endDate, firstWeekday).endDate,
  ).map((date) => daysByDate.get(date) ?? { date, exams: [], sessions: [] });

  return Array.from({ length: gridDays.length / WEEKDAYS.length }, (_, weekIndex) =>
    gridDays.slice(weekIndex * WEEKDAYS.length, (weekIndex + 1) * WEEKDAYS.length),
  );
}

/**
 * Splits a selection into pages, each a selection with `weeks` and `isMonth`. A short range takes
 * one page even when it spans two months. A longer one takes a page for each month with records.
 */
export function listCalendarPages({ range, days }, firstWeekday) {
  if (countDaysBetween(range.startDate, range.endDate) < MAX_SHORT_RANGE_DAY_COUNT) {
    return [{ range, days, weeks: listWeeks(range, days, firstWeekday), isMonth: false }];
  }

  const daysByMonth = groupBy(days, (day) => getMonthStart(day.date));
  return [...daysByMonth].map(([monthStart, monthDays]) => {
    const monthRange = getMonthRange(monthStart);
    return {
      range: intersectRanges(range, monthRange),
      days: monthDays,
      weeks: listWeeks(monthRange, monthDays, firstWeekday),
      isMonth: true,
    };
  });
}

import { groupBy } from '../../../utils/collections';
import { getMonthRange, getWeekRange, intersectDateRanges } from '../../../utils/dateRanges';
import {
  DAYS_PER_WEEK,
  countDaysBetween,
  getMonthStart,
  getWeekday,
  listDates,
} from '../../../utils/dates';
import { createDay } from '../planSelection';

const MAX_SHORT_RANGE_DAY_COUNT = 14;

/** Returns the whole weeks that cover `gridRange`, each an array of seven days. */
function listWeeks(gridRange, days, firstWeekday) {
  const daysByDate = new Map(days.map((day) => [day.date, day]));
  const gridDays = listDates(
    getWeekRange(gridRange.startDate, firstWeekday).startDate,
    getWeekRange(gridRange.endDate, firstWeekday).endDate,
  ).map((date) => daysByDate.get(date) ?? createDay(date));

  return Array.from({ length: gridDays.length / DAYS_PER_WEEK }, (_, weekIndex) =>
    gridDays.slice(weekIndex * DAYS_PER_WEEK, (weekIndex + 1) * DAYS_PER_WEEK),
  );
}

/** The columns start on the range's own first day when that saves a row. */
function createShortRangePage({ range, days }, localeFirstWeekday) {
  const [localePage, shiftedPage] = [localeFirstWeekday, getWeekday(range.startDate)].map(
    (firstWeekday) => ({
      range,
      days,
      weeks: listWeeks(range, days, firstWeekday),
      firstWeekday,
      isMonth: false,
    }),
  );
  return shiftedPage.weeks.length < localePage.weeks.length ? shiftedPage : localePage;
}

/**
 * Splits a selection into pages, each a selection with `weeks`, `firstWeekday` and `isMonth`. A
 * short range takes one page even when it spans two months. A longer one takes a page for each
 * month that has a session or an exam.
 */
export function listCalendarPages({ range, days }, firstWeekday) {
  if (countDaysBetween(range.startDate, range.endDate) < MAX_SHORT_RANGE_DAY_COUNT) {
    return [createShortRangePage({ range, days }, firstWeekday)];
  }

  const daysByMonth = groupBy(days, (day) => getMonthStart(day.date));
  return [...daysByMonth].map(([monthStart, monthDays]) => {
    const monthRange = getMonthRange(monthStart);
    return {
      range: intersectDateRanges(range, monthRange),
      days: monthDays,
      weeks: listWeeks(monthRange, monthDays, firstWeekday),
      firstWeekday,
      isMonth: true,
    };
  });
}

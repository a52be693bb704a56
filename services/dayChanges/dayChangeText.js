import { countDays } from '../../utils/dateRanges';
import { describeTimes } from '../availability/availabilityText';

/** "Change today" or "Change Thu 22 Apr" */
export function getDayMenuTitle(date, today, { t, formatter }) {
  if (date === today) return t('dayMenu.titleToday');
  return t('dayMenu.title', { date: formatter.formatDate(date) });
}

/** Returns the `count` and `times` values of a message about `movedSessions`. */
export function getMoveValues(movedSessions, { formatList, formatTime }) {
  return {
    count: movedSessions.length,
    times: formatList(movedSessions.map((session) => formatTime(session.startTime))),
  };
}

/** "Busy on Thu 22 Apr, 09:00–17:00." or "Busy on 3 days, 09:00–17:00." */
export function describeBusyDates({ dates, times }, { t, formatter }) {
  return t('dayMenu.busy.added', {
    count: dates.length,
    date: formatter.formatDate(dates[0]),
    timeRange: describeTimes(times, formatter),
  });
}

/** "Thu 22 Apr is now a day off." or "4 days off, 19 Apr – 22 Apr." */
export function describeDaysOff(dateRange, { t, formatter }) {
  return t('dayMenu.dayOff.added', {
    count: countDays(dateRange),
    dates: formatter.formatDateRange(dateRange.startDate, dateRange.endDate),
  });
}

/** Returns the sentence on the planned time that a replan lost or gained, `changeMinutes`. */
export function describeStudyTimeChange(changeMinutes, { t, formatter }) {
  if (changeMinutes === 0) return t('dayMenu.studyTime.unchanged');
  const duration = formatter.formatDuration(Math.abs(changeMinutes));
  return t(changeMinutes < 0 ? 'dayMenu.studyTime.lost' : 'dayMenu.studyTime.gained', { duration });
}

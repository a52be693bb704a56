import { getRangeMinutes } from '../../utils/timeRanges';
import { toTimeString } from '../../utils/times';
import { getWeeklyMinutes } from './getWeeklyMinutes';
import { isWeekEmpty, toSlots } from './week';

/** "19 h a week" or "No study times" */
export function describeWeeklyTotal(week, { t, formatter }) {
  if (isWeekEmpty(week)) return t('availability.emptyWeek');
  const duration = formatter.formatDuration(getWeeklyMinutes(toSlots(week)));
  return t('availability.weeklyTotal', { duration });
}

/** "16:00–19:00" */
export function describeRange(range, formatter) {
  return formatter.formatTimeRange(toTimeString(range.startMinute), getRangeMinutes(range));
}

/** "Saturday and Sunday, 10:00–13:00" */
export function describeSelection({ weekdays, range }, formatter) {
  const dayNames = weekdays.map((weekday) => formatter.formatWeekday(weekday));
  return `${formatter.formatList(dayNames)}, ${describeRange(range, formatter)}`;
}

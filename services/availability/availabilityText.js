import { getDurationMinutes, getRangeMinutes } from '../../utils/timeRanges';
import { toTimeString } from '../../utils/times';
import { isNestedRange } from './dateRanges';
import { getWeeklyMinutes } from './getWeeklyMinutes';
import { isWeekEmpty, toSlots } from './week';

/** "19 h a week" or "No free time" */
export function describeWeeklyTotal(week, { t, formatter }) {
  if (isWeekEmpty(week)) return t('availability.emptyWeek');
  const duration = formatter.formatDuration(getWeeklyMinutes(toSlots(week)));
  return t('availability.weeklyTotal', { duration });
}

/** "16:00–19:00" */
export function describeRange(range, formatter) {
  return formatter.formatTimeRange(toTimeString(range.startMinute), getRangeMinutes(range));
}

/** "22:00–06:00" */
export function describeTimes(times, formatter) {
  return formatter.formatTimeRange(times.startTime, getDurationMinutes(times));
}

/** "Saturday and Sunday, 10:00–13:00" */
export function describeSelection({ weekdays, range }, formatter) {
  const dayNames = weekdays.map((weekday) => formatter.formatWeekday(weekday));
  return `${formatter.formatList(dayNames)}, ${describeRange(range, formatter)}`;
}

/** Returns the name of an override, or its dates when it has none. */
export function getOverrideName({ name, startDate, endDate }, formatter) {
  return name || formatter.formatDateRange(startDate, endDate);
}

/** Says which hours apply where `override` nests with others of `overrides`, or returns null. */
export function describeNesting(override, overrides, { t, formatter }) {
  const others = overrides.filter(({ id }) => id !== override.id);
  const innerOverrides = others.filter((other) => isNestedRange(other, override));
  const outerOverrides = others.filter((other) => isNestedRange(override, other));
  const getName = (other) => getOverrideName(other, formatter);
  const listNames = (nestedOverrides) => formatter.formatList(nestedOverrides.map(getName));

  if (innerOverrides.length > 0) {
    return t('availability.overrides.containsOthers', { names: listNames(innerOverrides) });
  }
  if (outerOverrides.length === 0) return null;
  return t('availability.overrides.replacesOthers', { names: listNames(outerOverrides) });
}

/** Says how to resolve the overlap of `override` with `other`, where neither nests in the other. */
export function describeConflict(override, other, { t, formatter }) {
  const { name, startDate, endDate } = other;
  const dates = formatter.formatDateRange(startDate, endDate);
  const period = name ? t('availability.overrides.nameAndDates', { name, dates }) : dates;

  if (override.startDate === startDate) return t('availability.errors.sameDates', { period });
  return override.startDate < startDate
    ? t('availability.errors.overlapsStart', { period, date: formatter.formatDate(startDate) })
    : t('availability.errors.overlapsEnd', { period, date: formatter.formatDate(endDate) });
}

import { addDaysToDate, getWeekday, splitDateString } from '../../utils/dates';
import { memoize } from '../../utils/memoize';
import { MINUTES_PER_HOUR, splitMinutes, toEndTimeString, toMinuteOfDay } from '../../utils/times';

const HOURS_PER_PERIOD = 12;
const HOURS_PER_DAY = 24;
const QUARTER_FRACTIONS = ['', '¼', '½', '¾'];
const MINUTES_PER_QUARTER = MINUTES_PER_HOUR / QUARTER_FRACTIONS.length;

function createDateFormatter(t, locale, today) {
  const weekdayNames = t('format.weekdays', { returnObjects: true });
  const monthNames = t('format.months', { returnObjects: true });
  const currentYear = splitDateString(today).year;
  const relativeNames = {
    [addDaysToDate(today, -1)]: t('format.yesterday'),
    [today]: t('format.today'),
    [addDaysToDate(today, 1)]: t('format.tomorrow'),
  };

  const formatWeekday = (weekday, width = 'long') => weekdayNames[width][weekday - 1];
  const formatMonthName = (date, width = 'long') =>
    monthNames[width][splitDateString(date).month - 1];

  // A language without `_monthFirst` patterns keeps its own order in every region.
  const context = locale.isMonthFirst ? 'monthFirst' : undefined;

  function applyPattern(patternName, date, { width = 'short', isYearForced = false } = {}) {
    const { year, day } = splitDateString(date);
    const yearKey = isYearForced || year !== currentYear ? 'withYear' : 'withoutYear';
    const weekday = formatWeekday(getWeekday(date), width);
    const month = formatMonthName(date, width);
    return t(`format.dates.${patternName}.${yearKey}`, { context, weekday, day, month, year });
  }

  const formatDate = memoize((date) => applyPattern('short', date));
  const formatDayAndMonth = memoize((date) => applyPattern('dayAndMonth', date));

  return {
    /** "Tuesday", "Tue" or "T" for `width` 'long', 'short' or 'narrow'. */
    formatWeekday,
    /** "April" or "Apr" for `width` 'long' or 'short'. */
    formatMonthName,
    /** "Thu 22 Apr" */
    formatDate,
    /** "22 Apr" */
    formatDayAndMonth,
    /** "Thu 22 Apr 2027" */
    formatDateWithYear: (date) => applyPattern('short', date, { isYearForced: true }),
    /** "Thursday 22 April" */
    formatLongDate: memoize((date) => applyPattern('long', date, { width: 'long' })),
    /** "Yesterday", "Today", "Tomorrow" or "Thu 22 Apr" */
    formatRelativeDate: (date) => relativeNames[date] ?? formatDate(date),
    /** "April 2027" */
    formatMonthAndYear: (date) =>
      t('format.monthAndYear', { month: formatMonthName(date), year: splitDateString(date).year }),
    /** "12 Apr – 18 Apr", or "Mon 12 Apr" for a single day. */
    formatDateRange: (startDate, endDate) =>
      startDate === endDate
        ? formatDate(startDate)
        : `${formatDayAndMonth(startDate)} – ${formatDayAndMonth(endDate)}`,
  };
}

function createTimeFormatter(t, locale) {
  const periodNames = t('format.dayPeriods', { returnObjects: true });

  function formatTime(time) {
    if (locale.uses24HourClock) return time;
    const { hours } = splitMinutes(toMinuteOfDay(time));
    const periodName = hours % HOURS_PER_DAY < HOURS_PER_PERIOD ? periodNames.am : periodNames.pm;
    return `${hours % HOURS_PER_PERIOD || HOURS_PER_PERIOD}:${time.slice(3)} ${periodName}`;
  }

  function formatHour(minuteOfDay) {
    const timeText = formatTime(toEndTimeString(minuteOfDay));
    return locale.uses24HourClock ? timeText : timeText.replace(':00', '');
  }

  function formatTimeRange(startTime, minutes) {
    const start = formatTime(startTime);
    const end = formatTime(toEndTimeString(toMinuteOfDay(startTime) + minutes));
    const [startDigits, startPeriod] = start.split(' ');
    const [, endPeriod] = end.split(' ');
    const isWithinPeriod =
      startPeriod === endPeriod && minutes < HOURS_PER_PERIOD * MINUTES_PER_HOUR;
    return `${isWithinPeriod ? startDigits : start}–${end}`;
  }

  function formatDuration(totalMinutes) {
    const { hours, minutes } = splitMinutes(totalMinutes);
    if (hours === 0) return t('format.minutes', { minutes });
    if (minutes === 0) return t('format.hours', { hours });
    return t('format.hoursAndMinutes', { hours, minutes });
  }

  function formatRoundedDuration(totalMinutes) {
    if (totalMinutes < MINUTES_PER_HOUR) return formatDuration(totalMinutes);
    const roundedMinutes = Math.round(totalMinutes / MINUTES_PER_QUARTER) * MINUTES_PER_QUARTER;
    const { hours, minutes } = splitMinutes(roundedMinutes);
    const fraction = QUARTER_FRACTIONS[minutes / MINUTES_PER_QUARTER];
    return t('format.hours', { hours: `${hours}${fraction}` });
  }

  return {
    /** "16:55" or "4:55 pm" */
    formatTime,
    /** "16:00" or "4 pm", for the `minuteOfDay` of a whole hour. */
    formatHour,
    /** "16:55–17:40" or "4:55–5:40 pm" */
    formatTimeRange,
    /** "45 min", "2 h" or "1 h 45 min", with no-break spaces. */
    formatDuration: memoize(formatDuration),
    /** "45 min", "2 h" or "19½ h": the short form, in quarter hours, for totals side by side. */
    formatRoundedDuration,
  };
}

/**
 * Returns the functions that turn stored dates, times and durations into the learner's text.
 * `locale` is a result of `system.getLocale`. A date outside the year of `today` shows its year.
 * Dates are capitalised to stand alone; a Spanish sentence holds one as `{{date, lowercase}}`.
 */
export function createFormatter({ t, locale, today }) {
  return {
    locale,
    ...createDateFormatter(t, locale, today),
    ...createTimeFormatter(t, locale),
    /** "Maths, Biology and French" */
    formatList: (items) =>
      items.length < 2
        ? items.join('')
        : t('format.list', { leading: items.slice(0, -1).join(', '), last: items.at(-1) }),
    /** "Thu 22 Apr · 09:00 · Main hall"; absent parts are omitted. */
    formatDetails: (parts) => parts.filter(Boolean).join(' · '),
  };
}

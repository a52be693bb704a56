import { readDateTime, readText } from './propertyValues';

const SINGLE_OCCURRENCE_PATTERN = /\bCOUNT=1\b/i;

/** Returns true when `event` has more than one occurrence. */
export function isRepeatingEvent({ RRULE, RDATE, DTSTART }) {
  if (RRULE?.value && !SINGLE_OCCURRENCE_PATTERN.test(RRULE.value)) return true;
  return Boolean(RDATE?.value) && RDATE.value !== DTSTART?.value;
}

function isSeries(event) {
  return Boolean(event.UID && (event.RRULE || event.RDATE) && !event['RECURRENCE-ID']);
}

function isFirstOccurrence(override, series, timeConverter) {
  const originalStart = readDateTime(override['RECURRENCE-ID']);
  const seriesStart = readDateTime(series.DTSTART);
  if (!originalStart || !seriesStart) return false;
  if (originalStart.minuteOfDay === null || seriesStart.minuteOfDay === null) {
    return originalStart.date === seriesStart.date;
  }
  return timeConverter.countMinutesBetween(seriesStart, originalStart) === 0;
}

/**
 * Leaves one event for each series. An override (RECURRENCE-ID) of the first occurrence replaces
 * its series. A later override stays only with a title of its own, as when a lesson becomes a test.
 */
export function applyOverrides(events, timeConverter) {
  const seriesByUid = new Map(events.filter(isSeries).map((event) => [event.UID.value, event]));
  const replacedSeries = new Set();

  const remainingEvents = events.flatMap((event) => {
    const series = event['RECURRENCE-ID'] && seriesByUid.get(event.UID?.value);
    if (!series) return [event];

    const override = { SUMMARY: series.SUMMARY, ...event };
    const hasOwnTitle = readText(override.SUMMARY) !== readText(series.SUMMARY);
    if (!isFirstOccurrence(override, series, timeConverter)) return hasOwnTitle ? [override] : [];

    replacedSeries.add(series);
    return [hasOwnTitle ? override : { ...override, RRULE: series.RRULE, RDATE: series.RDATE }];
  });
  return remainingEvents.filter((event) => !replacedSeries.has(event));
}

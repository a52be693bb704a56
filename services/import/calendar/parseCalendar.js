import { toTimeString } from '../../../utils/times';
import { createExamResult, createIgnoredResult } from '../rowResults';
import { isCancellationText } from '../titles/isCancellationText';
import { createTimeConverter } from '../values/createTimeConverter';
import { spansWholeDay } from '../values/dateTimes';
import { parseIsoDuration, toExamDuration } from '../values/parseDuration';
import { hasValue, readDateTime, readText } from './propertyValues';
import { readEvents } from './readEvents';
import { readSubjectName } from './readSubjectName';
import { applyOverrides, isRepeatingEvent } from './recurrence';

function isCancelled(event, title) {
  return (
    hasValue(event.METHOD, 'CANCEL') ||
    isCancellationText(event.STATUS?.value ?? '') ||
    isCancellationText(title ?? '')
  );
}

function readElapsedMinutes(event, start, timeConverter) {
  const end = readDateTime(event.DTEND);
  if (end && end.minuteOfDay !== null) return timeConverter.countMinutesBetween(start, end);
  return event.DURATION ? parseIsoDuration(event.DURATION.value) : null;
}

function readSchedule(event, start, timeConverter) {
  if (start.minuteOfDay === null) return { date: start.date };

  const elapsedMinutes = readElapsedMinutes(event, start, timeConverter);
  const localStart = timeConverter.toLocalTime(start);
  // Some calendars write an all-day event with times, from midnight to midnight.
  if (spansWholeDay(elapsedMinutes)) {
    if (start.minuteOfDay === 0) return { date: start.date };
    if (localStart.minuteOfDay === 0) return { date: localStart.date };
  }
  return {
    date: localStart.date,
    startTime: toTimeString(localStart.minuteOfDay),
    durationMin: toExamDuration(elapsedMinutes),
    unresolvedTimeZone: localStart.unresolvedTimeZone,
  };
}

function parseEvent(event, timeConverter) {
  const title = readText(event.SUMMARY);
  const dateText = event.DTSTART?.value;
  const start = readDateTime(event.DTSTART);
  if (isCancelled(event, title)) return createIgnoredResult('cancelled', title, dateText);
  if (!start) return createIgnoredResult(dateText ? 'invalidDate' : 'noDate', title, dateText);
  if (!title) return createIgnoredResult('noTitle', title, dateText);

  return createExamResult({
    title,
    subjectName: readSubjectName(event, title),
    location: readText(event.LOCATION),
    externalRef: event.UID?.value,
    isRepeating: isRepeatingEvent(event),
    schedule: readSchedule(event, start, timeConverter),
  });
}

/** Returns a row result for each event of iCalendar `text`, whose lines end in "\n". */
export function parseCalendar(text) {
  const timeConverter = createTimeConverter();
  const events = applyOverrides(readEvents(text), timeConverter);
  return events.map((event) => parseEvent(event, timeConverter));
}

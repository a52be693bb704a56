import { toTimeString } from '../../../utils/times';
import { mapInSteps } from '../mapInSteps';
import { createCancelledResult, createExamResult, createIgnoredResult } from '../rowResults';
import { createSource } from '../sheets';
import { findCourseCode } from '../titles/courseCodes';
import { findNotice } from '../titles/notices';
import { createTimeConverter } from '../values/createTimeConverter';
import { spansWholeDay } from '../values/dateTimes';
import { parseIsoDuration, toExamDuration } from '../values/parseDuration';
import { createDefinedZone } from './createDefinedZone';
import { dropEarlierRevisions } from './dropEarlierRevisions';
import { hasValue, readDateTime, readText } from './propertyValues';
import { readSubjectName } from './readSubjectName';
import { applyOverrides, isRepeatingEvent } from './recurrence';

function readNotice(event, title) {
  if (hasValue(event.METHOD, 'CANCEL')) return 'cancelled';
  return findNotice([event.STATUS?.value ?? '', title ?? '']);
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
  const location = readText(event.LOCATION);
  const dateText = event.DTSTART?.value;
  const start = readDateTime(event.DTSTART);
  const notice = readNotice(event, title);
  const subjectName = title && readSubjectName(event, title);
  const code = title && findCourseCode(title);
  const externalRef = event.UID?.value;
  const source = createSource([title ?? '', dateText ?? '', location ?? '']);
  if (notice === 'cancelled') {
    return createCancelledResult({
      title,
      subjectName,
      code,
      externalRef,
      source,
      date: start && readSchedule(event, start, timeConverter).date,
      dateText,
    });
  }
  if (!start) return createIgnoredResult(dateText ? 'invalidDate' : 'noDate', title, dateText);
  if (!title) return createIgnoredResult('noTitle', title, dateText);

  return createExamResult({
    title,
    subjectName,
    code,
    location,
    externalRef,
    notice,
    source,
    isRepeating: isRepeatingEvent(event),
    schedule: readSchedule(event, start, timeConverter),
  });
}

/** A generator that returns a row result for each event that `readCalendar` has read. */
export function* parseCalendar({ events, observancesByZoneName }) {
  const timeConverter = createTimeConverter((zoneName) =>
    createDefinedZone(observancesByZoneName.get(zoneName) ?? []),
  );
  const currentEvents = applyOverrides(dropEarlierRevisions(events), timeConverter);
  return yield* mapInSteps(currentEvents, (event) => parseEvent(event, timeConverter));
}

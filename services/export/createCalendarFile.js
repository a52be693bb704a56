import ical, { ICalEventStatus, ICalEventTransparency } from 'ical-generator';

import { groupBy } from '../../utils/collections';
import { addDaysToDate } from '../../utils/dates';
import { memoize } from '../../utils/memoize';
import { getRangeMinutes } from '../../utils/timeRanges';
import { MS_PER_MINUTE, toInstant } from '../../utils/times';
import { getExamRange } from '../exams/examSchedule';
import { getSessionTitle } from '../sessions/sessionText';
import { describeExam } from './descriptions';

const PRODUCT_ID = '//Runup//Study plan//EN';
const UID_SUFFIX = '@runup';

// A skipped session is sent as cancelled, so that it replaces the event of an earlier file.
const SKIPPED_EVENT_FIELDS = {
  status: ICalEventStatus.CANCELLED,
  transparency: ICalEventTransparency.TRANSPARENT,
};

function isSkipped(session) {
  return session.status === 'skipped';
}

// Some calendar apps read a time with no zone as UTC. Each time is therefore written in UTC, with
// the offset that the phone's zone has on that date.
function getEventTimes({ date, startTime }, minutes) {
  const start = toInstant(date, startTime);
  return { start, end: new Date(start.getTime() + minutes * MS_PER_MINUTE) };
}

function createExamEvent(exam, t) {
  const range = getExamRange(exam);
  const times = range
    ? getEventTimes(exam, getRangeMinutes(range))
    : { allDay: true, start: exam.date, end: addDaysToDate(exam.date, 1) };

  return {
    // ical-generator does not escape a UID, and a restored backup can hold any id.
    id: `exam-${encodeURIComponent(exam.id)}${UID_SUFFIX}`,
    summary: t('export.event.exam', { name: describeExam(exam) }),
    location: exam.location,
    ...times,
  };
}

/** `sessions` share a date and start time. The first UID goes to one that is not skipped. */
function createSessionEvents(sessions, getSummaries) {
  return [...sessions]
    .sort((first, second) => Number(isSkipped(first)) - Number(isSkipped(second)))
    .map((session, index) => ({
      id: `session-${session.date}-${session.startTime.replace(':', '')}-${index + 1}${UID_SUFFIX}`,
      summary: getSummaries(getSessionTitle(session))[session.status],
      ...getEventTimes(session, session.minutes),
      ...(isSkipped(session) && SKIPPED_EVENT_FIELDS),
    }));
}

/**
 * Returns `selection` as an iCalendar file, `{ fileName, text }`. Session UIDs are built from
 * `date` and `startTime`, so the file of a regenerated plan updates the same events.
 */
export function createCalendarFile({ range, days }, { now, t }) {
  const getSummaries = memoize((name) => t('export.event', { name, returnObjects: true }));
  const events = days.flatMap(({ exams, sessions }) => [
    ...exams.map((exam) => createExamEvent(exam, t)),
    ...[...groupBy(sessions, (session) => session.startTime).values()].flatMap((group) =>
      createSessionEvents(group, getSummaries),
    ),
  ]);

  const calendar = ical({ prodId: PRODUCT_ID, name: t('export.page.title') });
  // A calendar app replaces an event only with one of a higher sequence number.
  const sequence = Math.floor(now.getTime() / MS_PER_MINUTE);
  for (const event of events) {
    calendar.createEvent({ stamp: now, sequence, status: ICalEventStatus.CONFIRMED, ...event });
  }

  // RFC 5545 ends every line with CRLF; ical-generator omits the last one.
  return { fileName: t('export.fileNames.calendarFile', range), text: `${calendar}\r\n` };
}

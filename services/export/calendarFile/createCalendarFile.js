import { addDaysToDate } from '../../../utils/dates';
import { memoize } from '../../../utils/memoize';
import { MS_PER_MINUTE, MS_PER_SECOND, toInstant } from '../../../utils/times';
import { getExamName } from '../../exams/examText';
import { getSessionTitle } from '../../sessions/sessionText';
import { LINE_END, formatDateValue, formatInstantValue, formatTextProperty } from './iCalendar';
import { addSentEvents, listEvents } from './planEvents';

const UID_SUFFIX = '@runup';
const CONFIRMED_STATUS = 'STATUS:CONFIRMED';
const CANCELLED_STATUS = `STATUS:CANCELLED${LINE_END}TRANSP:TRANSPARENT`;

// A calendar app replaces an event only with one of a higher sequence number, which has 31 bits.
const SEQUENCE_EPOCH_MS = Date.UTC(2020, 0, 1);

function joinLines(lines) {
  return lines.filter(Boolean).join(LINE_END);
}

// Some calendar apps read a time with no zone as UTC. Each time is therefore written in UTC, with
// the offset that the phone's zone has on that date.
function formatEventTimes({ date, startTime, minutes }) {
  if (!startTime) {
    return joinLines([
      `DTSTART;VALUE=DATE:${formatDateValue(date)}`,
      `DTEND;VALUE=DATE:${formatDateValue(addDaysToDate(date, 1))}`,
    ]);
  }
  const start = toInstant(date, startTime);
  const end = new Date(start.getTime() + minutes * MS_PER_MINUTE);
  return `DTSTART:${formatInstantValue(start)}${LINE_END}DTEND:${formatInstantValue(end)}`;
}

/** Returns the function that gives the lines of an event's text and status. */
function createContentFormatter({ t, formatter }) {
  // A plan repeats a few names and topics thousands of times.
  const getSummaries = memoize((name) => t('export.event', { name, returnObjects: true }));
  const formatSummary = memoize((text) => formatTextProperty('summary', text));
  const formatDescription = memoize((text) => formatTextProperty('description', text));
  const removedContent = joinLines([formatSummary(t('export.removedEvent')), CANCELLED_STATUS]);

  function formatExam(exam) {
    return joinLines([
      formatSummary(t('export.event.exam', { name: getExamName(exam, exam.subject) })),
      exam.location && formatTextProperty('location', exam.location),
      CONFIRMED_STATUS,
    ]);
  }

  function formatSession(session) {
    const { status, subject, topics } = session;
    const subjectText = getSummaries(subject.name)[status];
    return joinLines([
      formatSummary(getSessionTitle(subjectText, topics, { t, formatter })),
      topics.length > 1 && formatDescription(topics.map(({ title }) => title).join('\n')),
      status === 'skipped' ? CANCELLED_STATUS : CONFIRMED_STATUS,
    ]);
  }

  return function formatContent({ exam, session }) {
    if (exam) return formatExam(exam);
    return session ? formatSession(session) : removedContent;
  };
}

/**
 * Returns `selection` as an iCalendar `file`, `{ fileName, text }`, which also cancels what earlier
 * files sent and `plan`, the stored data, no longer has. Store `sentEvents` when it is sent.
 */
export function createCalendarFile(selection, plan, { now, t, formatter }) {
  const events = listEvents(selection, plan);
  const formatContent = createContentFormatter({ t, formatter });
  const revisionLines = joinLines([
    `SEQUENCE:${Math.floor((now.getTime() - SEQUENCE_EPOCH_MS) / MS_PER_SECOND)}`,
    `DTSTAMP:${formatInstantValue(now)}`,
  ]);

  const formatEvent = (event) =>
    joinLines([
      'BEGIN:VEVENT',
      formatTextProperty('uid', event.id + UID_SUFFIX),
      revisionLines,
      formatEventTimes(event),
      formatContent(event),
      'END:VEVENT',
    ]);

  const text = joinLines([
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Runup//Study plan//EN',
    formatTextProperty('name', t('export.page.title')),
    formatTextProperty('x-wr-calname', t('export.page.title')),
    ...events.map(formatEvent),
    `END:VCALENDAR${LINE_END}`,
  ]);

  return {
    file: { fileName: t('export.fileNames.calendarFile', selection.range), text },
    sentEvents: addSentEvents(plan.sentEvents, events),
  };
}

import { groupBy } from '../../../utils/collections';
import { containsDate } from '../../../utils/dateRanges';
import { isJsonEqual } from '../../../utils/isJsonEqual';
import { findById } from '../../../utils/records';
import { getRangeMinutes } from '../../../utils/timeRanges';
import { getExamRange } from '../../exams/examSchedule';
import { MAX_SENT_EVENT_COUNT } from '../../limits';
import { isInSeason } from '../../seasons/seasons';

// An "event" is `{ id, date, startTime, minutes }`, which is what `sentEvents` stores, with the
// `exam` or `session` that it shows. One with neither cancels an event of an earlier file.

function isSkipped(session) {
  return session.status === 'skipped';
}

function toSentEvent({ id, date, startTime, minutes }) {
  return { id, date, startTime, minutes };
}

function getExamEventId(exam) {
  return `exam-${encodeURIComponent(exam.id)}`;
}

function createExamEvent(exam) {
  const range = getExamRange(exam);
  const minutes = range ? getRangeMinutes(range) : null;
  return { id: getExamEventId(exam), date: exam.date, startTime: exam.startTime, minutes, exam };
}

/**
 * `sessions` share a date and start time, from which their ids are built so that a regenerated plan
 * updates the same events. The first id goes to a session that is not skipped.
 */
function createSessionEvents(sessions) {
  return sessions
    .sort((first, second) => Number(isSkipped(first)) - Number(isSkipped(second)))
    .map((session, index) => {
      const { date, startTime, minutes } = session;
      const id = `session-${date}-${startTime.replace(':', '')}-${index + 1}`;
      return { id, date, startTime, minutes, session };
    });
}

function listSelectedEvents({ days }) {
  return days.flatMap(({ exams, sessions }) => [
    ...exams.map(createExamEvent),
    ...[...groupBy(sessions, (session) => session.startTime).values()].flatMap(createSessionEvents),
  ]);
}

/** Returns the dates with sessions in `plan` that `selection` leaves out. */
function findUnselectedDates(selection, plan) {
  const dates = new Set(plan.sessions.map((session) => session.date));
  for (const day of selection.days) if (day.sessions.length > 0) dates.delete(day.date);
  return dates;
}

/** Returns the events that correct `absentEvents`, which were sent and are not in `selection`. */
function listCorrections(absentEvents, selection, plan) {
  const examsByEventId = new Map(plan.exams.map((exam) => [getExamEventId(exam), exam]));
  const unselectedDates = findUnselectedDates(selection, plan);

  return absentEvents.flatMap((event) => {
    const exam = examsByEventId.get(event.id);
    if (exam) {
      const subject = findById(plan.subjects, exam.subjectId);
      const examEvent = createExamEvent({ ...exam, subject });
      return isJsonEqual(toSentEvent(examEvent), toSentEvent(event)) ? [] : examEvent;
    }
    // A day's old sessions are cancelled only by a file that holds those that replace them.
    if (event.id.startsWith('session') && unselectedDates.has(event.date)) return [];
    // Deleting an earlier season must not erase it from the learner's calendar.
    const isCurrent = isInSeason(event.date, plan.planSettings.seasonStart);
    return isCurrent || containsDate(selection.range, event.date) ? event : [];
  });
}

/** Returns the events of `selection`, and those that move or cancel the `sentEvents` of `plan`. */
export function listEvents(selection, plan) {
  const events = listSelectedEvents(selection);
  const eventIds = new Set(events.map(({ id }) => id));
  const absentEvents = plan.sentEvents.filter(({ id }) => !eventIds.has(id));
  return [...events, ...listCorrections(absentEvents, selection, plan)];
}

/**
 * Returns `sentEvents` once `events` have been sent. A cancelled event stays, because the app cannot
 * tell whether a file was opened. Above MAX_SENT_EVENT_COUNT the least recently sent are dropped.
 */
export function addSentEvents(sentEvents, events) {
  const addedEvents = events.filter(({ exam, session }) => exam || session).map(toSentEvent);
  const addedIds = new Set(addedEvents.map(({ id }) => id));
  const earlierEvents = sentEvents.filter(({ id }) => !addedIds.has(id));
  return [...earlierEvents, ...addedEvents].slice(-MAX_SENT_EVENT_COUNT);
}

import { createId, findById, sortByStart, sumMinutes } from '../../utils/records';
import { doRangesOverlap } from '../../utils/timeRanges';
import {
  MINUTES_PER_DAY,
  roundUpStartMinute,
  toMinuteOfDay,
  toTimeString,
} from '../../utils/times';
import { getDayAvailability } from '../availability/dayAvailability';
import { findNextExam, getExamRange } from '../exams/examSchedule';
import { getSessionRange } from './sessionStatus';

const LOCKING_FIELDS = ['date', 'startTime', 'minutes', 'subjectId'];
const FALLBACK_START_TIME = '16:00';

function listActiveSessionsOn(sessions, date) {
  return sessions.filter((session) => session.date === date && session.status !== 'skipped');
}

/** Applies `changes` to `session`. A new date, start time, length or subject locks it. */
export function applySessionChanges(session, changes) {
  const isRescheduled = LOCKING_FIELDS.some(
    (field) => field in changes && changes[field] !== session[field],
  );
  return { ...session, locked: session.locked || isRescheduled, ...changes };
}

export function doesSessionPassMidnight(session) {
  return getSessionRange(session).endMinute > MINUTES_PER_DAY;
}

function suggestStartMinute(date, data, wallClock) {
  const { freeRanges } = getDayAvailability(data, date);
  const sessionEndMinutes = listActiveSessionsOn(data.sessions, date).map(
    (session) => getSessionRange(session).endMinute + data.planSettings.breakMin,
  );
  const earliestMinute = Math.max(
    freeRanges[0]?.startMinute ?? toMinuteOfDay(FALLBACK_START_TIME),
    date === wallClock.date ? wallClock.minuteOfDay : 0,
    ...sessionEndMinutes,
  );
  return roundUpStartMinute(earliestMinute);
}

/**
 * Returns an unsaved, locked session on `date`. It follows the day's other sessions and belongs to
 * the subject whose exam is next. `data` holds the store's collections, with at least one subject.
 */
export function createManualSession(date, data, wallClock) {
  const nextExam = findNextExam(data.exams, { date, minuteOfDay: MINUTES_PER_DAY });
  const subject = findById(data.subjects, nextExam?.subjectId) ?? data.subjects[0];
  const latestStartMinute = MINUTES_PER_DAY - subject.sessionMinutes;

  return {
    id: createId(),
    subjectId: subject.id,
    date,
    startTime: toTimeString(Math.min(suggestStartMinute(date, data, wallClock), latestStartMinute)),
    minutes: subject.sessionMinutes,
    status: 'planned',
    locked: true,
    notificationId: null,
    topicIds: null,
    note: null,
    completionSource: null,
  };
}

/**
 * Returns what saving `session` would conflict with in `data`, the store's collections.
 * `exceededLimit` is `{ dayMinutes, maxDailyMin }` or null. Skipped sessions take no time.
 */
export function findSessionConflicts(session, data) {
  if (session.status === 'skipped') return { sessions: [], exams: [], exceededLimit: null };

  const range = getSessionRange(session);
  const otherSessions = listActiveSessionsOn(data.sessions, session.date).filter(
    ({ id }) => id !== session.id,
  );
  const timedExams = data.exams.filter((exam) => exam.date === session.date && exam.startTime);
  const dayMinutes = sumMinutes(otherSessions) + session.minutes;
  const { maxDailyMin } = getDayAvailability(data, session.date);

  return {
    sessions: sortByStart(otherSessions).filter((other) =>
      doRangesOverlap(range, getSessionRange(other)),
    ),
    exams: timedExams.filter((exam) => doRangesOverlap(range, getExamRange(exam))),
    exceededLimit: dayMinutes > maxDailyMin ? { dayMinutes, maxDailyMin } : null,
  };
}

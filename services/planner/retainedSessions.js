import { groupBy } from '../../utils/collections';
import { sortByStart } from '../../utils/records';
import { toMinuteOfDay, toWallClock } from '../../utils/times';
import { createAvailabilityLookup, isRangeBlocked } from '../availability/dayAvailability';
import { getSessionRange, hasSessionEnded } from '../sessions/sessionStatus';
import { getLoggedMinutes } from '../progress/sessionCompletion';
import { createTimeline } from './timeline';

/** Returns a predicate for sessions that are planned and have not been timed. */
function createPendingPredicate({ logs = [], timedSessionId }) {
  const logsBySessionId = groupBy(logs, (log) => log.sessionId);

  return function isPending(session) {
    if (session.status !== 'planned') return false;
    if (timedSessionId && session.id === timedSessionId) return false;
    const sessionLogs = logsBySessionId.get(session.id);
    return !sessionLogs || getLoggedMinutes(session, sessionLogs) === 0;
  };
}

/** Splits the sessions of a plan input into `retainedSessions` and `replacedSessions`. */
export function partitionSessions(input) {
  const { wallClock, nowMinute } = createTimeline(input.now);
  const isPending = createPendingPredicate(input);
  const isInFuture = ({ date, startTime }) =>
    date === wallClock.date ? toMinuteOfDay(startTime) >= nowMinute : date > wallClock.date;
  const groups = groupBy(
    input.sessions,
    (session) => !session.locked && isPending(session) && isInFuture(session),
  );
  return { retainedSessions: groups.get(false) ?? [], replacedSessions: groups.get(true) ?? [] };
}

/** Returns true when `session` starts too late to prepare for `exam`. */
export function isAfterExam(session, exam) {
  if (session.date !== exam.date) return session.date > exam.date;
  return Boolean(exam.startTime) && session.startTime >= exam.startTime;
}

function listPendingLockedSessions(input) {
  const isPending = createPendingPredicate(input);
  const wallClock = toWallClock(input.now);
  return sortByStart(
    input.sessions.filter(
      (session) => session.locked && isPending(session) && !hasSessionEnded(session, wallClock),
    ),
  );
}

/** Returns the locked sessions that have not ended and fall after their subject's last exam. */
export function listObsoleteSessions(input) {
  const lastExamBySubjectId = new Map(
    sortByStart(input.exams).map((exam) => [exam.subjectId, exam]),
  );
  return listPendingLockedSessions(input).filter((session) => {
    const lastExam = lastExamBySubjectId.get(session.subjectId);
    return lastExam && isAfterExam(session, lastExam);
  });
}

/** Returns the locked sessions that have not ended and fall on a day off or in busy time. */
export function listUnavailableSessions(input) {
  const getAvailability = createAvailabilityLookup(input);
  return listPendingLockedSessions(input).filter((session) =>
    isRangeBlocked(getSessionRange(session), getAvailability(session.date)),
  );
}

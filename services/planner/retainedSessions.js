import { groupBy } from '../../utils/collections';
import { sortByStart } from '../../utils/records';
import { doRangesOverlap } from '../../utils/timeRanges';
import { toMinuteOfDay } from '../../utils/times';
import { createAvailabilityLookup } from '../availability/dayAvailability';
import { getSessionRange } from '../sessions/sessionStatus';
import { getLoggedMinutes } from '../progress/sessionCompletion';
import { createTimeline } from './timeline';

/** Returns a predicate for sessions that are planned, in the future and have not been timed. */
function createPendingPredicate({ now, logs = [], timedSessionId }) {
  const { wallClock, nowMinute } = createTimeline(now);
  const logsBySessionId = groupBy(logs, (log) => log.sessionId);

  return function isPending(session) {
    if (session.status !== 'planned') return false;
    if (timedSessionId && session.id === timedSessionId) return false;
    const sessionLogs = logsBySessionId.get(session.id);
    if (sessionLogs && getLoggedMinutes(session, sessionLogs) > 0) return false;
    if (session.date !== wallClock.date) return session.date > wallClock.date;
    return toMinuteOfDay(session.startTime) >= nowMinute;
  };
}

/** Splits the sessions of a plan input into `retainedSessions` and `replacedSessions`. */
export function partitionSessions(input) {
  const isPending = createPendingPredicate(input);
  const groups = groupBy(input.sessions, (session) => !session.locked && isPending(session));
  return { retainedSessions: groups.get(false) ?? [], replacedSessions: groups.get(true) ?? [] };
}

/** Returns true when `session` starts too late to prepare for `exam`. */
export function isAfterExam(session, exam) {
  if (session.date !== exam.date) return session.date > exam.date;
  return Boolean(exam.startTime) && session.startTime >= exam.startTime;
}

function listPendingLockedSessions(input) {
  const isPending = createPendingPredicate(input);
  return sortByStart(input.sessions.filter((session) => session.locked && isPending(session)));
}

/** Returns the locked sessions still to start that fall after their subject's last exam. */
export function listObsoleteSessions(input) {
  const lastExamBySubjectId = new Map(
    sortByStart(input.exams).map((exam) => [exam.subjectId, exam]),
  );
  return listPendingLockedSessions(input).filter((session) => {
    const lastExam = lastExamBySubjectId.get(session.subjectId);
    return lastExam && isAfterExam(session, lastExam);
  });
}

/** Returns the locked sessions still to start that fall on a day off or in busy time. */
export function listUnavailableSessions(input) {
  const getAvailability = createAvailabilityLookup(input);
  return listPendingLockedSessions(input).filter((session) => {
    const { isDayOff, busyRanges } = getAvailability(session.date);
    return isDayOff || busyRanges.some((range) => doRangesOverlap(range, getSessionRange(session)));
  });
}

import { sortByStart } from '../../utils/records';
import { toMinuteOfDay } from '../../utils/times';
import { getSessionStatus } from '../sessions/sessionStatus';
import { createTimeline } from './timeline';

/** Returns a predicate for sessions that are planned, in the future and not on the timer. */
function createPendingPredicate({ now, timedSessionId }) {
  const { wallClock, nowMinute } = createTimeline(now);

  return function isPending(session) {
    if (session.status !== 'planned') return false;
    if (timedSessionId && session.id === timedSessionId) return false;
    if (session.date !== wallClock.date) return session.date > wallClock.date;
    return toMinuteOfDay(session.startTime) >= nowMinute;
  };
}

/** Returns the sessions of a plan input that regeneration keeps. */
export function listRetainedSessions(input) {
  const isPending = createPendingPredicate(input);
  return input.sessions.filter((session) => session.locked || !isPending(session));
}

/** Returns the `sessions` that count as study time: done or upcoming, not missed or skipped. */
export function listCreditedSessions(sessions, { now, timedSessionId }) {
  const { wallClock } = createTimeline(now);
  return sessions.filter((session) => {
    const status = getSessionStatus(session, wallClock, timedSessionId);
    return status === 'done' || status === 'planned';
  });
}

function isAfterExam(session, exam) {
  if (session.date !== exam.date) return session.date > exam.date;
  return Boolean(exam.startTime) && session.startTime >= exam.startTime;
}

/** Returns the locked sessions still to start that fall after their subject's last exam. */
export function listObsoleteSessions(input) {
  const isPending = createPendingPredicate(input);
  const lastExamBySubjectId = new Map(
    sortByStart(input.exams).map((exam) => [exam.subjectId, exam]),
  );

  return sortByStart(
    input.sessions.filter((session) => {
      const lastExam = lastExamBySubjectId.get(session.subjectId);
      return session.locked && isPending(session) && lastExam && isAfterExam(session, lastExam);
    }),
  );
}

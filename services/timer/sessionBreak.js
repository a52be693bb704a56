// A "session break" is the countdown from Stop to the next session: `{ sessionId, startedAt, endsAt }`.
import { addMinutes } from 'date-fns/addMinutes';

import { toDateString } from '../../utils/dates';
import { findById, sortByStart } from '../../utils/records';
import { toInstant, toWallClock } from '../../utils/times';
import { BREAK_MINUTES_RANGE } from '../limits';
import { findNextSession } from '../sessions/sessionQueries';
import { areBackToBack } from './sessionRun';

/** Returns the planned session that follows `stoppedSession`, which is null for extra study. */
function findFollowingSession(stoppedSession, sessions, wallClock) {
  const plannedSessions = sortByStart(
    sessions.filter(({ date, status }) => date === wallClock.date && status === 'planned'),
  );
  // A learner who runs late goes on to a session whose planned time has already passed.
  const adjacentSession =
    stoppedSession?.status === 'done'
      ? plannedSessions.find((session) => areBackToBack(stoppedSession, session))
      : null;
  const session = adjacentSession ?? findNextSession(plannedSessions, wallClock);
  return session?.id === stoppedSession?.id ? null : session;
}

/**
 * Returns the session break after a stop at `now`, or null when no session follows. It ends at the
 * next session's start, or after `breakMin` for a learner who is well ahead of the plan or behind it.
 */
export function createSessionBreak({ sessions, planSettings }, stoppedSession, now) {
  const session = findFollowingSession(stoppedSession, sessions, toWallClock(now));
  if (!session) return null;

  const start = toInstant(session.date, session.startTime);
  const isFarAhead = start > addMinutes(now, BREAK_MINUTES_RANGE.max);
  if (isFarAhead && !(stoppedSession && areBackToBack(stoppedSession, session))) return null;

  const endsAt = isFarAhead || start <= now ? addMinutes(now, planSettings.breakMin) : start;
  return { sessionId: session.id, startedAt: now.toISOString(), endsAt: endsAt.toISOString() };
}

/** Returns the session that `sessionBreak` leads to while it is planned for that day, else null. */
export function findSessionAfterBreak({ sessionBreak, sessions }, now) {
  if (!sessionBreak || now > addMinutes(sessionBreak.endsAt, BREAK_MINUTES_RANGE.max)) return null;
  const session = findById(sessions, sessionBreak.sessionId);
  const breakDate = toDateString(new Date(sessionBreak.startedAt));
  return session?.status === 'planned' && session.date === breakDate ? session : null;
}

// A "run" is a session and the back-to-back sessions of its subject that one timer can go through.
import { sortByStart } from '../../utils/records';
import { BREAK_MINUTES_RANGE } from '../limits';
import { getRemainingMinutes, isSessionComplete } from '../progress/sessionCompletion';
import { getSessionRange } from '../sessions/sessionStatus';

function getGapMinutes(first, second) {
  return getSessionRange(second).startMinute - getSessionRange(first).endMinute;
}

/** Returns true when `second` starts after `first`, and within the longest break of its end. */
export function areBackToBack(first, second) {
  return (
    second.date === first.date &&
    second.startTime > first.startTime &&
    getGapMinutes(first, second) <= BREAK_MINUTES_RANGE.max
  );
}

/** Returns the run that starts with `firstSession`, without skipped or fully logged later sessions. */
export function listSessionRun(firstSession, { sessions, logs }) {
  const candidates = sessions.filter(
    (session) =>
      session.date === firstSession.date &&
      session.subjectId === firstSession.subjectId &&
      session.status !== 'skipped' &&
      !isSessionComplete(session, logs),
  );
  const run = [firstSession];
  for (const session of sortByStart(candidates)) {
    if (areBackToBack(run.at(-1), session)) run.push(session);
  }
  return run;
}

/**
 * Divides `minutes` among the sessions of a run, as `{ session, minutes }`. A surplus passes to the
 * next session when it outlasts the gap before it. An empty run gives one part with no session.
 */
export function splitAcrossRun([session = null, ...laterSessions], minutes, logs) {
  if (laterSessions.length === 0) return [{ session, minutes }];

  const ownMinutes = getRemainingMinutes(session, logs);
  const surplusMinutes = minutes - ownMinutes;
  if (surplusMinutes <= Math.max(0, getGapMinutes(session, laterSessions[0]))) {
    return [{ session, minutes }];
  }
  const laterParts = splitAcrossRun(laterSessions, surplusMinutes, logs);
  return ownMinutes > 0 ? [{ session, minutes: ownMinutes }, ...laterParts] : laterParts;
}

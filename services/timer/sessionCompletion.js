import { sumMinutes } from '../../utils/records';

export const COMPLETION_PERCENT = 80;

/** Totals the logs that are linked to `session`. */
export function getLoggedMinutes(session, logs) {
  return sumMinutes(logs.filter((log) => log.sessionId === session.id));
}

/** Returns the planned minutes of `session` that `logs` do not cover. */
export function getRemainingMinutes(session, logs) {
  return Math.max(0, session.minutes - getLoggedMinutes(session, logs));
}

/** Returns the fewest whole minutes that reach COMPLETION_PERCENT of `session.minutes`. */
export function getCompletionMinutes(session) {
  return Math.ceil((session.minutes * COMPLETION_PERCENT) / 100);
}

/** Returns true when the logs of `session` add up to COMPLETION_PERCENT of its length. */
export function isSessionComplete(session, logs) {
  return getLoggedMinutes(session, logs) >= getCompletionMinutes(session);
}

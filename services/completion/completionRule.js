// The one completion rule. A session ticked by hand is done until it is unticked. Any other session
// becomes done when its logs reach 80% of its length, and reopens when they no longer do.
import {
  getCompletionSource,
  getLoggedMinutes,
  isSessionComplete,
} from '../progress/sessionCompletion';

/** Returns `session` with `status`. `source` is the `completionSource` of the status 'done'. */
export function applyStatus({ wasSkipped, isInterrupted, ...session }, status, source = 'manual') {
  if (status !== 'done') return { ...session, status, completionSource: null };
  const doneSession = { ...session, status, completionSource: source };
  return wasSkipped || session.status === 'skipped'
    ? { ...doneSession, wasSkipped: true }
    : doneSession;
}

/** Returns the status that `session` had before it was done. */
export function getReopenedStatus(session) {
  return session.wasSkipped || session.status === 'skipped' ? 'skipped' : 'planned';
}

function getLoggedFraction({ session, logs }) {
  return session ? getLoggedMinutes(session, logs) / session.minutes : 0;
}

/**
 * Returns `current.session` with the status that the rule gives it. `previous` and `current` are
 * `{ session, logs }` before and after a change; a new session has no previous one.
 */
export function applyCompletionRule(previous, current) {
  const { session, logs } = current;
  const isComplete = isSessionComplete(session, logs);

  if (session.status === 'done') {
    const source =
      (previous.session && getCompletionSource(previous.session, previous.logs)) ?? 'manual';
    const isStillDone = source === 'manual' || isComplete;
    return applyStatus(session, isStillDone ? 'done' : getReopenedStatus(session), source);
  }
  // Without a gain, a learner's choice of Planned or Skipped outranks complete logs.
  const hasGained = getLoggedFraction(current) > getLoggedFraction(previous);
  return isComplete && hasGained ? applyStatus(session, 'done', 'logs') : session;
}

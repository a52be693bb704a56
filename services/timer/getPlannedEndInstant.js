import { MS_PER_MINUTE } from '../../utils/times';
import { findLinkedSession, getRemainingMinutes } from './sessionCompletion';
import { isTimerRunning } from './timerRecord';

/**
 * Returns the Date, possibly past, at which the running `timer` and the earlier `logs` of its
 * session reach the planned length. Returns null when `timer` is null or paused, has no session
 * that is still planned, or reached that length before it was last resumed.
 */
export function getPlannedEndInstant({ timer, sessions, logs }) {
  if (!isTimerRunning(timer)) return null;
  const session = findLinkedSession(timer, sessions);
  if (session?.status !== 'planned') return null;

  const remainingMs = getRemainingMinutes(session, logs) * MS_PER_MINUTE - timer.accumulatedMs;
  return remainingMs > 0 ? new Date(Date.parse(timer.resumedAt) + remainingMs) : null;
}

import { MINUTES_PER_HOUR } from '../../utils/times';
import { findLinkedSession, getRemainingMinutes } from './sessionCompletion';
import { getElapsedMinutes } from './timerRecord';

const MAX_OVERRUN_MINUTES = MINUTES_PER_HOUR;
const MAX_UNPLANNED_MINUTES = 4 * MINUTES_PER_HOUR;

/**
 * Returns true once `timer` has counted MAX_OVERRUN_MINUTES past its session's planned length, or
 * MAX_UNPLANNED_MINUTES with no session.
 */
export function isTimerForgotten({ timer, sessions, logs, now }) {
  const session = findLinkedSession(timer, sessions);
  const limitMinutes = session
    ? getRemainingMinutes(session, logs) + MAX_OVERRUN_MINUTES
    : MAX_UNPLANNED_MINUTES;
  return getElapsedMinutes(timer, now) >= limitMinutes;
}

/** Returns the remaining minutes of `session`, else the usual session length of `subject`. */
export function getSuggestedMinutes({ subject, session, logs }) {
  const remainingMinutes = session ? getRemainingMinutes(session, logs) : 0;
  return remainingMinutes > 0 ? remainingMinutes : subject.sessionMinutes;
}

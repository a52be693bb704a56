import { toMinuteOfDay } from '../../utils/times';

/** Returns the wall clock at the start of `session`. */
export function getSessionStart({ date, startTime }) {
  return { date, minuteOfDay: toMinuteOfDay(startTime) };
}

/** Returns the minutes of its day that `session` takes. */
export function getSessionRange(session) {
  const startMinute = toMinuteOfDay(session.startTime);
  return { startMinute, endMinute: startMinute + session.minutes };
}

/** Returns true once the planned end of `session` has passed at `wallClock`. */
export function hasSessionEnded(session, wallClock) {
  if (session.date !== wallClock.date) return session.date < wallClock.date;
  return getSessionRange(session).endMinute <= wallClock.minuteOfDay;
}

/**
 * Returns the stored status, or 'missed' for a planned session that has ended. The session with
 * the id `timedSessionId` is never missed.
 */
export function getSessionStatus(session, wallClock, timedSessionId = null) {
  const isMissed =
    session.status === 'planned' &&
    session.id !== timedSessionId &&
    hasSessionEnded(session, wallClock);
  return isMissed ? 'missed' : session.status;
}

/** A missed or skipped session stops counting toward the daily maximum once it has passed. */
export function usesDailyMaximum(session, wallClock, timedSessionId) {
  const status = getSessionStatus(session, wallClock, timedSessionId);
  return status === 'skipped' ? !hasSessionEnded(session, wallClock) : status !== 'missed';
}

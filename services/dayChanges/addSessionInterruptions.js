import { upsertRecords } from '../../utils/records';
import { toWallClock } from '../../utils/times';
import { getDayAvailability, isRangeBlocked } from '../availability/dayAvailability';
import { applyStatus } from '../completion/completionRule';
import { getSessionRange } from '../sessions/sessionStatus';

/**
 * Returns `changes` to `previousData`, extended with the effect of their `availabilityExceptions` on
 * the sessions. Regeneration retains a session that has started, so in blocked time it would become
 * missed. Such a session of today is skipped, unless it is locked or timed, and is planned again once
 * its time is no longer blocked.
 */
export function addSessionInterruptions(previousData, changes, now) {
  if (!changes.availabilityExceptions) return changes;
  const data = { ...previousData, ...changes };
  const wallClock = toWallClock(now);
  const availability = getDayAvailability(data, wallClock.date);

  function listUpdates(session) {
    const range = getSessionRange(session);
    const isBlocked = isRangeBlocked(range, availability);
    if (!isBlocked) return session.isInterrupted ? [applyStatus(session, 'planned')] : [];
    if (session.status !== 'planned' || range.startMinute > wallClock.minuteOfDay) return [];
    return [{ ...applyStatus(session, 'skipped'), isInterrupted: true }];
  }

  const updatedSessions = data.sessions
    .filter(
      ({ id, date, locked }) => date === wallClock.date && !locked && id !== data.timer?.sessionId,
    )
    .flatMap(listUpdates);
  return { ...changes, sessions: upsertRecords(data.sessions, updatedSessions) };
}

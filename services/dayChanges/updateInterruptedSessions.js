import { upsertRecords } from '../../utils/records';
import { getDayAvailability, isRangeBlocked } from '../availability/dayAvailability';
import { applyStatus } from '../completion/completionRule';
import { getSessionRange } from '../sessions/sessionStatus';

/**
 * Returns `data.sessions` after a change of `data.availabilityExceptions`. Regeneration retains a
 * session that has started, so in blocked time it would become missed. Such a session of today is
 * skipped, unless it is locked or timed, and is planned again once its time is no longer blocked.
 */
export function updateInterruptedSessions(data, wallClock) {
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
  return upsertRecords(data.sessions, updatedSessions);
}

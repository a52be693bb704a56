import { doRangesOverlap } from '../../utils/timeRanges';
import { getDayAvailability } from '../availability/dayAvailability';
import { getSessionRange } from '../sessions/sessionStatus';

/**
 * Returns `data.sessions` with today's unlocked sessions skipped that have started on a day off or
 * in busy time. Regeneration retains a session that has started, which would then be missed.
 */
export function skipBlockedSessions(data, wallClock) {
  const { isDayOff, busyRanges } = getDayAvailability(data, wallClock.date);

  function isBlocked(session) {
    if (session.date !== wallClock.date || session.status !== 'planned') return false;
    if (session.locked || session.id === data.timer?.sessionId) return false;
    const range = getSessionRange(session);
    return (
      range.startMinute <= wallClock.minuteOfDay &&
      (isDayOff || busyRanges.some((busyRange) => doRangesOverlap(busyRange, range)))
    );
  }

  return data.sessions.map((session) =>
    isBlocked(session) ? { ...session, status: 'skipped' } : session,
  );
}

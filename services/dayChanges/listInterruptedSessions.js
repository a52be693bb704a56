import { doRangesOverlap } from '../../utils/timeRanges';
import { getDayAvailability } from '../availability/dayAvailability';
import { getSessionRange } from '../sessions/sessionStatus';

/**
 * Returns today's unlocked, planned sessions that have started and fall on a day off or in busy
 * time. Regeneration retains a session that has started, so these would become missed.
 */
export function listInterruptedSessions(data, wallClock) {
  const { isDayOff, busyRanges } = getDayAvailability(data, wallClock.date);

  return data.sessions.filter((session) => {
    if (session.date !== wallClock.date || session.status !== 'planned') return false;
    if (session.locked || session.id === data.timer?.sessionId) return false;
    const range = getSessionRange(session);
    return (
      range.startMinute <= wallClock.minuteOfDay &&
      (isDayOff || busyRanges.some((busyRange) => doRangesOverlap(busyRange, range)))
    );
  });
}

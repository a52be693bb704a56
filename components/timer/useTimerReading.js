import { getElapsedMs, getTimerPhase, isTimerRunning } from '../../services/timer/timerRecord';
import { MS_PER_MINUTE } from '../../utils/times';
import { useSecondClock } from './useSecondClock';
import { useTimedSession } from './useTimedSession';

/**
 * Returns the result of `useTimedSession` with the `phase` of `timer` and its `studiedMs`, which
 * counts on from the session's earlier logs. While it runs, the caller re-renders each second.
 */
export function useTimerReading(timer) {
  const { session, earlierMinutes } = useTimedSession(timer);
  const offsetMs = timer.rhythm ? timer.cycleOffsetMs : timer.accumulatedMs;
  const now = useSecondClock(isTimerRunning(timer) ? Date.parse(timer.resumedAt) - offsetMs : null);

  return {
    session,
    earlierMinutes,
    phase: getTimerPhase(timer, now),
    studiedMs: earlierMinutes * MS_PER_MINUTE + getElapsedMs(timer, now),
  };
}

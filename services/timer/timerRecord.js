import { MS_PER_MINUTE } from '../../utils/times';

/** Returns a timer that runs from `now`. */
export function createTimer({ subjectId, sessionId, now }) {
  const startedAt = now.toISOString();
  return { subjectId, sessionId, startedAt, accumulatedMs: 0, resumedAt: startedAt };
}

/** Returns false when `timer` is paused or null. */
export function isTimerRunning(timer) {
  return timer !== null && timer.resumedAt !== null;
}

/** Returns the time counted at `now`. A clock set to before `resumedAt` subtracts nothing. */
export function getElapsedMs(timer, now) {
  if (!isTimerRunning(timer)) return timer.accumulatedMs;
  return timer.accumulatedMs + Math.max(0, now.getTime() - Date.parse(timer.resumedAt));
}

/** Returns the whole minutes counted at `now`. */
export function getElapsedMinutes(timer, now) {
  return Math.floor(getElapsedMs(timer, now) / MS_PER_MINUTE);
}

/** Returns `timer` holding the time counted at `now`. */
export function toPausedTimer(timer, now) {
  return { ...timer, accumulatedMs: getElapsedMs(timer, now), resumedAt: null };
}

/** Returns `timer` counting on from `now`. */
export function toRunningTimer(timer, now) {
  return { ...timer, accumulatedMs: getElapsedMs(timer, now), resumedAt: now.toISOString() };
}

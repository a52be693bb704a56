import { MS_PER_MINUTE } from '../../utils/times';
import { getPhase, toStudiedMs, wrapCycleMs } from './rhythms';

// A smaller step back, such as a network time correction, loses no whole minute.
const MIN_CLOCK_REGRESSION_MS = MS_PER_MINUTE;

/** Returns a timer that runs from `now`. */
export function createTimer({ subjectId, sessionId, rhythm = null, now }) {
  const startedAt = now.toISOString();
  return {
    subjectId,
    sessionId,
    startedAt,
    accumulatedMs: 0,
    resumedAt: startedAt,
    rhythm,
    cycleOffsetMs: 0,
    hasClockRegressed: false,
  };
}

/** Returns false when `timer` is paused or null. */
export function isTimerRunning(timer) {
  return timer !== null && timer.resumedAt !== null;
}

/** Returns the time since `resumedAt`: 0 while paused, and negative after the clock was set back. */
function getRunMs(timer, now) {
  return isTimerRunning(timer) ? now.getTime() - Date.parse(timer.resumedAt) : 0;
}

/** Returns the time, breaks included, since the start of the cycle in which `timer` was resumed. */
function getCycleMs(timer, now) {
  return timer.cycleOffsetMs + Math.max(0, getRunMs(timer, now));
}

/** Returns the result of `getPhase` at `now`. */
export function getTimerPhase(timer, now) {
  return getPhase(timer.rhythm, getCycleMs(timer, now));
}

/** Returns the study time counted at `now`, which excludes pauses and breaks. */
export function getElapsedMs(timer, now) {
  const { accumulatedMs, rhythm, cycleOffsetMs } = timer;
  return (
    accumulatedMs + toStudiedMs(rhythm, getCycleMs(timer, now)) - toStudiedMs(rhythm, cycleOffsetMs)
  );
}

/** Returns the whole minutes counted at `now`. */
export function getElapsedMinutes(timer, now) {
  return Math.floor(getElapsedMs(timer, now) / MS_PER_MINUTE);
}

/** Returns true when the clock is known to have been set back while `timer` ran. */
export function hasClockRegressed(timer, now) {
  return timer.hasClockRegressed || getRunMs(timer, now) <= -MIN_CLOCK_REGRESSION_MS;
}

/** Returns `timer` holding its time and phase at `now`. */
export function toPausedTimer(timer, now) {
  return {
    ...timer,
    accumulatedMs: getElapsedMs(timer, now),
    resumedAt: null,
    cycleOffsetMs: wrapCycleMs(timer.rhythm, getCycleMs(timer, now)),
    hasClockRegressed: hasClockRegressed(timer, now),
  };
}

/** Returns `timer` counting on from `now`. */
export function toRunningTimer(timer, now) {
  return { ...toPausedTimer(timer, now), resumedAt: now.toISOString() };
}

/** Returns `timer` at the start of a cycle of `rhythm`, which ends any break. */
export function restartCycle(timer, rhythm, now) {
  const currentTimer = isTimerRunning(timer) ? toRunningTimer(timer, now) : timer;
  return { ...currentTimer, rhythm, cycleOffsetMs: 0 };
}

/**
 * Returns `timer` counting on from its time at `previousNow` when the clock has been set back
 * between that reading and `now`. Otherwise returns `timer` itself.
 */
export function recoverFromClockRegression(timer, previousNow, now) {
  if (!isTimerRunning(timer) || previousNow - now < MIN_CLOCK_REGRESSION_MS) return timer;
  return { ...toRunningTimer(toPausedTimer(timer, previousNow), now), hasClockRegressed: true };
}

import { MAX_LOG_COUNT } from '../../services/limits';
import { MS_PER_MINUTE, toInstant } from '../../utils/times';
import { buildLog, buildTimer } from './records';

/** A running timer that has counted `minutes` at NOW. */
export function buildRunningTimer(minutes, overrides) {
  return buildTimer({ accumulatedMs: minutes * MS_PER_MINUTE, ...overrides });
}

/** A paused timer that has counted `minutes`. */
export function buildPausedTimer(minutes, overrides) {
  return buildRunningTimer(minutes, { resumedAt: null, ...overrides });
}

/** A log that started at the local `time` on `date`. */
export function buildLogAt(date, time, overrides) {
  return buildLog({ startedAt: toInstant(date, time).toISOString(), ...overrides });
}

export function buildFullHistory() {
  return Array.from({ length: MAX_LOG_COUNT }, () => buildLog());
}

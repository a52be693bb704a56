import { createId } from '../../utils/records';
import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../utils/times';
import { applyStudyChange } from '../completion/applyStudyChange';
import { isHistoryFull } from '../completion/logChanges';
import { LOG_MINUTES_RANGE } from '../limits';
import {
  findLinkedSession,
  getLoggedMinutes,
  getRemainingMinutes,
} from '../progress/sessionCompletion';
import { getElapsedMinutes, isTimerRunning, toPausedTimer } from './timerRecord';

const MAX_OVERRUN_MINUTES = MINUTES_PER_HOUR;
const MAX_UNPLANNED_MINUTES = 4 * MINUTES_PER_HOUR;

/**
 * Returns the Date, possibly past, at which the running `timer` and the earlier `logs` of its
 * session reach the planned length. Returns null when `timer` is null or paused, has no session
 * that is still planned, or reached that length before it was last resumed.
 */
export function getPlannedEndInstant({ timer, sessions, logs }) {
  if (!isTimerRunning(timer)) return null;
  const session = findLinkedSession(timer, sessions);
  if (session?.status !== 'planned') return null;

  const remainingMs = getRemainingMinutes(session, logs) * MS_PER_MINUTE - timer.accumulatedMs;
  return remainingMs > 0 ? new Date(Date.parse(timer.resumedAt) + remainingMs) : null;
}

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

function createSavedResult(data, minutes) {
  const log = {
    id: createId(),
    subjectId: data.timer.subjectId,
    sessionId: findLinkedSession(data.timer, data.sessions)?.id ?? null,
    startedAt: data.timer.startedAt,
    minutes,
  };
  const { logs, sessions, topics } = applyStudyChange(data, { savedLogs: [log] }, data.now);
  const session = findLinkedSession(log, sessions);

  return {
    outcome: 'saved',
    changes: { logs, sessions, topics, timer: null },
    log,
    session,
    sessionLoggedMinutes: session && getLoggedMinutes(session, logs),
  };
}

/**
 * Returns the `outcome` of stopping `timer` at `now`, and the `changes` to commit, if any.
 *
 * - 'tooShort': the timer ends with no log.
 * - 'historyFull': the timer pauses, so that its time is kept.
 * - 'forgotten': the result has `elapsedMinutes`; nothing changes without `confirmedMinutes`.
 * - 'saved': the result also has the `log`, its `session` or null, and `sessionLoggedMinutes`.
 */
export function resolveTimerStop(data) {
  const { timer, sessions, logs, now, confirmedMinutes = null } = data;
  const minutes = confirmedMinutes ?? getElapsedMinutes(timer, now);

  if (minutes < LOG_MINUTES_RANGE.min) return { outcome: 'tooShort', changes: { timer: null } };
  if (isHistoryFull(logs)) {
    return { outcome: 'historyFull', changes: { timer: toPausedTimer(timer, now) } };
  }
  if (confirmedMinutes === null && isTimerForgotten({ timer, sessions, logs, now })) {
    return { outcome: 'forgotten', changes: null, elapsedMinutes: minutes };
  }
  return createSavedResult(data, minutes);
}

import { createId } from '../../utils/records';
import { LOG_MINUTES_RANGE } from '../limits';
import { isTimerForgotten } from './forgottenTimer';
import { isHistoryFull, upsertLog } from './logChanges';
import { findLinkedSession, getLoggedMinutes } from './sessionCompletion';
import { getElapsedMinutes, toPausedTimer } from './timerRecord';

function logTimer(data, minutes) {
  const log = {
    id: createId(),
    subjectId: data.timer.subjectId,
    sessionId: findLinkedSession(data.timer, data.sessions)?.id ?? null,
    startedAt: data.timer.startedAt,
    minutes,
  };
  const { logs, sessions } = upsertLog(data, log);
  const session = findLinkedSession(log, sessions);

  return {
    outcome: 'saved',
    changes: { logs, sessions, timer: null },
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
export function resolveTimerStop({ timer, sessions, logs, now, confirmedMinutes = null }) {
  const minutes = confirmedMinutes ?? getElapsedMinutes(timer, now);

  if (minutes < LOG_MINUTES_RANGE.min) return { outcome: 'tooShort', changes: { timer: null } };
  if (isHistoryFull(logs)) {
    return { outcome: 'historyFull', changes: { timer: toPausedTimer(timer, now) } };
  }
  if (confirmedMinutes === null && isTimerForgotten({ timer, sessions, logs, now })) {
    return { outcome: 'forgotten', changes: null, elapsedMinutes: minutes };
  }
  return logTimer({ timer, sessions, logs }, minutes);
}

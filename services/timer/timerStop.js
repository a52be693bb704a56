import { addMinutes } from 'date-fns/addMinutes';

import { sumBy } from '../../utils/collections';
import { createId, findById } from '../../utils/records';
import { MINUTES_PER_HOUR } from '../../utils/times';
import { applyStudyChange } from '../completion/applyStudyChange';
import { isHistoryFull } from '../completion/logChanges';
import { LOG_MINUTES_RANGE } from '../limits';
import { findLinkedSession, getRemainingMinutes } from '../progress/sessionCompletion';
import { createSessionBreak } from './sessionBreak';
import { listSessionRun, splitLog } from './sessionRun';
import { getElapsedMinutes, hasClockRegressed, toPausedTimer } from './timerRecord';

const MAX_OVERRUN_MINUTES = MINUTES_PER_HOUR;
const MAX_UNPLANNED_MINUTES = 4 * MINUTES_PER_HOUR;

/** Returns the counted minutes from which a timer on `run` was probably left running. */
function getOverrunThreshold(run, logs) {
  if (run.length === 0) return MAX_UNPLANNED_MINUTES;
  const plannedMinutes = sumBy(run, (session) => getRemainingMinutes(session, logs));
  return Math.min(plannedMinutes + MAX_OVERRUN_MINUTES, LOG_MINUTES_RANGE.max);
}

/** Returns the remaining minutes of `session`, else the usual session length of `subject`. */
export function getSuggestedMinutes({ subject, session, logs }) {
  const remainingMinutes = session ? getRemainingMinutes(session, logs) : 0;
  return remainingMinutes > 0 ? remainingMinutes : subject.sessionMinutes;
}

/** Returns the log of `minutes` on `timer`. It does not end after `now`. */
export function createTimerLog({ subjectId, sessionId, startedAt }, minutes, now) {
  const start = new Date(Math.min(Date.parse(startedAt), addMinutes(now, -minutes)));
  return { id: createId(), subjectId, sessionId, startedAt: start.toISOString(), minutes };
}

function createSavedResult(data, minutes, now) {
  const savedLogs = splitLog(createTimerLog(data.timer, minutes, now), data);
  const changes = applyStudyChange(data, { savedLogs }, now);
  const loggedSessions = savedLogs.flatMap(
    ({ id }) => findLinkedSession(findById(changes.logs, id), changes.sessions) ?? [],
  );
  const lastSession = loggedSessions.at(-1) ?? null;
  const sessionBreak = createSessionBreak({ ...data, ...changes }, lastSession, now);
  return {
    outcome: 'saved',
    changes: { ...changes, timer: null, sessionBreak },
    minutes,
    loggedSessions,
  };
}

/**
 * Returns the `outcome` of stopping `data.timer` at `now`, and the `changes` to commit, if any.
 *
 * - 'clockRegressed', 'overrun': the counted `minutes` are unreliable, and nothing changes without
 *   `confirmedMinutes`.
 * - 'tooShort': the timer ends with no log.
 * - 'historyFull': the timer pauses, so that its time is kept.
 * - 'saved': the result has the saved `minutes` and the `loggedSessions` that they count toward.
 */
export function resolveTimerStop(data, { now, confirmedMinutes = null }) {
  const { timer, logs } = data;
  const minutes = confirmedMinutes ?? getElapsedMinutes(timer, now);
  const isConfirmed = confirmedMinutes !== null;
  const isUndercounted = !isConfirmed && hasClockRegressed(timer, now);

  if (minutes < LOG_MINUTES_RANGE.min && !isUndercounted) {
    return { outcome: 'tooShort', changes: { timer: null } };
  }
  if (isHistoryFull(logs)) {
    return { outcome: 'historyFull', changes: { timer: toPausedTimer(timer, now) } };
  }
  if (isUndercounted) return { outcome: 'clockRegressed', changes: null, minutes };

  const run = listSessionRun(timer, data);
  if (!isConfirmed && minutes >= getOverrunThreshold(run, logs)) {
    return { outcome: 'overrun', changes: null, minutes };
  }
  return createSavedResult(data, minutes, now);
}

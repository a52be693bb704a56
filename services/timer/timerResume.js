import { toDateString } from '../../utils/dates';
import { MS_PER_MINUTE } from '../../utils/times';
import { getLocalStart } from '../progress/logTimes';
import { toRunningTimer } from './timerRecord';
import { resolveTimerStop } from './timerStop';

/**
 * Returns the changes that resume `data.timer` at `now`. A log counts on the date of its start, so
 * on a later date they also save the counted minutes, unless Stop would question or refuse them.
 */
export function resolveTimerResume(data, now) {
  const timer = toRunningTimer(data.timer, now);
  if (getLocalStart(timer.startedAt).date >= toDateString(now)) return { timer };

  const { outcome, changes, loggedSessions = [] } = resolveTimerStop(data, { now });
  if (!['saved', 'tooShort'].includes(outcome)) return { timer };

  const lastSessionId = loggedSessions.at(-1)?.id ?? timer.sessionId;
  return {
    ...changes,
    sessionBreak: null,
    timer: {
      ...timer,
      sessionId: timer.sessionId === null ? null : lastSessionId,
      startedAt: timer.resumedAt,
      accumulatedMs: timer.accumulatedMs % MS_PER_MINUTE,
    },
  };
}

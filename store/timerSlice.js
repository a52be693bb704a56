import { i18n } from '../i18n/i18n';
import { removeLog, upsertLog } from '../services/timer/logChanges';
import { createTimer, toPausedTimer, toRunningTimer } from '../services/timer/timerRecord';
import { resolveTimerStop } from '../services/timer/timerStop';

export function createTimerSlice({ get }) {
  function commitLogChange({ logs, sessions, newStatus }, messageKey) {
    get().commitWithUndo({ logs, sessions }, i18n.t(messageKey, { context: newStatus }));
  }

  return {
    /** Does nothing while a timer exists, running or paused. */
    startTimer({ subjectId, sessionId = null }) {
      const { timer, commitChanges } = get();
      if (!timer) commitChanges({ timer: createTimer({ subjectId, sessionId, now: new Date() }) });
    },

    pauseTimer() {
      const { timer, commitChanges } = get();
      if (timer) commitChanges({ timer: toPausedTimer(timer, new Date()) });
    },

    resumeTimer() {
      const { timer, commitChanges } = get();
      if (timer) commitChanges({ timer: toRunningTimer(timer, new Date()) });
    },

    /** Returns the result of `resolveTimerStop`, or null when there is no timer. */
    stopTimer({ confirmedMinutes } = {}) {
      const { timer, sessions, logs, commitChanges } = get();
      if (!timer) return null;

      const result = resolveTimerStop({ timer, sessions, logs, now: new Date(), confirmedMinutes });
      if (result.changes) commitChanges(result.changes);
      return result;
    },

    /** Ends the timer with no log. */
    discardTimer() {
      get().commitWithUndo({ timer: null }, i18n.t('timer.forgotten.discarded'));
    },

    /** Adds or replaces `log`. */
    saveLog: (log) => commitLogChange(upsertLog(get(), log), 'history.saved'),

    deleteLog: (log) => commitLogChange(removeLog(get(), log), 'history.deleted'),
  };
}

import { i18n } from '../i18n/i18n';
import { applyStudyChange } from '../services/completion/applyStudyChange';
import { getSessionEffect } from '../services/completion/logChanges';
import { createTimer, toPausedTimer, toRunningTimer } from '../services/timer/timerRecord';
import { resolveTimerStop } from '../services/timer/timerStop';

export function createTimerSlice({ get }) {
  function commitLogChange(change, messageKey) {
    const changes = applyStudyChange(get(), change, new Date());
    const context = getSessionEffect(get().sessions, changes.sessions);
    get().commitWithUndo(changes, i18n.t(messageKey, { context }));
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
      const { timer, commitChanges } = get();
      if (!timer) return null;

      const result = resolveTimerStop({ ...get(), now: new Date(), confirmedMinutes });
      if (result.changes) commitChanges(result.changes);
      return result;
    },

    /** Ends the timer with no log. */
    discardTimer() {
      get().commitWithUndo({ timer: null }, i18n.t('timer.forgotten.discarded'));
    },

    /** Adds or replaces `log`. */
    saveLog: (log) => commitLogChange({ savedLogs: [log] }, 'history.saved'),

    deleteLog: (log) => commitLogChange({ removedLog: log }, 'history.deleted'),
  };
}

import { i18n } from '../i18n/i18n';
import { applyStudyChange } from '../services/completion/applyStudyChange';
import { getSessionEffect } from '../services/completion/logChanges';
import { splitLog } from '../services/timer/sessionRun';

export function createLogSlice({ get }) {
  function commitLogChange(change, messageKey) {
    const changes = applyStudyChange(get(), change, new Date());
    const effect = getSessionEffect(get().sessions, changes.sessions);
    get().commitWithUndo(changes, i18n.t(messageKey, effect));
  }

  return {
    /** Adds or replaces `log`. Time that runs on into the next session is saved to that one. */
    saveLog: (log) => commitLogChange({ savedLogs: splitLog(log, get()) }, 'history.saved'),

    deleteLog: (log) => commitLogChange({ removedLog: log }, 'history.deleted'),
  };
}

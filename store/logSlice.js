import { i18n } from '../i18n/i18n';
import { applyStudyChange } from '../services/completion/applyStudyChange';
import { getSessionEffect } from '../services/completion/logChanges';

export function createLogSlice({ get }) {
  function commitLogChange(change, messageKey) {
    const changes = applyStudyChange(get(), change, new Date());
    const context = getSessionEffect(get().sessions, changes.sessions);
    get().commitWithUndo(changes, i18n.t(messageKey, { context }));
  }

  return {
    /** Adds or replaces `log`. */
    saveLog: (log) => commitLogChange({ savedLogs: [log] }, 'history.saved'),

    deleteLog: (log) => commitLogChange({ removedLog: log }, 'history.deleted'),
  };
}

import { i18n } from '../i18n/i18n';
import { MAX_SESSION_COUNT } from '../services/limits';
import { createManualSession } from '../services/sessions/sessionEditing';
import { upsertRecord } from '../utils/records';
import { toWallClock } from '../utils/times';

export function createSessionSlice({ get }) {
  function applyStatus(sessionIds, status) {
    const changedIds = new Set(sessionIds);
    return get().sessions.map((session) =>
      changedIds.has(session.id) ? { ...session, status } : session,
    );
  }

  return {
    /** Returns an unsaved manual session on `date`, or null at MAX_SESSION_COUNT. */
    createSessionDraft(date) {
      if (get().sessions.length >= MAX_SESSION_COUNT) return null;
      return createManualSession(date, get(), toWallClock(new Date()));
    },

    saveSession(session, formatter) {
      const { sessions, commitWithUndo } = get();
      commitWithUndo(
        { sessions: upsertRecord(sessions, session) },
        i18n.t('sessionEditor.saved', { date: formatter.formatDate(session.date) }),
      );
    },

    /** Shows no toast, because the session's checkbox reverts the change. */
    setSessionStatus(sessionId, status) {
      get().commitChanges({ sessions: applyStatus([sessionId], status) });
    },

    markMissedSessions(sessionIds, status) {
      get().commitWithUndo(
        { sessions: applyStatus(sessionIds, status) },
        i18n.t(`missed.marked.${status}`, { count: sessionIds.length }),
      );
    },

    deleteSession(sessionId) {
      const sessions = get().sessions.filter(({ id }) => id !== sessionId);
      get().commitWithUndo({ sessions }, i18n.t('sessionEditor.deleted'));
    },
  };
}

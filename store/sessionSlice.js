import { MAX_SESSION_COUNT } from '../services/limits';
import { createManualSession } from '../services/sessions/sessionEditing';
import { upsertRecord } from '../utils/records';
import { toWallClock } from '../utils/times';

export function createSessionSlice({ get }) {
  return {
    /** Returns an unsaved manual session on `date`, or null at MAX_SESSION_COUNT. */
    createSessionDraft(date) {
      if (get().sessions.length >= MAX_SESSION_COUNT) return null;
      return createManualSession(date, get(), toWallClock(new Date()));
    },

    saveSession(session) {
      const { sessions, commitChanges } = get();
      commitChanges({ sessions: upsertRecord(sessions, session) }, { isUndoable: true });
    },

    setSessionStatus(sessionIds, status) {
      const { sessions, commitChanges } = get();
      const changedIds = new Set(sessionIds);
      const nextSessions = sessions.map((session) =>
        changedIds.has(session.id) ? { ...session, status } : session,
      );
      commitChanges({ sessions: nextSessions }, { isUndoable: true });
    },

    deleteSession(sessionId) {
      const { sessions, commitChanges } = get();
      commitChanges(
        { sessions: sessions.filter(({ id }) => id !== sessionId) },
        { isUndoable: true },
      );
    },
  };
}

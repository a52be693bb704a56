import { i18n } from '../i18n/i18n';
import { getReopenedStatus } from '../services/completion/completionRule';
import { changeSessionStatuses, upsertSession } from '../services/completion/sessionChanges';
import { findById, upsertRecords } from '../utils/records';

export function createSessionSlice({ get }) {
  /** Returns the toast's "How did it go?" when `changes` complete a session that has topics. */
  function getReviewAction(changes, sessionId) {
    const { status, topicIds } = findById(changes.sessions, sessionId);
    const wasDone = findById(get().sessions, sessionId)?.status === 'done';
    if (wasDone || status !== 'done' || !topicIds?.length) return undefined;
    return {
      label: i18n.t('topics.review.title'),
      onPress: () => get().openSessionReview([sessionId]),
    };
  }

  return {
    /** Adds or replaces `session`. Returns false at a limit. */
    saveSession(session, formatter) {
      const changes = upsertSession(get(), session, new Date());
      return get().commitWithUndo(
        changes,
        i18n.t('sessionEditor.saved', { date: formatter.formatDate(session.date) }),
        getReviewAction(changes, session.id),
      );
    },

    /**
     * Ticks or unticks a session. The checkbox reverts the change, so a toast shows only to offer
     * "How did it go?".
     */
    setSessionDone(sessionId, isDone) {
      const status = isDone ? 'done' : getReopenedStatus(findById(get().sessions, sessionId));
      const changes = changeSessionStatuses(get(), { sessionIds: [sessionId], status }, new Date());
      const reviewAction = getReviewAction(changes, sessionId);
      if (reviewAction) get().commitWithUndo(changes, i18n.t('progress.ticked'), reviewAction);
      else get().commitChanges(changes);
    },

    markMissedSessions(sessionIds, status) {
      const changes = changeSessionStatuses(get(), { sessionIds, status }, new Date());
      get().commitWithUndo(
        changes,
        i18n.t(`missed.marked.${status}`, { count: sessionIds.length }),
        sessionIds.length === 1 ? getReviewAction(changes, sessionIds[0]) : undefined,
      );
    },

    /** Deletes the session. Its logs remain, as extra study. */
    deleteSession(sessionId) {
      const { sessions, logs, commitWithUndo } = get();
      const unlinkedLogs = logs
        .filter((log) => log.sessionId === sessionId)
        .map((log) => ({ ...log, sessionId: null }));
      commitWithUndo(
        {
          sessions: sessions.filter(({ id }) => id !== sessionId),
          logs: upsertRecords(logs, unlinkedLogs),
        },
        i18n.t('sessionEditor.deleted'),
      );
    },
  };
}

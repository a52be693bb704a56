import { i18n } from '../i18n/i18n';
import { snapshotMissedSessions } from '../services/topics/snapshotMissedSessions';
import { appendTopics, removeTopic, swapTopic } from '../services/topics/topicEditing';
import { toDateString } from '../utils/dates';
import { findById, upsertRecord, upsertRecords } from '../utils/records';
import { selectTopicLookup } from './selectTopicLookup';

/** Changes topics, and opens and saves "How did it go?". */
export function createTopicSlice({ set, get }) {
  return {
    /** Adds a topic for each of `titles`, which have passed `checkTopicList`. */
    addTopics({ subjectId, examId, titles }) {
      const topics = appendTopics(get().topics, { subjectId, examId, titles });
      return get().commitWithUndo({ topics }, i18n.t('topics.add.done', { count: titles.length }));
    },

    /** Applies `changes` to a topic's `title`, `examId` or `confidence`. */
    updateTopic(topicId, changes) {
      const topic = { ...findById(get().topics, topicId), ...changes };
      get().commitChanges({ topics: upsertRecord(get().topics, topic) });
    },

    /** Moves a topic up (`offset` -1) or down (1) among those of its exam. */
    moveTopic(topicId, offset) {
      const topic = findById(get().topics, topicId);
      get().commitChanges({ topics: swapTopic(get().topics, topic, offset) });
    },

    /** Stores `today`, with the topics that sessions have shown since the previous such date. */
    recordOpenedDate(today) {
      const { appSettings, commitOutsideUndo } = get();
      const { lastOpenedDate = today } = appSettings;
      commitOutsideUndo({
        sessions: snapshotMissedSessions(get(), { lastOpenedDate, today }),
        appSettings: { ...appSettings, lastOpenedDate: today },
      });
    },

    deleteTopic(topicId) {
      const { topics, commitWithUndo } = get();
      const { title } = findById(topics, topicId);
      commitWithUndo(removeTopic(get(), topicId), i18n.t('topics.editor.deleted', { title }));
    },

    /** `{ sessions, subject, topics, savedMinutes }` until the sheet has opened, otherwise null. */
    sessionReviewRequest: null,

    /**
     * Opens one "How did it go?" for `sessionIds`, which share a subject, if they have topics.
     * `savedMinutes` is the time that Stop has just saved.
     */
    openSessionReview(sessionIds, savedMinutes = null) {
      const sessions = sessionIds.flatMap((id) => findById(get().sessions, id) ?? []);
      const { getSessionTopics } = selectTopicLookup(get(), toDateString(new Date()));
      const topics = [...new Set(sessions.flatMap((session) => getSessionTopics(session).topics))];
      if (topics.length === 0) return;
      const subject = findById(get().subjects, sessions[0].subjectId);
      set({ sessionReviewRequest: { sessions, subject, topics, savedMinutes } });
    },

    clearSessionReviewRequest() {
      set({ sessionReviewRequest: null });
    },

    /** Stores the rated `topics`, and `note` on the last of `sessionIds` and on any other without one. */
    saveSessionReview(sessionIds, { topics, note }) {
      const { sessions } = get();
      const notedSessions = sessionIds
        .map((id) => findById(sessions, id))
        .filter((session) => session.id === sessionIds.at(-1) || session.note === null)
        .map((session) => ({ ...session, note: note.trim() || null }));
      get().commitChanges({
        topics: upsertRecords(get().topics, topics),
        sessions: upsertRecords(sessions, notedSessions),
      });
    },
  };
}

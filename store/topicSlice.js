import { toDateString } from '../utils/dates';
import { findById, upsertRecord } from '../utils/records';
import { selectTopicLookup } from './selectTopicLookup';

/** Changes topics, and opens and saves "How did it go?". */
export function createTopicSlice({ set, get }) {
  return {
    /** `{ session, subject, topics, savedMinutes }` until the sheet has opened, otherwise null. */
    sessionReviewRequest: null,

    /** Opens "How did it go?". `savedMinutes` is the length of the log that Stop has just saved. */
    openSessionReview(sessionId, savedMinutes = null) {
      const session = findById(get().sessions, sessionId);
      if (!session) return;
      const subject = findById(get().subjects, session.subjectId);
      const lookup = selectTopicLookup(get(), toDateString(new Date()));
      const { topics } = lookup.getSessionTopics(session);
      set({ sessionReviewRequest: { session, subject, topics, savedMinutes } });
    },

    clearSessionReviewRequest() {
      set({ sessionReviewRequest: null });
    },

    /** Stores the rated `topics` and the text of the session's `note`. */
    saveSessionReview(sessionId, { topics, note }) {
      const session = { ...findById(get().sessions, sessionId), note: note.trim() || null };
      get().commitChanges({
        topics: topics.reduce(upsertRecord, get().topics),
        sessions: upsertRecord(get().sessions, session),
      });
    },
  };
}

const MAX_GAP_DAYS = 6;
// Where time is scarce, every subject would always be overdue and weights would have no effect.
// A subject therefore also waits for this many sessions per competing subject.
const GAP_SESSIONS_PER_SUBJECT = 1.5;

/** Tracks when each subject was last studied, in `countedSessions` or in a new session. */
export function createGapTracker(subjects, countedSessions) {
  // Latest first, so that `pop` returns them in start order.
  const unrecordedSessions = [...countedSessions].reverse();
  // `{ dayIndex, sessionNumber }` by `subject.index`.
  let lastSessions = null;
  let sessionCount = 0;

  function recordSession(subject, dayIndex) {
    // A subject that has had no session waits from the day before the first session of any.
    lastSessions ??= subjects.map(() => ({ dayIndex: dayIndex - 1, sessionNumber: 0 }));
    sessionCount += 1;
    lastSessions[subject.index] = { dayIndex, sessionNumber: sessionCount };
  }

  function selectLessRecent(best, subject) {
    const isLessRecent =
      lastSessions[subject.index].sessionNumber < lastSessions[best.index].sessionNumber;
    return isLessRecent ? subject : best;
  }

  return {
    recordSession,

    startDay(dayIndex) {
      while (unrecordedSessions.length > 0 && unrecordedSessions.at(-1).dayIndex <= dayIndex) {
        const session = unrecordedSessions.pop();
        recordSession(session.subject, session.dayIndex);
      }
    },

    /** Returns the candidate that has waited longest, if it is overdue, else null. */
    findOverdueSubject(candidates, dayIndex) {
      if (!lastSessions) return null;
      const subject = candidates.reduce(selectLessRecent);
      const lastSession = lastSessions[subject.index];
      const isOverdue =
        dayIndex - lastSession.dayIndex >= MAX_GAP_DAYS &&
        sessionCount - lastSession.sessionNumber >= candidates.length * GAP_SESSIONS_PER_SUBJECT;
      return isOverdue ? subject : null;
    },
  };
}

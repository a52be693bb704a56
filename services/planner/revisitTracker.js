const REVISIT_DAYS = 6;
// Where time is scarce, every subject would always be overdue and weights would have no effect.
// A subject therefore also waits for this many sessions per competing subject.
const REVISIT_SESSIONS_PER_SUBJECT = 1.5;

/** Tracks when each subject was last studied, in `countedSessions` or in a new session. */
export function createRevisitTracker(subjects, countedSessions) {
  // Latest first, so that `pop` returns them in start order.
  const unrecordedSessions = [...countedSessions].reverse();
  // `{ dayIndex, sessionNumber }` by `subject.index`.
  let lastVisits = null;
  let sessionCount = 0;

  function recordSession(subject, dayIndex) {
    // A subject that has had no session waits from the day before the first session of any.
    lastVisits ??= subjects.map(() => ({ dayIndex: dayIndex - 1, sessionNumber: 0 }));
    sessionCount += 1;
    lastVisits[subject.index] = { dayIndex, sessionNumber: sessionCount };
  }

  function selectLessRecent(best, subject) {
    const isLessRecent =
      lastVisits[subject.index].sessionNumber < lastVisits[best.index].sessionNumber;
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
      if (!lastVisits) return null;
      const subject = candidates.reduce(selectLessRecent);
      const lastVisit = lastVisits[subject.index];
      const isOverdue =
        dayIndex - lastVisit.dayIndex >= REVISIT_DAYS &&
        sessionCount - lastVisit.sessionNumber >= candidates.length * REVISIT_SESSIONS_PER_SUBJECT;
      return isOverdue ? subject : null;
    },
  };
}

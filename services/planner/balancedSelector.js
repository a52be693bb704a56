import { createFairQueue } from './fairQueue';
import { reserveExamSessions } from './reserveExamSessions';
import { createRevisitTracker } from './revisitTracker';

// Older sessions are ignored, so that an earlier exam season does not count against a subject.
const HISTORY_DAYS = 84;

/**
 * Books the sessions reserved for exams, then selects an overdue subject if there is one, and
 * otherwise shares time in proportion to weight.
 */
export function createBalancedSelector({ subjects, days, receivedSessions, timeline, breakMin }) {
  const recentSessions = receivedSessions.filter(
    ({ date }) => timeline.getDayIndex(date) >= -HISTORY_DAYS,
  );
  const getReservedSubjects = reserveExamSessions({ subjects, days, breakMin });
  const revisitTracker = createRevisitTracker(subjects, recentSessions, timeline);
  const fairQueue = createFairQueue(subjects, recentSessions);

  return {
    startDay(dayIndex, daySubjects) {
      revisitTracker.startDay(dayIndex);
      fairQueue.startDay(dayIndex, daySubjects);
      return getReservedSubjects(dayIndex);
    },

    selectSubject: (candidates, dayIndex) =>
      revisitTracker.findOverdueSubject(candidates, dayIndex) ??
      fairQueue.selectSubject(candidates),

    recordSession(subject, dayIndex) {
      revisitTracker.recordSession(subject, dayIndex);
      fairQueue.recordSession(subject);
    },
  };
}

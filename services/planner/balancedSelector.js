import { indexById, sortByStart } from '../../utils/records';
import { createFairQueue } from './fairQueue';
import { listReservationRequests } from './reservationRequests';
import { reserveExamSessions } from './reserveExamSessions';
import { createGapTracker } from './gapTracker';

// Older sessions are ignored, so that an earlier exam season does not count against a subject.
const HISTORY_DAYS = 84;

/** Returns `{ subject, dayIndex, minutes }` for recent and upcoming sessions, in start order. */
function listCountedSessions(creditedSessions, subjects, { getDayIndex }) {
  const subjectsById = indexById(subjects);
  const countedSessions = creditedSessions.filter(
    ({ subjectId, date }) => subjectsById.has(subjectId) && getDayIndex(date) >= -HISTORY_DAYS,
  );
  return sortByStart(countedSessions).map(({ subjectId, date, minutes }) => ({
    subject: subjectsById.get(subjectId),
    dayIndex: getDayIndex(date),
    minutes,
  }));
}

/**
 * Books the sessions reserved for exams, then selects an overdue subject if there is one, and
 * otherwise shares time in proportion to weight.
 */
export function createBalancedSelector({ subjects, days, creditedSessions, timeline, breakMin }) {
  const countedSessions = listCountedSessions(creditedSessions, subjects, timeline);
  const requests = listReservationRequests(subjects, days, countedSessions);
  const getReservedSubjects = reserveExamSessions(requests, days, breakMin);
  const gapTracker = createGapTracker(subjects, countedSessions);
  const fairQueue = createFairQueue(subjects, countedSessions);

  return {
    startDay(dayIndex, daySubjects) {
      gapTracker.startDay(dayIndex);
      fairQueue.startDay(dayIndex, daySubjects);
      return getReservedSubjects(dayIndex);
    },

    selectSubject: (candidates, dayIndex) =>
      gapTracker.findOverdueSubject(candidates, dayIndex) ?? fairQueue.selectSubject(candidates),

    recordSession(subject, dayIndex) {
      gapTracker.recordSession(subject, dayIndex);
      fairQueue.recordSession(subject);
    },
  };
}

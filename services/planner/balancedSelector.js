import { indexById, sortByStart } from '../../utils/records';
import { createFairQueue } from './fairQueue';
import { listReservationRequests } from './reservationRequests';
import { reserveExamSessions } from './reserveExamSessions';
import { createRevisitTracker } from './revisitTracker';

// Older sessions are ignored, so that an earlier exam season does not count against a subject.
const HISTORY_DAYS = 84;

/** Returns `{ subject, dayIndex, minutes }` for recent and upcoming sessions, in start order. */
function listCountedSessions(receivedSessions, subjects, { getDayIndex }) {
  const subjectsById = indexById(subjects);
  const countedSessions = receivedSessions.filter(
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
export function createBalancedSelector({ subjects, days, receivedSessions, timeline, breakMin }) {
  const countedSessions = listCountedSessions(receivedSessions, subjects, timeline);
  const requests = listReservationRequests(subjects, days, countedSessions);
  const getReservedSubjects = reserveExamSessions(requests, days, breakMin);
  const revisitTracker = createRevisitTracker(subjects, countedSessions);
  const fairQueue = createFairQueue(subjects, countedSessions);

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

import { findById, sortByStart, sumMinutes } from '../../utils/records';
import { doRangesOverlap } from '../../utils/timeRanges';
import { getDayAvailability } from '../availability/dayAvailability';
import { getExamRange } from '../exams/examSchedule';
import { listActiveSessionsOn } from './openRanges';
import { getSessionRange, getSessionStatus, usesDailyMaximum } from './sessionStatus';

const NO_CONFLICTS = {
  sessions: [],
  exams: [],
  busyRanges: [],
  isDayOff: false,
  isMovedToPast: false,
  exceededLimit: null,
};

function hasNewStart(session, storedSessions) {
  const storedSession = findById(storedSessions, session.id);
  return session.date !== storedSession?.date || session.startTime !== storedSession.startTime;
}

/**
 * Returns what saving `session` would conflict with in `data`, a plan input.
 * `exceededLimit` is `{ dayMinutes, maxDailyMin }` or null. Skipped sessions take no time, and a
 * day off or busy time concerns only a session that is still to come.
 */
export function findSessionConflicts(session, data, wallClock) {
  const status = getSessionStatus(session, wallClock);
  if (status === 'skipped') return NO_CONFLICTS;

  const overlapsSession = (range) => doRangesOverlap(range, getSessionRange(session));
  const otherSessions = listActiveSessionsOn(data.sessions, session.date).filter(
    ({ id }) => id !== session.id,
  );
  const timedExams = data.exams.filter((exam) => exam.date === session.date && exam.startTime);
  const countedSessions = otherSessions.filter((other) =>
    usesDailyMaximum(other, wallClock, data.timedSessionId),
  );
  const dayMinutes = sumMinutes(countedSessions) + session.minutes;
  const { maxDailyMin, isDayOff, busyRanges } = getDayAvailability(data, session.date);

  return {
    sessions: sortByStart(otherSessions).filter((other) => overlapsSession(getSessionRange(other))),
    exams: timedExams.filter((exam) => overlapsSession(getExamRange(exam))),
    busyRanges: status === 'planned' ? busyRanges.filter(overlapsSession) : [],
    isDayOff: status === 'planned' && isDayOff,
    isMovedToPast: status === 'missed' && hasNewStart(session, data.sessions),
    exceededLimit: dayMinutes > maxDailyMin ? { dayMinutes, maxDailyMin } : null,
  };
}

import { sortByStart } from '../../utils/records';
import { toMinuteOfDay } from '../../utils/times';
import { findNextExam, getSubjectExams } from '../exams/examSchedule';
import { getSessionStatus } from './sessionStatus';

/** Returns the earliest planned session that has not ended at `wallClock`, or null. */
export function findNextSession(sessions, wallClock) {
  const plannedSessions = sessions.filter(
    (session) => getSessionStatus(session, wallClock) === 'planned',
  );
  return sortByStart(plannedSessions)[0] ?? null;
}

export function listMissedSessions(sessions, wallClock, timedSessionId) {
  return sessions.filter(
    (session) => getSessionStatus(session, wallClock, timedSessionId) === 'missed',
  );
}

/** Returns the exam that `session` prepares for: its subject's next one, or null. */
export function findTargetExam(session, exams) {
  const sessionStart = { date: session.date, minuteOfDay: toMinuteOfDay(session.startTime) };
  return findNextExam(getSubjectExams(exams, session.subjectId), sessionStart);
}

/** Returns the 1-based `position` of `session` among the `total` that its subject has not skipped. */
export function getSessionPosition(session, sessions) {
  const subjectSessions = sortByStart(
    sessions.filter(
      ({ id, subjectId, status }) =>
        id === session.id || (subjectId === session.subjectId && status !== 'skipped'),
    ),
  );
  return {
    position: subjectSessions.findIndex(({ id }) => id === session.id) + 1,
    total: subjectSessions.length,
  };
}

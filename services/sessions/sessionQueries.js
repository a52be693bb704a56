import { memoize } from '../../utils/memoize';
import { sortByStart } from '../../utils/records';
import { areExamsFinished, findNextExam, getSubjectExams } from '../exams/examSchedule';
import { findCurrentSeasonStart, isInSeason } from '../seasons/seasons';
import { getSessionStart, getSessionStatus } from './sessionStatus';

/** Returns the earliest planned session that has not ended at `wallClock`, or null. */
export function findNextSession(sessions, wallClock) {
  const plannedSessions = sessions.filter(
    (session) => getSessionStatus(session, wallClock) === 'planned',
  );
  return sortByStart(plannedSessions)[0] ?? null;
}

/**
 * Returns the missed sessions of this season, except those of subjects whose exams are over. A new
 * season counts once it is due, so that adding its first exam does not bring the old sessions back.
 */
export function listMissedSessions({ sessions, exams, planSettings, timedSessionId }, wallClock) {
  const seasonStart = findCurrentSeasonStart({ exams, planSettings }, wallClock.date);
  const isSubjectFinished = memoize((subjectId) =>
    areExamsFinished(getSubjectExams(exams, subjectId), wallClock),
  );

  return sessions.filter(
    (session) =>
      getSessionStatus(session, wallClock, timedSessionId) === 'missed' &&
      isInSeason(session.date, seasonStart) &&
      !isSubjectFinished(session.subjectId),
  );
}

/** Returns the exam that `session` prepares for: its subject's next one, or null. */
export function findTargetExam(session, exams) {
  return findNextExam(getSubjectExams(exams, session.subjectId), getSessionStart(session));
}

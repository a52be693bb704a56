import { groupBy } from '../../utils/collections';
import { sumMinutes } from '../../utils/records';
import { toWallClock } from '../../utils/times';
import { getSessionStatus } from '../sessions/sessionStatus';

/**
 * Totals the sessions of `plan` that are still to be studied at `now`. `subjectTotals` has
 * `{ subject, minutes }` for each of `subjects` that has any, most minutes first.
 */
export function summarizePlan(plan, subjects, now) {
  const wallClock = toWallClock(now);
  const sessions = [...plan.retainedSessions, ...plan.newSessions].filter(
    (session) => getSessionStatus(session, wallClock) === 'planned',
  );
  const sessionsBySubjectId = groupBy(sessions, (session) => session.subjectId);

  return {
    sessionCount: sessions.length,
    totalMinutes: sumMinutes(sessions),
    dayCount: new Set(sessions.map((session) => session.date)).size,
    subjectTotals: subjects
      .filter((subject) => sessionsBySubjectId.has(subject.id))
      .map((subject) => ({ subject, minutes: sumMinutes(sessionsBySubjectId.get(subject.id)) }))
      .sort((first, second) => second.minutes - first.minutes),
  };
}

import { createGroupLookup } from '../../utils/collections';
import { findById, indexById, sumMinutes } from '../../utils/records';
import { getSessionStatus } from '../sessions/sessionStatus';
import { listPlanSubjects } from './planSubjects';
import { createTimeline } from './timeline';

function createMinutesLookup(sessions) {
  const getSessions = createGroupLookup(sessions, (session) => session.subjectId);
  return (subjectId) => sumMinutes(getSessions(subjectId));
}

/**
 * Totals the sessions of the plan in `input` that are still to be studied, and compares them by id
 * with `previousSessions`. A session that replaces another is one change.
 *
 * `subjectTotals` has `{ subject, studiedMinutes, upcomingMinutes, changeMinutes }` for each subject
 * with an upcoming exam and any such minutes, in `sortIndex` order.
 */
export function summarizePlan(input, previousSessions) {
  const timeline = createTimeline(input.now);
  const isUpcoming = (session) =>
    getSessionStatus(session, timeline.wallClock, input.timedSessionId) === 'planned';
  const sessions = input.sessions.filter(isUpcoming);
  const oldSessions = previousSessions.filter(isUpcoming);
  const oldSessionsById = indexById(oldSessions);
  const keptCount = sessions.filter((session) => oldSessionsById.has(session.id)).length;
  const getMinutes = createMinutesLookup(sessions);
  const getOldMinutes = createMinutesLookup(oldSessions);

  return {
    sessionCount: sessions.length,
    totalMinutes: sumMinutes(sessions),
    dayCount: new Set(sessions.map((session) => session.date)).size,
    keptCount,
    changedCount: Math.max(sessions.length, oldSessions.length) - keptCount,
    changeMinutes: sumMinutes(sessions) - sumMinutes(oldSessions),
    subjectTotals: listPlanSubjects(input, input.sessions, timeline)
      .map(({ id, studiedMinutes, creditedMinutes }) => ({
        subject: findById(input.subjects, id),
        studiedMinutes,
        upcomingMinutes: creditedMinutes - studiedMinutes,
        changeMinutes: getMinutes(id) - getOldMinutes(id),
      }))
      .filter(
        (total) => total.studiedMinutes + total.upcomingMinutes > 0 || total.changeMinutes !== 0,
      ),
  };
}

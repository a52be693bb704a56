import { groupBy } from '../../utils/collections';
import { sumMinutes } from '../../utils/records';

function getSubjectProgress(subject, sessions, logs) {
  const loggedSessionIds = new Set(logs.map((log) => log.sessionId));
  return {
    subject,
    plannedMinutes: sumMinutes(sessions.filter(({ status }) => status !== 'skipped')),
    loggedMinutes: sumMinutes(logs),
    unloggedDoneMinutes: sumMinutes(
      sessions.filter(({ id, status }) => status === 'done' && !loggedSessionIds.has(id)),
    ),
  };
}

/**
 * Returns `{ subject, plannedMinutes, loggedMinutes, unloggedDoneMinutes }` for each of `subjects`.
 * Skipped sessions are not planned time. `unloggedDoneMinutes` totals done sessions with no log.
 */
export function listSubjectProgress({ subjects, sessions, logs }) {
  const sessionsBySubjectId = groupBy(sessions, (session) => session.subjectId);
  const logsBySubjectId = groupBy(logs, (log) => log.subjectId);

  return subjects.map((subject) =>
    getSubjectProgress(
      subject,
      sessionsBySubjectId.get(subject.id) ?? [],
      logsBySubjectId.get(subject.id) ?? [],
    ),
  );
}

import { sortByStart } from '../../utils/records';
import { hasSessionEnded } from './sessionStatus';

/** Returns today's next planned session of `subjectId`, else its first missed one, else null. */
export function findSessionToStudy(sessions, subjectId, wallClock) {
  const todaySessions = sortByStart(
    sessions.filter(
      (session) =>
        session.subjectId === subjectId &&
        session.status === 'planned' &&
        session.date === wallClock.date,
    ),
  );
  const nextSession = todaySessions.find((session) => !hasSessionEnded(session, wallClock));
  return nextSession ?? todaySessions[0] ?? null;
}

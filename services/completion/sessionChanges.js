// Each function returns the result of `applyStudyChange`.
import { findById } from '../../utils/records';
import { getLoggedMinutes, isLinkedToSession } from '../progress/sessionCompletion';
import { applyStudyChange } from './applyStudyChange';
import { applyStatus } from './completionRule';

/** Returns `session` with the `status` that the learner chose. */
function chooseStatus(session, status, { logs, timer }) {
  if (status === session.status) return session;
  // Topics that only a tick stored are assigned automatically again.
  const areTopicsReleased =
    session.status === 'done' &&
    !session.locked &&
    session.id !== timer?.sessionId &&
    getLoggedMinutes(session, logs) === 0;
  return applyStatus(areTopicsReleased ? { ...session, topicIds: null } : session, status);
}

/** Gives `status` to each session of `sessionIds`. 'done' is a tick by hand. */
export function changeSessionStatuses(data, { sessionIds, status }, now) {
  const changedIds = new Set(sessionIds);
  const savedSessions = data.sessions
    .filter(({ id }) => changedIds.has(id))
    .map((session) => chooseStatus(session, status, data));
  return applyStudyChange(data, { savedSessions }, now);
}

/**
 * Returns the change that gives `previousSession` the subject of `session`. The logs of a session
 * that stays done follow it; those of any other remain with their subject, as extra study.
 */
function changeSubject(previousSession, session, { logs, topics }) {
  const isDone = previousSession.status === 'done' && session.status === 'done';
  const logChanges = isDone ? { subjectId: session.subjectId } : { sessionId: null };
  const hasOwnTopics = session.topicIds?.some(
    (id) => findById(topics, id)?.subjectId === session.subjectId,
  );

  return {
    savedSessions: [hasOwnTopics ? session : { ...session, topicIds: null }],
    savedLogs: logs
      .filter((log) => isLinkedToSession(log, previousSession))
      .map((log) => ({ ...log, ...logChanges })),
  };
}

/** Adds the editor's `draft`, or replaces the session that has its id. */
export function upsertSession(data, draft, now) {
  const previousSession = findById(data.sessions, draft.id) ?? { ...draft, status: 'planned' };
  const session = chooseStatus({ ...draft, status: previousSession.status }, draft.status, data);
  const change =
    previousSession.subjectId === session.subjectId
      ? { savedSessions: [session] }
      : changeSubject(previousSession, session, data);
  return applyStudyChange(data, change, now);
}

import { createGroupLookup } from '../../utils/collections';
import { indexById, upsertRecords } from '../../utils/records';
import { getLogDate } from '../progress/logTimes';
import { storeSessionTopics } from '../topics/storeSessionTopics';
import { applyCompletionRule } from './completionRule';
import { linkOverlappingLogs } from './linkOverlappingLogs';

/** Returns a function from each of `sessionIds` to its `{ session, logs }`. */
function createSessionLookup({ sessions, logs }, sessionIds) {
  const sessionsById = indexById(sessions.filter(({ id }) => sessionIds.has(id)));
  const getSessionLogs = createGroupLookup(
    logs.filter((log) => sessionIds.has(log.sessionId)),
    (log) => log.sessionId,
  );
  return (id) => ({ session: sessionsById.get(id), logs: getSessionLogs(id) });
}

/** Returns `{ previousSession, session }` for each of `sessionIds` that exists, after the rule. */
function listOutcomes(previousData, data, sessionIds) {
  const getPrevious = createSessionLookup(previousData, sessionIds);
  const getCurrent = createSessionLookup(data, sessionIds);

  return [...sessionIds]
    .filter((id) => getCurrent(id).session)
    .map((id) => ({
      previousSession: getPrevious(id).session,
      session: applyCompletionRule(getPrevious(id), getCurrent(id)),
    }));
}

/** Returns the `topics`, and the `sessions` of `outcomes` with the topics that they showed. */
function storeShownTopics(data, outcomes, now) {
  if (data.topics.length === 0 || outcomes.length === 0) {
    return { sessions: [], topics: data.topics };
  }

  const shownSessions = outcomes.map(({ session, previousSession = session }) => ({
    ...session,
    status: 'planned',
    date: previousSession.date,
    startTime: previousSession.startTime,
  }));
  const subjectIds = new Set(shownSessions.map(({ subjectId }) => subjectId));
  const subjectSessions = data.sessions.filter(({ subjectId }) => subjectIds.has(subjectId));
  const { sessions, topics } = storeSessionTopics(
    { ...data, sessions: upsertRecords(subjectSessions, shownSessions) },
    shownSessions.map(({ id }) => id),
    now,
  );
  const storedById = indexById(sessions);
  const addTopicIds = ({ session }) => ({
    ...session,
    topicIds: storedById.get(session.id).topicIds,
  });
  return { sessions: outcomes.map(addTopicIds), topics };
}

/**
 * Adds or replaces `savedSessions` and `savedLogs` in `data`, removes `removedLog`, and returns the
 * `{ sessions, logs, topics }` to commit. Each session that this affects follows the completion
 * rule, and stores its topics once it is done or has a log.
 */
export function applyStudyChange(data, { savedSessions = [], savedLogs = [], removedLog }, now) {
  const changedLogIds = new Set([removedLog?.id, ...savedLogs.map(({ id }) => id)]);
  const previousLogs = data.logs.filter(({ id }) => changedLogIds.has(id));
  const keptLogs = removedLog ? data.logs.filter(({ id }) => id !== removedLog.id) : data.logs;

  const sessions = upsertRecords(data.sessions, savedSessions);
  const logs = linkOverlappingLogs(
    { sessions, logs: upsertRecords(keptLogs, savedLogs) },
    new Set([...savedSessions.map(({ date }) => date), ...savedLogs.map(getLogDate)]),
  );

  const affectedIds = new Set([
    ...savedSessions.map(({ id }) => id),
    ...[...previousLogs, ...savedLogs].flatMap((log) => log.sessionId ?? []),
  ]);
  const outcomes = listOutcomes(data, { sessions, logs }, affectedIds);
  const studiedOutcomes = outcomes.filter(
    ({ previousSession, session }) =>
      previousSession?.status !== 'done' &&
      (session.status === 'done' || savedLogs.some((log) => log.sessionId === session.id)),
  );
  const stored = storeShownTopics(data, studiedOutcomes, now);
  const changedSessions = [...outcomes.map(({ session }) => session), ...stored.sessions];

  return { sessions: upsertRecords(sessions, changedSessions), logs, topics: stored.topics };
}

import { toDateString } from '../../utils/dates';
import { upsertRecords } from '../../utils/records';
import { createShownTopicsLookup } from './createShownTopicsLookup';

/** Returns the topics in progress that `session` carries on: those last studied before it. */
function listCarriedTopics(session, { topics, sessions, logs = [] }) {
  const isStudiedSince = (other) =>
    (other.status === 'done' || logs.some((log) => log.sessionId === other.id)) &&
    other.date + other.startTime >= session.date + session.startTime;

  return topics.filter(
    ({ id, isInProgress }) =>
      isInProgress &&
      session.topicIds.includes(id) &&
      !sessions.some((other) => other.topicIds?.includes(id) && isStudiedSince(other)),
  );
}

/**
 * Returns `{ sessions, topics }` in which each planned session of `sessionIds` has stored the
 * topics that it shows, and those that it carries on are no longer in progress. `data` is the
 * state before the sessions are timed or marked done. An unchanged collection keeps its identity.
 */
export function storeSessionTopics(data, sessionIds, now) {
  const getShownTopicIds = createShownTopicsLookup(data, toDateString(now));
  const requestedIds = new Set(sessionIds);
  const changedSessions = data.sessions
    .filter(({ id, status }) => status === 'planned' && requestedIds.has(id))
    .map((session) => ({ ...session, topicIds: getShownTopicIds(session) }))
    .filter(({ topicIds }) => topicIds.length > 0);
  const changedTopics = changedSessions
    .flatMap((session) => listCarriedTopics(session, data))
    .map((topic) => ({ ...topic, isInProgress: false }));

  return {
    sessions: upsertRecords(data.sessions, changedSessions),
    topics: upsertRecords(data.topics, changedTopics),
  };
}

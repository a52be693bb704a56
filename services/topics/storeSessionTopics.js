import { groupBy } from '../../utils/collections';
import { toDateString } from '../../utils/dates';
import { sortByStart, upsertRecords } from '../../utils/records';
import { toMinuteOfDay, toWallClock } from '../../utils/times';
import { assignSubjectTopics } from './assignment/assignSubjectTopics';
import { createInputGetter } from './assignment/createInputGetter';

/** Returns `input` as it stood on the past `date`, when the later sessions were still ahead. */
function rewindInput(input, date) {
  const isPicked = (session) => session.status === 'planned' && session.locked;
  const isUntouched = (session) => session.status === 'planned' && !session.topicIds;
  const sessions = input.sessions.map((session) =>
    session.date <= date || isUntouched(session) || isPicked(session)
      ? session
      : { ...session, status: 'planned', topicIds: null },
  );
  return { ...input, sessions, today: date };
}

/** Returns the topic ids that the planned `session` shows, or showed on its day. */
function getShownTopicIds(session, input) {
  const dayInput = session.date < input.today ? rewindInput(input, session.date) : input;
  const assignment = assignSubjectTopics(dayInput).find((item) => item.session.id === session.id);
  return assignment?.topics.map((topic) => topic.id) ?? [];
}

/** Returns the topics in progress that `session` carries on: those last studied before it. */
function listCarriedTopics(session, { topics, sessions, loggedSessionIds }) {
  const isStudiedSince = (other) =>
    (other.status === 'done' || loggedSessionIds.has(other.id)) &&
    other.date + other.startTime >= session.date + session.startTime;

  return topics.filter(
    ({ id, isInProgress }) =>
      isInProgress &&
      session.topicIds.includes(id) &&
      !sessions.some((other) => other.topicIds?.includes(id) && isStudiedSince(other)),
  );
}

/** Returns the changed `{ session, topics }` for `sessions` of one subject, studied in order. */
function listSubjectChanges(sessions, initialInput) {
  if (initialInput.topics.length === 0) return [];
  const changes = [];
  let input = initialInput;

  for (const plannedSession of sortByStart(sessions)) {
    const topicIds = getShownTopicIds(plannedSession, input);
    if (topicIds.length === 0) continue;
    const session = { ...plannedSession, topicIds };
    const topics = listCarriedTopics(session, input).map((topic) => ({
      ...topic,
      isInProgress: false,
    }));
    changes.push({ session, topics });
    input = {
      ...input,
      sessions: upsertRecords(input.sessions, [{ ...session, status: 'done' }]),
      topics: upsertRecords(input.topics, topics),
    };
  }
  return changes;
}

/**
 * Returns `{ sessions, topics }` in which each planned session of `sessionIds` has stored the
 * topics that it shows, and those that it carries on are no longer in progress. `data` is the
 * state before the sessions are timed or marked done. An unchanged collection keeps its identity.
 */
export function storeSessionTopics(data, sessionIds, now) {
  const getInput = createInputGetter(data, toDateString(now));
  const requestedIds = new Set(sessionIds);
  const sessions = data.sessions.filter(
    ({ id, status }) => status === 'planned' && requestedIds.has(id),
  );
  const changes = [...groupBy(sessions, (session) => session.subjectId)].flatMap(
    ([subjectId, subjectSessions]) => listSubjectChanges(subjectSessions, getInput(subjectId)),
  );
  const changedSessions = changes.map((change) => change.session);
  const changedTopics = changes.flatMap((change) => change.topics);

  return {
    sessions: upsertRecords(data.sessions, changedSessions),
    topics: upsertRecords(data.topics, changedTopics),
  };
}

/**
 * Returns `data.sessions` with the topics stored on each planned session of `subjectId` that ended
 * earlier today. A change to the subject's topics then redirects only what follows.
 */
export function storeEndedSessionTopics(data, subjectId, now) {
  const { date: today, minuteOfDay } = toWallClock(now);
  const hasEndedUnstored = (session) =>
    session.date === today &&
    session.subjectId === subjectId &&
    session.status === 'planned' &&
    !session.topicIds &&
    toMinuteOfDay(session.startTime) + session.minutes <= minuteOfDay;
  if (!data.sessions.some(hasEndedUnstored)) return data.sessions;

  const endedSessions = assignSubjectTopics(createInputGetter(data, today)(subjectId))
    .filter(({ session, topics }) => hasEndedUnstored(session) && topics.length > 0)
    .map(({ session, topics }) => ({ ...session, topicIds: topics.map((topic) => topic.id) }));
  return upsertRecords(data.sessions, endedSessions);
}

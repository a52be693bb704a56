import { memoize } from '../../utils/memoize';
import { findById, indexById } from '../../utils/records';
import { assignSubjectTopics } from './assignment/assignSubjectTopics';
import { areInputsEqual, createInputLookup } from './assignment/createInputLookup';
import { listShownTopicIds } from './createShownTopicsLookup';

/** The result of `getSessionTopics` for a session without topics. */
export const NO_SESSION_TOPICS = {
  topics: [],
  reason: null,
  lastStudiedDate: null,
  latestNote: null,
};

const NO_PROGRESS = { doneCount: 0, lastStudiedDate: null, nextDate: null };

/** Returns `{ session, topics, reason }` for each session of `input` with topics, in time order. */
function listAssignments(input) {
  if (input.topics.length === 0) return [];
  const topicsById = indexById(input.topics);
  const assignmentsBySessionId = new Map(
    assignSubjectTopics(input).map((assignment) => [assignment.session.id, assignment]),
  );
  const toStoredAssignment = (session) => ({
    session,
    topics: (session.topicIds ?? []).map((id) => topicsById.get(id)).filter(Boolean),
    reason: 'stored',
  });

  return input.sessions
    .map((session) => assignmentsBySessionId.get(session.id) ?? toStoredAssignment(session))
    .filter(({ topics }) => topics.length > 0);
}

function indexSubject(input) {
  const assignments = listAssignments(input);
  const entriesBySessionId = new Map();
  const noteIndexesByTopicId = new Map();
  const progressByTopicId = new Map(input.topics.map(({ id }) => [id, { ...NO_PROGRESS }]));

  assignments.forEach(({ session, topics, reason }, index) => {
    const noteIndex = Math.max(...topics.map(({ id }) => noteIndexesByTopicId.get(id) ?? -1));
    entriesBySessionId.set(session.id, {
      topics,
      reason,
      lastStudiedDate: progressByTopicId.get(topics[0].id).lastStudiedDate,
      latestNote: noteIndex === -1 ? null : assignments[noteIndex].session.note,
    });

    for (const { id } of topics) {
      const progress = progressByTopicId.get(id);
      if (session.note) noteIndexesByTopicId.set(id, index);
      if (session.status === 'done') {
        progress.doneCount += 1;
        progress.lastStudiedDate = session.date;
      } else if (session.status === 'planned' && session.date >= input.today) {
        progress.nextDate ??= session.date;
      }
    }
  });
  return { entriesBySessionId, progressByTopicId };
}

/**
 * Returns a function from a session's id to the entry with the topics that it showed, if it is a
 * missed session of `input`. These cover nothing, and each is assigned on first use.
 */
function createMissedEntryLookup(input) {
  const missedSessionsById = indexById(
    input.sessions.filter(({ status, date }) => status === 'planned' && date < input.today),
  );

  return memoize((sessionId) => {
    const session = missedSessionsById.get(sessionId);
    if (!session) return null;
    const topics = listShownTopicIds(session, input).map((id) => findById(input.topics, id));
    return { ...NO_SESSION_TOPICS, topics };
  });
}

/**
 * Answers questions about the topics in `data`. Each subject is assigned on first use. Lookups that
 * share `indexCache` return the same objects for a subject whose records are unchanged.
 */
export function createTopicLookup(data, today, indexCache = new Map()) {
  const getInput = createInputLookup(data, today);
  const getSubjectIndex = memoize((subjectId) => {
    const input = getInput(subjectId);
    const cachedIndex = indexCache.get(subjectId);
    if (cachedIndex && areInputsEqual(cachedIndex.input, input)) return cachedIndex;

    const index = {
      input,
      ...indexSubject(input),
      findMissedEntry: createMissedEntryLookup(input),
    };
    indexCache.set(subjectId, index);
    return index;
  });

  return {
    /**
     * Returns `{ topics, reason, lastStudiedDate, latestNote }`. `topics` are stored or assigned.
     * The date is that of the first topic, and the note is from an earlier session of any of them.
     */
    getSessionTopics({ id, subjectId }) {
      const { entriesBySessionId, findMissedEntry } = getSubjectIndex(subjectId);
      return entriesBySessionId.get(id) ?? findMissedEntry(id) ?? NO_SESSION_TOPICS;
    },

    /** Returns `{ doneCount, lastStudiedDate, nextDate }` for the current season. */
    getTopicProgress: (topic) =>
      getSubjectIndex(topic.subjectId).progressByTopicId.get(topic.id) ?? NO_PROGRESS,
  };
}

/** Returns how many of `topics` have a done session in the current season. */
export function countStudiedTopics(topics, lookup) {
  return topics.filter((topic) => lookup.getTopicProgress(topic).doneCount > 0).length;
}

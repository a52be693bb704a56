import { createId, upsertRecords } from '../../utils/records';
import { getSubjectTopics } from './topicQueries';

/** Returns `topics` with one new topic for each of `titles`, at the end of the subject's list. */
export function appendTopics(topics, { subjectId, examId, titles }) {
  const lastSortIndex = getSubjectTopics(topics, subjectId).at(-1)?.sortIndex ?? -1;
  const newTopics = titles.map((title, index) => ({
    id: createId(),
    subjectId,
    examId,
    title,
    confidence: null,
    isInProgress: false,
    sortIndex: lastSortIndex + 1 + index,
  }));
  return [...topics, ...newTopics];
}

/** Returns the topics that are listed under the same exam as `topic`, in list order. */
export function getSiblingTopics(topics, { subjectId, examId }) {
  return getSubjectTopics(topics, subjectId).filter((topic) => topic.examId === examId);
}

/** Swaps `topic` with its sibling `offset` positions away. With no such sibling, returns `topics`. */
export function swapTopic(topics, topic, offset) {
  const siblings = getSiblingTopics(topics, topic);
  const sibling = siblings[siblings.indexOf(topic) + offset];
  if (!sibling) return topics;

  return upsertRecords(topics, [
    { ...topic, sortIndex: sibling.sortIndex },
    { ...sibling, sortIndex: topic.sortIndex },
  ]);
}

/** Returns `{ topics, sessions }` without `topicId`. A session left with no topic stores null. */
export function removeTopic({ topics, sessions }, topicId) {
  const holdsTopic = (session) => session.topicIds?.includes(topicId);

  function removeFromSession(session) {
    if (!holdsTopic(session)) return session;
    const topicIds = session.topicIds.filter((id) => id !== topicId);
    return { ...session, topicIds: topicIds.length > 0 ? topicIds : null };
  }

  return {
    topics: topics.filter((topic) => topic.id !== topicId),
    sessions: sessions.some(holdsTopic) ? sessions.map(removeFromSession) : sessions,
  };
}

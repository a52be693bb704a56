import { getEarlierDate } from '../../utils/dates';
import { memoize } from '../../utils/memoize';
import { findById } from '../../utils/records';
import { assignSubjectTopics } from './assignment/assignSubjectTopics';
import { createInputLookup } from './assignment/createInputLookup';

/**
 * Returns the ids of the topics that a planned session of a subject's `input` shows, or showed on
 * its own day. A past session without a final snapshot has seen no change since it ended, so
 * assigning `input` as of its day gives what it showed.
 */
export function listShownTopicIds({ id, date, topicIds, topicSnapshot }, input) {
  if (input.topics.length === 0) return [];
  if (!topicIds && topicSnapshot?.isFinal) {
    return topicSnapshot.topicIds.filter((topicId) => findById(input.topics, topicId));
  }

  const today = getEarlierDate(date, input.today);
  const assignments = assignSubjectTopics({ ...input, today }, date);
  const assignment = assignments.find(({ session }) => session.id === id);
  // A session of an earlier season has no assignment.
  return assignment?.topics.map((topic) => topic.id) ?? [];
}

/** Returns a function from a planned session of `data` to its `listShownTopicIds`. */
export function createShownTopicsLookup(data, today) {
  const getInput = memoize(createInputLookup(data, today));
  return (session) => listShownTopicIds(session, getInput(session.subjectId));
}

import { getEarlierDate } from '../../utils/dates';
import { memoize } from '../../utils/memoize';
import { findById } from '../../utils/records';
import { assignSubjectTopics } from './assignment/assignSubjectTopics';
import { createInputLookup } from './assignment/createInputLookup';

/**
 * Returns a function from a planned session of `data` to the ids of the topics that it shows, or
 * showed on its own day. A past session without a final snapshot has seen no change since it
 * ended, so assigning `data` as of its day gives what it showed.
 */
export function createShownTopicsLookup(data, today) {
  const getInput = memoize(createInputLookup(data, today));

  return ({ id, subjectId, date, topicIds, topicSnapshot }) => {
    const input = getInput(subjectId);
    if (input.topics.length === 0) return [];
    if (!topicIds && topicSnapshot?.isFinal) {
      return topicSnapshot.topicIds.filter((topicId) => findById(input.topics, topicId));
    }

    const assignments = assignSubjectTopics({ ...input, today: getEarlierDate(date, today) }, date);
    const assignment = assignments.find(({ session }) => session.id === id);
    // A session of an earlier season has no assignment.
    return assignment?.topics.map((topic) => topic.id) ?? [];
  };
}

import { toDateString } from '../../utils/dates';
import { assignSubjectTopics } from './assignment/assignSubjectTopics';
import { createInputLookup } from './assignment/createInputLookup';

/**
 * Returns a Map from the id of each planned session, from today on, to its topic ids. `data` is
 * `{ topics, exams, sessions }`, optionally with `logs` and `planSettings`. Only the date of `now`
 * counts. See docs/topics.md.
 */
export function assignTopics({ now, ...data }) {
  const getInput = createInputLookup(data, toDateString(now));
  const topicIdsBySessionId = new Map();

  for (const subjectId of new Set(data.sessions.map((session) => session.subjectId))) {
    for (const { session, topics } of assignSubjectTopics(getInput(subjectId))) {
      const topicIds = topics.map((topic) => topic.id);
      topicIdsBySessionId.set(session.id, topicIds);
    }
  }
  return topicIdsBySessionId;
}

import { createTopicLookup } from '../services/topics/topicLookup';
import { memoizeLast } from '../utils/memoizeLast';

const indexCache = new Map();

const getTopicLookup = memoizeLast((topics, exams, sessions, logs, planSettings, today) =>
  createTopicLookup({ topics, exams, sessions, logs, planSettings }, today, indexCache),
);

/** Returns the topic lookup for `today`. All callers share it until one of its inputs changes. */
export function selectTopicLookup({ topics, exams, sessions, logs, planSettings }, today) {
  return getTopicLookup(topics, exams, sessions, logs, planSettings, today);
}

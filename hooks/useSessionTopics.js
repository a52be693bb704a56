import { NO_SESSION_TOPICS } from '../services/topics/topicLookup';
import { selectTopicLookup } from '../store/selectTopicLookup';
import { useAppStore } from './useAppStore';
import { useToday } from './useNow';

/** Returns the shared result of `createTopicLookup`. */
export function useTopicLookup() {
  const today = useToday();
  return useAppStore((state) => selectTopicLookup(state, today));
}

/** Returns `{ topics, reason, lastStudiedDate, latestNote }` for a stored `session` or for null. */
export function useSessionTopics(session) {
  const today = useToday();
  return useAppStore((state) =>
    session && state.topics.length > 0
      ? selectTopicLookup(state, today).getSessionTopics(session)
      : NO_SESSION_TOPICS,
  );
}

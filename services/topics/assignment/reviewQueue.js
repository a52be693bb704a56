import { getConfidenceKey } from '../confidence';
import { isTopicForExam } from '../topicQueries';

// How often a topic returns, relative to a Confident one. Weakest first.
const REVIEW_WEIGHTS = { low: 4, unrated: 2, medium: 2, high: 1 };

// Twice the two occurrences of a Confident topic at its first return. The weights alone reach
// that ratio only in a long plan.
const MIN_SHAKY_OCCURRENCE_COUNT = 4;

/** Returns the head of `queues` with the highest weighted wait; the longer wait wins a tie. */
function findMostOverdue(queues, index) {
  let bestState = null;
  let bestScore = 0;
  for (const { states, weight } of queues) {
    if (states.length === 0) continue;
    const state = states[0];
    const score = (index - state.lastIndex) * weight;
    if (score > bestScore || (score === bestScore && state.lastIndex < bestState.lastIndex)) {
      bestState = state;
      bestScore = score;
    }
  }
  return bestState;
}

/** Holds the topics that have come up, in one queue for each confidence, least recent first. */
export function createReviewQueue() {
  const queuesByKey = Object.fromEntries(
    Object.entries(REVIEW_WEIGHTS).map(([key, weight]) => [key, { weight, states: [] }]),
  );
  const queues = Object.values(queuesByKey);
  const weakerQueues = queues.filter((queue) => queue !== queuesByKey.high);
  const isShakyTopicBehind = () =>
    queuesByKey.low.states.some((state) => state.occurrenceCount < MIN_SHAKY_OCCURRENCE_COUNT);

  return {
    /** Records that the topic of `state` comes up in the slot `index`. */
    recordOccurrence(state, index) {
      if (index >= state.endIndex) return;
      const { states } = queuesByKey[getConfidenceKey(state.topic.confidence)];
      if (state.occurrenceCount > 0) states.splice(states.indexOf(state), 1);
      states.push(state);
      state.lastIndex = index;
      state.occurrenceCount += 1;
    },

    /** Removes the topics whose exam precedes the slot `index`. */
    removeExpired(index) {
      for (const queue of queues) {
        queue.states = queue.states.filter((state) => index < state.endIndex);
      }
    },

    countShaky: (exam) =>
      queuesByKey.low.states.filter((state) => isTopicForExam(state.topic, exam)).length,

    /** Returns the weakest topic of each of `exams`; among equals, the least recent. */
    listWeakest(exams) {
      const states = queues.flatMap((queue) => queue.states);
      const weakestStates = exams.map((exam) =>
        states.find((state) => isTopicForExam(state.topic, exam)),
      );
      return [...new Set(weakestStates.filter(Boolean))];
    },

    /** Returns the topic that returns in the slot `index`, or null when none has come up. */
    findNext(index) {
      const state = findMostOverdue(queues, index);
      if (state?.topic.confidence !== 'high' || !isShakyTopicBehind()) return state;

      const weakerState = findMostOverdue(weakerQueues, index);
      const isImmediateRepeat = weakerState.lastIndex === index - 1;
      // Only a very short list, in which no topic waits long, repeats one in consecutive sessions.
      const hasWaitedLong = index - state.lastIndex > REVIEW_WEIGHTS.low;
      return isImmediateRepeat && hasWaitedLong ? state : weakerState;
    },
  };
}

import { groupBy } from '../../../utils/collections';
import { createCarryOnQueue } from './carryOnQueue';
import { createCoverageQueue } from './coverageQueue';
import { createReviewQueue } from './reviewQueue';
import { buildTimeline } from './timeline';

/**
 * Assigns the `topics` of one subject, in list order, to its `sessions`, in time order. Returns
 * `{ session, topics, reason }` for each planned session from `today` to the optional `lastDate`.
 * `reason` is 'stored', 'retained', 'carryOn', 'finalReview', 'coverage' or 'spacing'.
 *
 * A choice depends on what the earlier sessions hold, and not on whether that was stored or
 * assigned. Storing a session's topics therefore changes no later session.
 */
export function assignSubjectTopics(
  { topics, exams, sessions, loggedSessionIds, today },
  lastDate,
) {
  const timeline = buildTimeline({ topics, exams, sessions, today });
  const deadlinesByLastIndex = groupBy(timeline.deadlines, ({ endIndex }) => endIndex - 1);
  const coverageQueue = createCoverageQueue(timeline);
  const carryOnQueue = createCarryOnQueue(timeline, loggedSessionIds);
  const reviewQueue = createReviewQueue();

  /** Returns the next exam when its Shaky topics need its remaining slots and coverage can wait. */
  function findExamToReview(index) {
    const deadline = timeline.deadlines.find(({ endIndex }) => index < endIndex);
    if (!deadline || !coverageQueue.canWaitUntil(deadline.endIndex)) return null;
    const freeSlotCount = coverageQueue.countFreeSlots(index, deadline.endIndex);
    return freeSlotCount <= reviewQueue.countShaky(deadline.exam) ? deadline.exam : null;
  }

  function fillFreeSlot(index, deadlines) {
    const carriedStates = carryOnQueue.takeDue(index);
    if (carriedStates.length > 0) {
      const newStates = coverageQueue.hasSurplusSlot(index) ? [] : coverageQueue.takeShare(index);
      return { reason: 'carryOn', states: [...carriedStates, ...newStates] };
    }
    if (deadlines && !coverageQueue.isDueAt(index)) {
      const states = reviewQueue.listWeakest(deadlines.map(({ exam }) => exam));
      if (states.length > 0) return { reason: 'finalReview', states };
    }
    if (!coverageQueue.isEmpty()) {
      const exam = findExamToReview(index);
      if (exam) return { reason: 'finalReview', states: reviewQueue.listWeakest([exam]) };
      return { reason: 'coverage', states: coverageQueue.takeShare(index) };
    }
    // The review queue is empty when every open topic was picked for a later session.
    const state =
      reviewQueue.findNext(index) ?? timeline.topicStates.find(({ endIndex }) => index < endIndex);
    return { reason: 'spacing', states: state ? [state] : [] };
  }

  /** A retained slot gains only topics in progress, and those that no later slot can cover. */
  function extendRetainedSlot(retainedStates, index, deadlines) {
    const carriedStates = carryOnQueue.takeDue(index);
    const overflowStates = coverageQueue.takeOverflow(index);
    const states = [...new Set([...retainedStates, ...carriedStates, ...overflowStates])];
    if (carriedStates.length > 0) return { reason: 'carryOn', states };
    const isFinalReview = deadlines && states.every((state) => state.occurrenceCount > 0);
    return { reason: isFinalReview ? 'finalReview' : 'retained', states };
  }

  function chooseTopics({ type, states }, index, deadlines) {
    if (type === 'stored') return { reason: 'stored', states };
    if (type === 'retained') return extendRetainedSlot(states, index, deadlines);
    return fillFreeSlot(index, deadlines);
  }

  const assignments = [];
  timeline.slots.forEach((slot, index) => {
    const { session } = slot;
    if (lastDate && session.date > lastDate) return;
    const deadlines = deadlinesByLastIndex.get(index);
    const { reason, states } = chooseTopics(slot, index, deadlines);

    for (const state of states) reviewQueue.recordOccurrence(state, index);
    if (deadlines) reviewQueue.removeExpired(index + 1);
    if (session.status === 'planned') {
      assignments.push({ session, topics: states.map((state) => state.topic), reason });
    }
  });
  return assignments;
}

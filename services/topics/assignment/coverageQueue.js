import { groupBy } from '../../../utils/collections';

/** Returns, for each index and for the length of `slots`, the number of free slots before it. */
function listFreeSlotCounts(slots) {
  const counts = [0];
  slots.forEach((slot, index) => counts.push(counts[index] + (slot.type === 'free' ? 1 : 0)));
  return counts;
}

/** Returns `{ dueIndex, states }` for the topics that no session holds in time, earliest first. */
function listUncoveredGroups({ slots, deadlines, topicStates }) {
  const firstOpenIndex = slots.findIndex((slot) => slot.type !== 'stored');
  const nextDeadline = deadlines.find(({ endIndex }) => endIndex > firstOpenIndex);
  const getDueIndex = (state) =>
    !state.topic.examId && nextDeadline ? nextDeadline.endIndex : state.endIndex;

  const coveredStates = new Set();
  slots.forEach(({ states }, index) => {
    for (const state of states) {
      if (index < getDueIndex(state)) coveredStates.add(state);
    }
  });
  // A topic in progress comes up by being carried on.
  const uncoveredStates = topicStates.filter(
    (state) =>
      !coveredStates.has(state) && !state.topic.isInProgress && state.endIndex > firstOpenIndex,
  );
  return [...groupBy(uncoveredStates, getDueIndex)]
    .map(([dueIndex, states]) => ({ dueIndex, states }))
    .sort((first, second) => first.dueIndex - second.dueIndex);
}

/** Queues the topics of `timeline` that have yet to come up: by exam, then in list order. */
export function createCoverageQueue(timeline) {
  let groups = listUncoveredGroups(timeline);
  const freeSlotCounts = listFreeSlotCounts(timeline.slots);

  function countFreeSlots(startIndex, dueIndex) {
    if (dueIndex === Infinity) return Infinity;
    return freeSlotCounts[dueIndex] - freeSlotCounts[startIndex];
  }

  function countRetainedSlots(startIndex, dueIndex) {
    return timeline.slots.slice(startIndex, dueIndex).filter(({ type }) => type === 'retained')
      .length;
  }

  function countDeadlines(startIndex, dueIndex) {
    return timeline.deadlines.filter(
      ({ endIndex }) => endIndex > startIndex && endIndex <= dueIndex,
    ).length;
  }

  /** Returns the topics per free slot, from `index` on, that the tightest deadline requires. */
  function getLoad(index) {
    let dueCount = 0;
    let load = 0;
    for (const { dueIndex, states } of groups) {
      dueCount += states.length;
      load = Math.max(load, dueCount / countFreeSlots(index, dueIndex));
    }
    return load;
  }

  return {
    /** Counts the free slots from `startIndex` up to, but excluding, `dueIndex`. */
    countFreeSlots,

    isEmpty: () => groups.length === 0,

    /** Returns true when the slots after `index` suffice at one topic each. */
    hasSurplusSlot: (index) => getLoad(index) < 1,

    /** Returns true when the slots from `index` on suffice, beside each exam's last review. */
    canWaitUntil(index) {
      let dueCount = 0;
      return groups.every(({ dueIndex, states }) => {
        dueCount += states.length;
        return (
          dueIndex > index &&
          dueCount + countDeadlines(index, dueIndex) <= countFreeSlots(index, dueIndex)
        );
      });
    },

    /** Returns true when `index` is the last free slot for a queued topic. */
    isDueAt: (index) => groups.length > 0 && countFreeSlots(index, groups[0].dueIndex) === 1,

    /** Removes and returns the share of the free slot `index`. */
    takeShare(index) {
      const count = Math.max(1, Math.ceil(getLoad(index)));
      const share = [];
      while (share.length < count && groups.length > 0) {
        share.push(...groups[0].states.splice(0, count - share.length));
        if (groups[0].states.length === 0) groups.shift();
      }
      return share;
    },

    /** Removes and returns the retained slot's share of the topics that no free slot can take. */
    takeOverflow(index) {
      const share = groups
        .filter(({ dueIndex }) => countFreeSlots(index, dueIndex) === 0)
        .flatMap(({ dueIndex, states }) =>
          states.splice(0, Math.ceil(states.length / countRetainedSlots(index, dueIndex))),
        );
      groups = groups.filter(({ states }) => states.length > 0);
      return share;
    },
  };
}

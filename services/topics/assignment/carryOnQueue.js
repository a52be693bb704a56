/**
 * Queues the topics of `timeline` that are in progress. Each waits for the first slot after the
 * latest session that studied it: one that is done or in `loggedSessionIds`.
 */
export function createCarryOnQueue({ slots, topicStates }, loggedSessionIds) {
  const isStudied = (session) => session.status === 'done' || loggedSessionIds.has(session.id);
  const entries = topicStates
    .filter((state) => state.topic.isInProgress)
    .map((state) => ({
      state,
      studiedIndex: slots.findLastIndex(
        ({ session, states }) => states.includes(state) && isStudied(session),
      ),
    }))
    .sort((first, second) => first.studiedIndex - second.studiedIndex);

  return {
    /** Removes and returns the topics that the slot `index` carries on. */
    takeDue(index) {
      const dueStates = [];
      while (entries.length > 0 && entries[0].studiedIndex < index) {
        const { state, studiedIndex } = entries.shift();
        const wasPickedSince = state.lastIndex > studiedIndex;
        if (!wasPickedSince && index < state.endIndex) dueStates.push(state);
      }
      return dueStates;
    },
  };
}

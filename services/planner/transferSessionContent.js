import { sortByStart } from '../../utils/records';

function hasContent(session) {
  return Boolean(session.note || session.topicIds);
}

/**
 * Returns `newSessions` with the note and picked topics of each of `replacedSessions` that is not
 * among them. They go to the next session of the same subject that has neither, or else the last.
 */
export function transferSessionContent(replacedSessions, newSessions) {
  const sessions = [...newSessions];
  const removedSessions = replacedSessions.filter(
    (session) => hasContent(session) && !newSessions.includes(session),
  );

  for (const { subjectId, date, note, topicIds } of sortByStart(removedSessions)) {
    const candidates = sessions.filter(
      (session) => session.subjectId === subjectId && !hasContent(session),
    );
    const recipient = candidates.find((session) => session.date >= date) ?? candidates.at(-1);
    if (recipient) sessions[sessions.indexOf(recipient)] = { ...recipient, note, topicIds };
  }
  return sessions;
}

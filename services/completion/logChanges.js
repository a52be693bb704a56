import { MAX_LOG_COUNT } from '../limits';

/**
 * Returns what a change of logs did to the sessions, as the options of its message: the `context`
 * 'done' with the `count` that it completed, else 'reopened', else none. Such a change keeps the
 * order of `previousSessions`.
 */
export function getSessionEffect(previousSessions, sessions) {
  const changedSessions = sessions.filter(
    ({ status }, index) => status !== previousSessions[index].status,
  );
  if (changedSessions.length === 0) return {};
  const count = changedSessions.filter(({ status }) => status === 'done').length;
  return count > 0 ? { context: 'done', count } : { context: 'reopened' };
}

/** Returns true when `logs` can take no further log. */
export function isHistoryFull(logs) {
  return logs.length >= MAX_LOG_COUNT;
}

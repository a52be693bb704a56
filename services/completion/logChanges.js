import { MAX_LOG_COUNT } from '../limits';

/**
 * Returns what a change of logs did to the sessions: 'done' when it completed one, else 'reopened'
 * when it reopened one, else null. Such a change keeps the order of `previousSessions`.
 */
export function getSessionEffect(previousSessions, sessions) {
  const changedSessions = sessions.filter(
    ({ status }, index) => status !== previousSessions[index].status,
  );
  if (changedSessions.length === 0) return null;
  return changedSessions.some(({ status }) => status === 'done') ? 'done' : 'reopened';
}

/** Returns true when `logs` can take no further log. */
export function isHistoryFull(logs) {
  return logs.length >= MAX_LOG_COUNT;
}

import { addMinutes } from 'date-fns/addMinutes';

import { createId, sumMinutes } from '../../utils/records';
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

/** Returns `log` as consecutive `parts`, each `{ sessionId, minutes }`. The first keeps its id. */
export function toConsecutiveLogs(log, parts) {
  return parts.map((part, index) => ({
    ...log,
    ...part,
    id: index === 0 ? log.id : createId(),
    startedAt: addMinutes(log.startedAt, sumMinutes(parts.slice(0, index))).toISOString(),
  }));
}

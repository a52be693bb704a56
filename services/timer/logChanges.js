import { findById, upsertRecord } from '../../utils/records';
import { MAX_LOG_COUNT } from '../limits';
import { findLinkedSession, getLoggedMinutes, isSessionComplete } from './sessionCompletion';

function getUpdatedStatus(session, previousLogs, logs) {
  if (isSessionComplete(session, logs)) {
    const hasGainedTime = getLoggedMinutes(session, logs) > getLoggedMinutes(session, previousLogs);
    return hasGainedTime ? 'done' : session.status;
  }
  // A session that the learner ticked done does not depend on its logs.
  const wasDoneByLogs = session.status === 'done' && isSessionComplete(session, previousLogs);
  return wasDoneByLogs ? 'planned' : session.status;
}

function updateLinkedSessions(previousData, logs, changedLogs) {
  let { sessions } = previousData;
  let newStatus = null;

  for (const log of changedLogs) {
    const session = findLinkedSession(log, sessions);
    if (!session) continue;
    const status = getUpdatedStatus(session, previousData.logs, logs);
    if (status === session.status) continue;
    sessions = upsertRecord(sessions, { ...session, status });
    newStatus = status;
  }
  return { logs, sessions, newStatus };
}

/**
 * Adds or replaces `log` in `data.logs` and returns `{ logs, sessions, newStatus }`. A session
 * whose logs now complete it becomes 'done', and one that they no longer complete 'planned'.
 * `newStatus` is null when no session changed.
 */
export function upsertLog(data, log) {
  const previousLog = findById(data.logs, log.id);
  const changedLogs = previousLog ? [previousLog, log] : [log];
  return updateLinkedSessions(data, upsertRecord(data.logs, log), changedLogs);
}

/** Removes `log` from `data.logs`. The result has the form that `upsertLog` returns. */
export function removeLog(data, log) {
  const logs = data.logs.filter(({ id }) => id !== log.id);
  return updateLinkedSessions(data, logs, [log]);
}

/** Returns true when `logs` can take no further log. */
export function isHistoryFull(logs) {
  return logs.length >= MAX_LOG_COUNT;
}

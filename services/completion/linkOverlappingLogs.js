import { groupBy } from '../../utils/collections';
import { sortByStart, upsertRecords } from '../../utils/records';
import { doRangesOverlap } from '../../utils/timeRanges';
import { toInstant } from '../../utils/times';
import { MAX_LOG_COUNT } from '../limits';
import { getLogDate, toEpochRange } from '../progress/logTimes';
import { findLinkedSession, getRemainingMinutes } from '../progress/sessionCompletion';
import { toConsecutiveLogs } from './logChanges';

function isDuringSession(log, session) {
  return (
    log.subjectId === session.subjectId &&
    doRangesOverlap(
      toEpochRange(log.startedAt, log.minutes),
      toEpochRange(toInstant(session.date, session.startTime), session.minutes),
    )
  );
}

/** Divides `minutes` among `sessions`, as `{ sessionId, minutes }`. The last takes any surplus. */
function allocateMinutes([session, ...laterSessions], minutes, logs) {
  if (laterSessions.length === 0) return [{ sessionId: session.id, minutes }];
  const ownMinutes = Math.min(minutes, getRemainingMinutes(session, logs));
  return [
    { sessionId: session.id, minutes: ownMinutes },
    ...allocateMinutes(laterSessions, minutes - ownMinutes, logs),
  ].filter((part) => part.minutes > 0);
}

/** Returns the logs that replace `log`, or none when it stays as it is. */
function listLinkedLogs(log, tickedSessions, logs) {
  const sessions = tickedSessions.filter((session) => isDuringSession(log, session));
  const isExtraStudy = log.sessionId === null;
  if (sessions.length === 0 || !(isExtraStudy || findLinkedSession(log, sessions))) return [];

  const otherLogs = logs.filter(({ id }) => id !== log.id);
  const parts = allocateMinutes(sortByStart(sessions), log.minutes, otherLogs);
  return isExtraStudy || parts.length > 1 ? toConsecutiveLogs(log, parts) : [];
}

/**
 * Returns `logs` in which each log on one of `dates` is divided among the ticked sessions of its
 * subject that it overlaps, unless it counts toward another session. Otherwise a tick and the log
 * would both count those minutes. Nothing changes when the result would exceed MAX_LOG_COUNT.
 */
export function linkOverlappingLogs({ sessions, logs }, dates) {
  const tickedSessionsByDate = groupBy(
    sessions.filter(
      ({ completionSource, date }) => completionSource === 'manual' && dates.has(date),
    ),
    (session) => session.date,
  );
  const linkedLogs = logs
    .filter((log) => tickedSessionsByDate.has(getLogDate(log)))
    .flatMap((log) => listLinkedLogs(log, tickedSessionsByDate.get(getLogDate(log)), logs));
  const nextLogs = upsertRecords(logs, linkedLogs);
  return nextLogs.length > MAX_LOG_COUNT ? logs : nextLogs;
}

import { groupBy } from '../../utils/collections';
import { upsertRecords } from '../../utils/records';
import { doRangesOverlap } from '../../utils/timeRanges';
import { toInstant } from '../../utils/times';
import { getLogDate, toEpochRange } from '../progress/logTimes';

function isDuringSession(log, session) {
  return (
    log.subjectId === session.subjectId &&
    doRangesOverlap(
      toEpochRange(log.startedAt, log.minutes),
      toEpochRange(toInstant(session.date, session.startTime), session.minutes),
    )
  );
}

/**
 * Returns `logs` in which each unlinked log on one of `dates` is linked to the ticked session of
 * its subject that it overlaps. Otherwise the tick and the log would both count those minutes.
 */
export function linkOverlappingLogs({ sessions, logs }, dates) {
  const tickedSessionsByDate = groupBy(
    sessions.filter(
      ({ completionSource, date }) => completionSource === 'manual' && dates.has(date),
    ),
    (session) => session.date,
  );
  const linkedLogs = logs
    .filter((log) => log.sessionId === null && tickedSessionsByDate.has(getLogDate(log)))
    .flatMap((log) => {
      const daySessions = tickedSessionsByDate.get(getLogDate(log));
      const session = daySessions.find((candidate) => isDuringSession(log, candidate));
      return session ? { ...log, sessionId: session.id } : [];
    });
  return upsertRecords(logs, linkedLogs);
}

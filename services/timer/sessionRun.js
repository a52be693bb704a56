// A "run" is a session and the back-to-back sessions of its subject that one period of study can
// go through, timed or typed.
import { sortByStart } from '../../utils/records';
import { toConsecutiveLogs } from '../completion/logChanges';
import { BREAK_MINUTES_RANGE, MAX_LOG_COUNT } from '../limits';
import {
  findLinkedSession,
  getRemainingMinutes,
  isSessionComplete,
} from '../progress/sessionCompletion';
import { getSessionRange } from '../sessions/sessionStatus';

function getGapMinutes(first, second) {
  return getSessionRange(second).startMinute - getSessionRange(first).endMinute;
}

/** Returns true when `second` starts after `first`, and within the longest break of its end. */
export function areBackToBack(first, second) {
  return (
    second.date === first.date &&
    second.startTime > first.startTime &&
    getGapMinutes(first, second) <= BREAK_MINUTES_RANGE.max
  );
}

/**
 * Returns the run that starts with the session of `timerOrLog`, without skipped or fully logged
 * later sessions. It is empty for extra study.
 */
export function listSessionRun(timerOrLog, { sessions, logs }) {
  const firstSession = findLinkedSession(timerOrLog, sessions);
  if (!firstSession) return [];

  const candidates = sessions.filter(
    (session) =>
      session.date === firstSession.date &&
      session.subjectId === firstSession.subjectId &&
      session.status !== 'skipped' &&
      !isSessionComplete(session, logs),
  );
  const run = [firstSession];
  for (const session of sortByStart(candidates)) {
    if (areBackToBack(run.at(-1), session)) run.push(session);
  }
  return run;
}

/**
 * Divides `minutes` among the sessions of a run, as `{ session, minutes }`. A surplus passes to the
 * next session when it outlasts the gap before it. An empty run gives one part with no session.
 */
function splitAcrossRun([session = null, ...laterSessions], minutes, logs) {
  if (laterSessions.length === 0) return [{ session, minutes }];

  const ownMinutes = getRemainingMinutes(session, logs);
  const surplusMinutes = minutes - ownMinutes;
  if (surplusMinutes <= Math.max(0, getGapMinutes(session, laterSessions[0]))) {
    return [{ session, minutes }];
  }
  const laterParts = splitAcrossRun(laterSessions, surplusMinutes, logs);
  return ownMinutes > 0 ? [{ session, minutes: ownMinutes }, ...laterParts] : laterParts;
}

/**
 * Returns `log` as consecutive logs, one for each session of its run that it reaches, up to
 * MAX_LOG_COUNT in all. The first keeps its id. `logs` may hold an earlier version of `log`.
 */
export function splitLog(log, { sessions, logs }) {
  const otherLogs = logs.filter(({ id }) => id !== log.id);
  const run = listSessionRun(log, { sessions, logs: otherLogs });
  const freeLogCount = MAX_LOG_COUNT - otherLogs.length;
  const parts = splitAcrossRun(run.slice(0, freeLogCount), log.minutes, otherLogs);

  return toConsecutiveLogs(
    log,
    parts.map(({ session, minutes }) => ({ sessionId: session?.id ?? null, minutes })),
  );
}

/** Returns the sessions that the results of `splitLog` count toward. */
export function listLogSessions(log, data) {
  return splitLog(log, data).flatMap((part) => findLinkedSession(part, data.sessions) ?? []);
}

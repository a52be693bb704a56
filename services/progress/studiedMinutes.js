// The one definition of studied minutes. A session ticked by hand counts as its length or its
// logs, whichever is more. Otherwise only logs count.
import { createGroupLookup } from '../../utils/collections';
import { isInSeason } from '../seasons/seasons';
import { getLogDate } from './logTimes';
import { getCompletionSource, getRemainingMinutes } from './sessionCompletion';

function toLogEntry(log) {
  const { subjectId, minutes } = log;
  return { subjectId, date: getLogDate(log), minutes, log, session: null };
}

function listTickEntries(sessions, logs) {
  const getSessionLogs = createGroupLookup(logs, (log) => log.sessionId);

  return sessions
    .filter((session) => getCompletionSource(session, getSessionLogs(session.id)) === 'manual')
    .map((session) => ({
      subjectId: session.subjectId,
      date: session.date,
      minutes: getRemainingMinutes(session, getSessionLogs(session.id)),
      log: null,
      session,
    }));
}

/**
 * Returns the studied time from `seasonStart` on, as `{ subjectId, date, minutes, log, session }`
 * entries that count no minute twice: one for each `log`, and one for each `session` ticked by
 * hand, whose `minutes` are those that its logs do not cover and may be 0.
 */
export function listStudyEntries({ sessions, logs, seasonStart = null }) {
  const entries = logs.map(toLogEntry).concat(listTickEntries(sessions, logs));
  return entries.filter(({ date }) => isInSeason(date, seasonStart));
}

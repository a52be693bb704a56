import { sumMinutes, upsertRecords } from '../../utils/records';
import { addDaysToDate } from '../../utils/dates';
import { containsDate } from '../../utils/dateRanges';
import { doRangesOverlap } from '../../utils/timeRanges';
import { MINUTES_PER_DAY, toInstant } from '../../utils/times';
import { getLogDate, toEpochRange } from '../progress/logTimes';
import { listStudyEntries } from '../progress/studiedMinutes';
import { listLogSessions, splitLog } from '../timer/sessionRun';

function listEntriesWithin(dateRange, { sessions, logs }) {
  return listStudyEntries({
    sessions: sessions.filter(({ date }) => containsDate(dateRange, date)),
    logs: logs.filter((log) => containsDate(dateRange, getLogDate(log))),
  });
}

function toStudyPeriod({ log, session }) {
  const { subjectId, minutes } = log ?? session;
  const startedAt = log?.startedAt ?? toInstant(session.date, session.startTime).toISOString();
  return { subjectId, startedAt, minutes };
}

/**
 * Returns `{ subjectId, startedAt, minutes }` for each other log or ticked session, of any subject,
 * that shares a minute with `log` and would count it again.
 */
export function listOverlaps(log, data) {
  const range = toEpochRange(log.startedAt, log.minutes);
  const date = getLogDate(log);
  // A log lasts at most a day.
  const nearDates = { startDate: addDaysToDate(date, -1), endDate: addDaysToDate(date, 1) };
  const linkedSessions = listLogSessions(log, data);

  return listEntriesWithin(nearDates, data)
    .filter((entry) =>
      entry.log ? entry.log.id !== log.id : !linkedSessions.includes(entry.session),
    )
    .filter(({ minutes }) => minutes > 0)
    .map(toStudyPeriod)
    .filter(({ startedAt, minutes }) => doRangesOverlap(range, toEpochRange(startedAt, minutes)));
}

function sumDayMinutes(date, data) {
  return sumMinutes(listEntriesWithin({ startDate: date, endDate: date }, data));
}

/** Returns true when saving `log` would raise the studied time of its day above 24 hours. */
export function doesLogExceedDayLength(log, { sessions, logs }) {
  const date = getLogDate(log);
  const savedLogs = splitLog(log, { sessions, logs });
  const minutes = sumDayMinutes(date, { sessions, logs: upsertRecords(logs, savedLogs) });
  return minutes > MINUTES_PER_DAY && minutes > sumDayMinutes(date, { sessions, logs });
}

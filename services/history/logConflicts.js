import { sumMinutes, upsertRecord } from '../../utils/records';
import { addDaysToDate } from '../../utils/dates';
import { containsDate } from '../../utils/dateRanges';
import { doRangesOverlap } from '../../utils/timeRanges';
import { MINUTES_PER_DAY } from '../../utils/times';
import { getLogDate, toEpochRange } from '../progress/logTimes';
import { listStudyEntries } from '../progress/studiedMinutes';

/** Returns the other `logs`, of any subject, that share a minute with `log`. */
export function listOverlappingLogs(log, logs) {
  const range = toEpochRange(log.startedAt, log.minutes);
  const date = getLogDate(log);
  // A log lasts at most a day.
  const nearDates = { startDate: addDaysToDate(date, -1), endDate: addDaysToDate(date, 1) };

  return logs.filter(
    (other) =>
      other.id !== log.id &&
      containsDate(nearDates, getLogDate(other)) &&
      doRangesOverlap(range, toEpochRange(other.startedAt, other.minutes)),
  );
}

function sumDayMinutes(date, { sessions, logs }) {
  const entries = listStudyEntries({
    sessions: sessions.filter((session) => session.date === date),
    logs: logs.filter((log) => getLogDate(log) === date),
  });
  return sumMinutes(entries);
}

/** Returns true when saving `log` would raise the studied time of its day above 24 hours. */
export function doesLogOverfillDay(log, { sessions, logs }) {
  const date = getLogDate(log);
  const minutes = sumDayMinutes(date, { sessions, logs: upsertRecord(logs, log) });
  return minutes > MINUTES_PER_DAY && minutes > sumDayMinutes(date, { sessions, logs });
}

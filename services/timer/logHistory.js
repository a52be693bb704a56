import { parseDateString, toDateString } from '../../utils/dates';
import { sumMinutes } from '../../utils/records';
import { toTimeString, toWallClock } from '../../utils/times';

/** Returns the local `{ date, startTime }` of the ISO instant `startedAt`. */
export function getLocalStart(startedAt) {
  const { date, minuteOfDay } = toWallClock(new Date(startedAt));
  return { date, startTime: toTimeString(minuteOfDay) };
}

/** Returns a Map from each local date string to the logs that started on it, all newest first. */
export function groupLogsByDate(logs) {
  const entries = logs
    .map((log) => ({ log, startMs: Date.parse(log.startedAt) }))
    .sort((first, second) => second.startMs - first.startMs);

  const logsByDate = new Map();
  let date = null;
  let dayStartMs = Infinity;
  for (const { log, startMs } of entries) {
    // Conversion to local time is slow on Hermes, so it runs once per day, not once per log.
    if (startMs < dayStartMs) {
      date = toDateString(new Date(startMs));
      dayStartMs = parseDateString(date).getTime();
      logsByDate.set(date, []);
    }
    logsByDate.get(date).push(log);
  }
  return logsByDate;
}

/** Flattens `logs` for a virtualised list: each day's heading row, then its logs, newest first. */
export function listHistoryRows(logs) {
  return [...groupLogsByDate(logs)].flatMap(([date, dayLogs]) => [
    { type: 'heading', key: date, date, minutes: sumMinutes(dayLogs) },
    ...dayLogs.map((log, index) => ({
      type: 'log',
      key: log.id,
      log,
      isFirst: index === 0,
      isLast: index === dayLogs.length - 1,
    })),
  ]);
}

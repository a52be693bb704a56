import { parseDateString, toDateString } from '../../utils/dates';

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

import { sumMinutes } from '../../utils/records';
import { groupLogsByDate } from './groupLogsByDate';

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

import { groupBy } from '../../utils/collections';
import { parseDateString } from '../../utils/dates';
import { sumMinutes } from '../../utils/records';
import { MS_PER_MINUTE, toMinuteOfDay } from '../../utils/times';
import { listStudyEntries } from '../progress/studiedMinutes';

function sortNewestFirst(date, entries) {
  const dayStartMs = parseDateString(date).getTime();
  const getStartMs = ({ log, session }) =>
    log ? Date.parse(log.startedAt) : dayStartMs + toMinuteOfDay(session.startTime) * MS_PER_MINUTE;

  return entries
    .map((entry) => ({ entry, startMs: getStartMs(entry) }))
    .sort((first, second) => second.startMs - first.startMs)
    .map(({ entry }) => entry);
}

function listDayRows(date, entries) {
  const entryRows = sortNewestFirst(date, entries).map((entry, index) => ({
    type: 'entry',
    key: (entry.log ?? entry.session).id,
    entry,
    isFirst: index === 0,
    isLast: index === entries.length - 1,
  }));
  return [{ type: 'heading', key: date, date, minutes: sumMinutes(entries) }, ...entryRows];
}

/**
 * Flattens the logs and ticked sessions of every season for a virtualised list: each day's heading
 * row, then a row for each of its results of `listStudyEntries`, all newest first.
 */
export function listHistoryRows({ sessions, logs }) {
  const entries = listStudyEntries({ sessions, logs }).filter(({ minutes }) => minutes > 0);
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  const dates = [...entriesByDate.keys()].sort().reverse();
  return dates.flatMap((date) => listDayRows(date, entriesByDate.get(date)));
}

import { groupBy } from '../../utils/collections';
import { parseDateString } from '../../utils/dates';
import { sumMinutes } from '../../utils/records';
import { MS_PER_MINUTE, toMinuteOfDay } from '../../utils/times';

/** The number of days that History lists at first, and adds whenever its end is near. */
export const HISTORY_PAGE_DAY_COUNT = 60;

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
 * Flattens the latest `maxDayCount` days of `entries`, from `listStudyEntries`, for a virtualised
 * list: each day's heading row, then a row for each entry that has time, all newest first.
 */
export function listHistoryRows(entries, maxDayCount = Infinity) {
  const entriesByDate = groupBy(
    entries.filter(({ minutes }) => minutes > 0),
    (entry) => entry.date,
  );
  const dates = [...entriesByDate.keys()].sort().reverse().slice(0, maxDayCount);
  return dates.flatMap((date) => listDayRows(date, entriesByDate.get(date)));
}

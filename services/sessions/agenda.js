import { groupBy } from '../../utils/collections';
import { DAYS_PER_WEEK, addDaysToDate, sortUniqueDates } from '../../utils/dates';
import { sortByStart, sumMinutes } from '../../utils/records';
import { isDayOffException } from '../availability/exceptions';

/** Totals `sessions`. Skipped ones count only toward `skippedCount`. */
export function summarizeSessions(sessions) {
  const activeSessions = sessions.filter((session) => session.status !== 'skipped');
  const plannedSessions = activeSessions.filter((session) => session.status === 'planned');
  return {
    sessionCount: activeSessions.length,
    doneCount: activeSessions.length - plannedSessions.length,
    skippedCount: sessions.length - activeSessions.length,
    totalMinutes: sumMinutes(activeSessions),
    remainingMinutes: sumMinutes(plannedSessions),
  };
}

function toEntry(type, record) {
  return { type, record, date: record.date, startTime: record.startTime };
}

function buildDayItems(date, { sessions = [], exams = [], exceptions = [] }) {
  const header = { type: 'header', key: date, date, summary: summarizeSessions(sessions) };
  const isDayOff = exceptions.some(isDayOffException);
  const entries = sortByStart([
    ...exams.map((exam) => toEntry('exam', exam)),
    ...(isDayOff ? [] : exceptions).map((exception) => toEntry('busy', exception)),
    ...sessions.map((session) => toEntry('session', session)),
  ]);
  const rows = entries.map(({ type, record }) => ({ type, key: `${type}-${record.id}`, record }));
  if (isDayOff || (sessions.length === 0 && exceptions.length === 0)) {
    const hasExam = exams.length > 0;
    rows.push({ type: 'freeDay', key: `freeDay-${date}`, date, hasExam, isDayOff });
  }

  rows[0].isFirst = true;
  rows.at(-1).isLast = true;
  return [header, ...rows];
}

/**
 * Returns the flat list items for `dates`, in the order given. Each day has a 'header', then its
 * 'exam', 'busy' and 'session' rows by start time. A 'freeDay' row ends a day off, and a day with
 * no session or busy time.
 */
export function buildAgendaItems({ dates, sessions, exams = [], exceptions = [] }) {
  const sessionsByDate = groupBy(sessions, (session) => session.date);
  const examsByDate = groupBy(exams, (exam) => exam.date);
  const exceptionsByDate = groupBy(exceptions, (exception) => exception.date);
  return dates.flatMap((date) =>
    buildDayItems(date, {
      sessions: sessionsByDate.get(date),
      exams: examsByDate.get(date),
      exceptions: exceptionsByDate.get(date),
    }),
  );
}

/** Returns the distinct dates of `records` in ascending order. */
export function listRecordDates(records) {
  return sortUniqueDates(records.map((record) => record.date));
}

/**
 * Returns `today`, then each later date that has a record. The dates of `exceptions` are included
 * for a week only, so that a long holiday does not fill the list.
 */
export function listUpcomingDates(records, today, exceptions = []) {
  const lastExceptionDate = addDaysToDate(today, DAYS_PER_WEEK);
  const nearExceptions = exceptions.filter((exception) => exception.date <= lastExceptionDate);
  return [
    today,
    ...listRecordDates([...records, ...nearExceptions]).filter((date) => date > today),
  ];
}

/** Returns each date before `today` that has a record, most recent first. */
export function listEarlierDates(records, today) {
  return listRecordDates(records)
    .filter((date) => date < today)
    .reverse();
}

import { groupBy } from '../../utils/collections';
import { sortUniqueDates } from '../../utils/dates';
import { sortByStart, sumMinutes } from '../../utils/records';

/** Totals one day's sessions. Skipped sessions count toward nothing. */
export function summarizeDay(daySessions) {
  const activeSessions = daySessions.filter((session) => session.status !== 'skipped');
  const plannedSessions = activeSessions.filter((session) => session.status === 'planned');
  return {
    sessionCount: activeSessions.length,
    doneCount: activeSessions.length - plannedSessions.length,
    totalMinutes: sumMinutes(activeSessions),
    remainingMinutes: sumMinutes(plannedSessions),
  };
}

function toEntry(type, record) {
  return { type, record, date: record.date, startTime: record.startTime };
}

function buildDayItems(date, daySessions = [], dayExams = []) {
  const header = { type: 'header', key: date, date, summary: summarizeDay(daySessions) };
  const entries = sortByStart([
    ...dayExams.map((exam) => toEntry('exam', exam)),
    ...daySessions.map((session) => toEntry('session', session)),
  ]);
  const rows = entries.map(({ type, record }) => ({ type, key: `${type}-${record.id}`, record }));
  if (daySessions.length === 0) {
    rows.push({ type: 'freeDay', key: `freeDay-${date}`, date, hasExam: dayExams.length > 0 });
  }

  rows[0].isFirst = true;
  rows.at(-1).isLast = true;
  return [header, ...rows];
}

/**
 * Returns the flat list items for `dates`, in the order given. Each day has a 'header', then its
 * 'exam' and 'session' rows by start time, and a 'freeDay' row if it has no session.
 */
export function buildAgendaItems({ dates, sessions, exams }) {
  const sessionsByDate = groupBy(sessions, (session) => session.date);
  const examsByDate = groupBy(exams, (exam) => exam.date);
  return dates.flatMap((date) =>
    buildDayItems(date, sessionsByDate.get(date), examsByDate.get(date)),
  );
}

/** Returns the distinct dates of `records` in ascending order. */
export function listRecordDates(records) {
  return sortUniqueDates(records.map((record) => record.date));
}

/** Returns `today`, then each later date that has a record. */
export function listUpcomingDates(records, today) {
  return [today, ...listRecordDates(records).filter((date) => date > today)];
}

/** Returns each date before `today` that has a record, most recent first. */
export function listEarlierDates(records, today) {
  return listRecordDates(records)
    .filter((date) => date < today)
    .reverse();
}

import { addDaysToDate, listDates } from '../../utils/dates';
import { sumMinutes } from '../../utils/records';
import { getSessionStatus } from '../sessions/sessionStatus';
import { groupLogsByDate } from './logHistory';

const RECENT_DAY_COUNT = 7;

function getFirstRecentDate(today) {
  return addDaysToDate(today, 1 - RECENT_DAY_COUNT);
}

function listSubjectTotals(subjects, logs) {
  return subjects
    .map((subject) => ({
      subject,
      minutes: sumMinutes(logs.filter((log) => log.subjectId === subject.id)),
    }))
    .filter(({ minutes }) => minutes > 0);
}

/**
 * Returns `{ date, minutes, subjectTotals: [{ subject, minutes }] }` for each of the
 * RECENT_DAY_COUNT days that end on `today`, oldest first.
 */
export function listRecentDays({ subjects, logs, today }) {
  const logsByDate = groupLogsByDate(logs);

  return listDates(getFirstRecentDate(today), today).map((date) => {
    const subjectTotals = listSubjectTotals(subjects, logsByDate.get(date) ?? []);
    return { date, minutes: sumMinutes(subjectTotals), subjectTotals };
  });
}

/** Counts the recent sessions that are done, and those that are due: done or missed. */
export function countRecentSessions(sessions, wallClock) {
  const firstDate = getFirstRecentDate(wallClock.date);
  const dueStatuses = sessions
    .filter(({ date }) => date >= firstDate && date <= wallClock.date)
    .map((session) => getSessionStatus(session, wallClock))
    .filter((status) => status === 'done' || status === 'missed');

  return {
    doneCount: dueStatuses.filter((status) => status === 'done').length,
    dueCount: dueStatuses.length,
  };
}

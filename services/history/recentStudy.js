import { addDaysToDate, getWeekday, listDates } from '../../utils/dates';
import { sumMinutes } from '../../utils/records';
import { sumProgressBySubject } from '../progress/subjectProgress';
import { isInSeason } from '../seasons/seasons';
import { getSessionStatus } from '../sessions/sessionStatus';

const RECENT_DAY_COUNT = 7;

function getFirstRecentDate(today) {
  return addDaysToDate(today, 1 - RECENT_DAY_COUNT);
}

/**
 * Returns `{ date, minutes, subjectRows }` for each of the RECENT_DAY_COUNT days that end on `today`,
 * oldest first. `subjectRows` are the results of `sumProgressBySubject` that have studied time.
 */
export function listRecentDays({ subjects, entries }, today) {
  const firstDate = getFirstRecentDate(today);
  const recentEntries = entries.filter(({ date }) => date >= firstDate);

  return listDates(firstDate, today).map((date) => {
    const dayEntries = recentEntries.filter((entry) => entry.date === date);
    const rows = sumProgressBySubject({ subjects, countedSessions: [], entries: dayEntries });
    const subjectRows = rows.filter(({ studiedMinutes }) => studiedMinutes > 0);
    return { date, minutes: sumMinutes(dayEntries), subjectRows };
  });
}

/** Counts the season's recent sessions that are done, and those that are due: no longer ahead. */
export function countRecentSessions({ sessions, seasonStart }, wallClock) {
  const firstDate = getFirstRecentDate(wallClock.date);
  const dueStatuses = sessions
    .filter(
      ({ date }) => date >= firstDate && date <= wallClock.date && isInSeason(date, seasonStart),
    )
    .map((session) => getSessionStatus(session, wallClock))
    .filter((status) => status !== 'planned');

  return {
    doneCount: dueStatuses.filter((status) => status === 'done').length,
    dueCount: dueStatuses.length,
  };
}

/** Returns "Tuesday, Maths 40 min and Art 1 h" for a result of `listRecentDays`. */
export function describeRecentDay({ date, subjectRows }, { t, formatter }) {
  const subjectTexts = subjectRows.map(({ subject, studiedMinutes }) =>
    t('progress.subjectTime', {
      name: subject.name,
      duration: formatter.formatDuration(studiedMinutes),
    }),
  );
  return [
    formatter.formatWeekday(getWeekday(date)),
    formatter.formatList(subjectTexts) || t('progress.recent.noStudy'),
  ].join(', ');
}

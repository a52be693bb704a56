/** "Change today" or "Change Thu 22 Apr" */
export function getDayMenuTitle(date, today, { t, formatter }) {
  if (date === today) return t('dayMenu.titleToday');
  return t('dayMenu.title', { date: formatter.formatDate(date) });
}

/** Returns the `count` and `times` values of a message about `movedSessions`. */
export function getMoveValues(movedSessions, { formatList, formatTime }) {
  return {
    count: movedSessions.length,
    times: formatList(movedSessions.map((session) => formatTime(session.startTime))),
  };
}

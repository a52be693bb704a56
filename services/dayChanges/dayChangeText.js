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

/** Returns the sentence on the planned time that a replan lost or gained, `changeMinutes`. */
export function describeStudyTimeChange(changeMinutes, { t, formatter }) {
  if (changeMinutes === 0) return t('dayMenu.studyTime.unchanged');
  const duration = formatter.formatDuration(Math.abs(changeMinutes));
  return t(changeMinutes < 0 ? 'dayMenu.studyTime.lost' : 'dayMenu.studyTime.gained', { duration });
}

/** Returns "5 h of 14 h", or "5 h studied" when nothing is planned. */
export function describeStudiedTime({ studiedMinutes, plannedMinutes }, { t, formatter }) {
  return t(plannedMinutes > 0 ? 'progress.studiedOfPlanned' : 'progress.studiedOnly', {
    studied: formatter.formatDuration(studiedMinutes),
    planned: formatter.formatDuration(plannedMinutes),
  });
}

/** Returns "Logged: 1 h of 14 h", or null when all studied time is logged. */
export function describeLoggedTime(
  { studiedMinutes, loggedMinutes, plannedMinutes },
  { t, formatter },
) {
  if (studiedMinutes === loggedMinutes) return null;
  return t('progress.loggedOfPlanned', {
    logged: formatter.formatDuration(loggedMinutes),
    planned: formatter.formatDuration(plannedMinutes),
  });
}

import { getCompletionMinutes } from './sessionCompletion';

/**
 * Returns the `{ label, tone }` of the timer's badge. `studiedMinutes` includes the earlier logs
 * of `session`, which is null for extra study.
 */
export function describeTimerStatus({ isRunning, session, studiedMinutes, t, formatter }) {
  if (!isRunning) return { label: t('timer.paused'), tone: 'warning' };
  if (!session) return { label: t('timer.extraStudy'), tone: 'neutral' };
  if (studiedMinutes >= session.minutes) {
    return { label: t('timer.status.plannedLengthReached'), tone: 'success' };
  }

  const minutesUntilDone = getCompletionMinutes(session) - studiedMinutes;
  if (minutesUntilDone <= 0 || session.status === 'done') {
    return { label: t('timer.status.complete'), tone: 'success' };
  }
  const duration = formatter.formatDuration(minutesUntilDone);
  return { label: t('timer.status.incomplete', { duration }), tone: 'neutral' };
}

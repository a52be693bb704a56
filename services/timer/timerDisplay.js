import { padTwoDigits } from '../../utils/text';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND, splitMinutes } from '../../utils/times';
import { getCompletionMinutes } from '../progress/sessionCompletion';

/** Returns "07:24", or "1:07:24" from one hour on. */
export function formatElapsedTime(elapsedMs) {
  const { hours, minutes } = splitMinutes(Math.floor(elapsedMs / MS_PER_MINUTE));
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/**
 * Returns the filled `fraction` of the timer's ring and the `markFraction` at which `session`
 * counts as done. With a null `session` the ring has no mark and fills once an hour.
 */
export function getRingFractions(session, studiedMs) {
  const studiedMinutes = studiedMs / MS_PER_MINUTE;
  if (!session) {
    return { fraction: (studiedMinutes % MINUTES_PER_HOUR) / MINUTES_PER_HOUR, markFraction: null };
  }
  return {
    fraction: Math.min(1, studiedMinutes / session.minutes),
    markFraction: getCompletionMinutes(session) / session.minutes,
  };
}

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

/** Returns the `{ title, message, tone }` for a 'saved' or 'tooShort' result of `stopTimer`. */
export function describeStopResult(result, { subject, t, formatter }) {
  if (result.outcome === 'tooShort') {
    return {
      title: t('timer.result.tooShortTitle'),
      message: t('timer.result.tooShort'),
      tone: 'neutral',
    };
  }

  const { log, session, sessionLoggedMinutes } = result;
  const title = t('timer.result.savedTitle', {
    duration: formatter.formatDuration(log.minutes),
    name: subject.name,
  });
  if (!session) return { title, message: t('timer.result.extraStudy'), tone: 'accent' };
  if (session.status === 'done') {
    return { title, message: t('timer.result.sessionDone'), tone: 'success' };
  }
  const duration = formatter.formatDuration(getCompletionMinutes(session) - sessionLoggedMinutes);
  return { title, message: t('timer.result.sessionUnfinished', { duration }), tone: 'accent' };
}

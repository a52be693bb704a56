import { padTwoDigits } from '../../utils/text';
import { MINUTES_PER_HOUR, MS_PER_MINUTE, MS_PER_SECOND, splitMinutes } from '../../utils/times';
import { getCompletionMinutes, getLoggedMinutes } from '../progress/sessionCompletion';

function formatSeconds(ms) {
  return padTwoDigits(Math.floor((ms % MS_PER_MINUTE) / MS_PER_SECOND));
}

/** Returns "07:24", or "1:07:24" from one hour on. */
export function formatElapsedTime(elapsedMs) {
  const { hours, minutes } = splitMinutes(Math.floor(elapsedMs / MS_PER_MINUTE));
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${formatSeconds(elapsedMs)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

/** Returns "3:24". It rounds up, so "0:00" shows only at the end. */
export function formatCountdown(remainingMs) {
  const roundedMs = Math.ceil(remainingMs / MS_PER_SECOND) * MS_PER_SECOND;
  return `${Math.floor(roundedMs / MS_PER_MINUTE)}:${formatSeconds(roundedMs)}`;
}

/** Returns "4 min" for 3:24. */
export function formatRemainingMinutes(remainingMs, formatter) {
  return formatter.formatDuration(Math.ceil(remainingMs / MS_PER_MINUTE));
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

function describeLoggedSessions({ loggedSessions, changes }, { t, formatter }) {
  const lastSession = loggedSessions.at(-1);
  if (!lastSession) return t('timer.result.extraStudy');
  if (lastSession.status === 'done') {
    return t('timer.result.sessionDone', { count: loggedSessions.length });
  }

  const missingMinutes =
    getCompletionMinutes(lastSession) - getLoggedMinutes(lastSession, changes.logs);
  return t(
    `timer.result.${loggedSessions.length > 1 ? 'lastSessionUnfinished' : 'sessionUnfinished'}`,
    {
      duration: formatter.formatDuration(missingMinutes),
      time: formatter.formatTime(lastSession.startTime),
    },
  );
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
  return {
    title: t('timer.result.savedTitle', {
      duration: formatter.formatDuration(result.minutes),
      name: subject.name,
    }),
    message: describeLoggedSessions(result, { t, formatter }),
    tone: result.loggedSessions[0]?.status === 'done' ? 'success' : 'accent',
  };
}

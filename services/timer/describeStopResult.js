import { getCompletionMinutes } from './sessionCompletion';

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

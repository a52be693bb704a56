import { MINUTES_PER_HOUR, MS_PER_MINUTE } from '../../utils/times';
import { getCompletionMinutes } from './sessionCompletion';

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

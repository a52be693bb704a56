import { padTwoDigits } from '../../utils/text';
import { MS_PER_SECOND, MS_PER_MINUTE, splitMinutes } from '../../utils/times';

/** Returns "07:24", or "1:07:24" from one hour on. */
export function formatElapsedTime(elapsedMs) {
  const { hours, minutes } = splitMinutes(Math.floor(elapsedMs / MS_PER_MINUTE));
  const seconds = Math.floor((elapsedMs % MS_PER_MINUTE) / MS_PER_SECOND);
  const minutesAndSeconds = `${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
  return hours > 0 ? `${hours}:${minutesAndSeconds}` : minutesAndSeconds;
}

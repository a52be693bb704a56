import { MINUTES_PER_HOUR, splitMinutes } from '../../utils/times';
import { LOG_MINUTES_RANGE } from '../limits';

// A "duration input" is the text of two fields, `{ hours, minutes }`. An empty field counts as 0.
const WHOLE_NUMBER_PATTERN = /^\s*\d*\s*$/;

/** Returns the duration input that shows `totalMinutes`. */
export function toDurationInput(totalMinutes) {
  const { hours, minutes } = splitMinutes(totalMinutes);
  return { hours: String(hours), minutes: String(minutes) };
}

/** Returns the total minutes, or null when a field is not a whole number. */
export function parseDurationInput({ hours, minutes }) {
  if (!WHOLE_NUMBER_PATTERN.test(hours) || !WHOLE_NUMBER_PATTERN.test(minutes)) return null;
  return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
}

/** Returns the error text unless `durationInput` is a log length up to `maxMinutes`. */
export function validateDurationInput(durationInput, { maxMinutes, t, formatter }) {
  const minutes = parseDurationInput(durationInput);
  if (minutes === null) return t('timer.duration.notWholeNumber');
  if (minutes >= LOG_MINUTES_RANGE.min && minutes <= maxMinutes) return undefined;
  return t('timer.duration.outOfRange', {
    min: formatter.formatDuration(LOG_MINUTES_RANGE.min),
    max: formatter.formatDuration(maxMinutes),
  });
}

import { subMinutes } from 'date-fns/subMinutes';

import { createId } from '../../utils/records';
import { MINUTES_PER_HOUR, splitMinutes, toInstant, toMinuteOfDay } from '../../utils/times';
import { LOG_MINUTES_RANGE } from '../limits';
import { getLocalStart } from './logHistory';
import { findLinkedSession, isSessionComplete } from '../progress/sessionCompletion';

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

// Below, `log` is the log being corrected, or null while one is being added.

/** Returns the form values of `log`, or of one session of `defaultSubject` ending at `now`. */
export function toLogFormValues({ log, defaultSubject, now }) {
  if (log) {
    return {
      subjectId: log.subjectId,
      ...getLocalStart(log.startedAt),
      duration: toDurationInput(log.minutes),
    };
  }
  return {
    subjectId: defaultSubject.id,
    ...getLocalStart(subMinutes(now, defaultSubject.sessionMinutes).toISOString()),
    duration: toDurationInput(defaultSubject.sessionMinutes),
  };
}

/**
 * Returns the session that `values` count toward, or null. `log` keeps its session while its
 * subject and date are unchanged. Otherwise it is that day's nearest session of the subject that
 * is not skipped and that no logs complete.
 */
export function findSessionForValues({ subjectId, date, startTime }, { log, sessions, logs }) {
  if (log?.subjectId === subjectId && getLocalStart(log.startedAt).date === date) {
    return findLinkedSession(log, sessions);
  }

  const getDistance = (session) =>
    Math.abs(toMinuteOfDay(session.startTime) - toMinuteOfDay(startTime));
  const candidates = sessions
    .filter((session) => session.subjectId === subjectId && session.date === date)
    .filter((session) => session.status !== 'skipped' && !isSessionComplete(session, logs))
    .sort((first, second) => getDistance(first) - getDistance(second));
  return candidates[0] ?? null;
}

/** Returns the log to save for validated `values`. */
export function toLog(values, { log, session }) {
  return {
    id: log?.id ?? createId(),
    subjectId: values.subjectId,
    sessionId: session?.id ?? null,
    startedAt: toInstant(values.date, values.startTime).toISOString(),
    minutes: parseDurationInput(values.duration),
  };
}

/** Returns the error messages by field name. A log must start at or before `now`. */
export function validateLogForm({ date, startTime, duration }, { now, t, formatter }) {
  return {
    startTime: toInstant(date, startTime) > now ? t('history.form.futureStart') : undefined,
    duration: validateDurationInput(duration, { maxMinutes: LOG_MINUTES_RANGE.max, t, formatter }),
  };
}

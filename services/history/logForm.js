// In this file, `log` is the log being corrected, or null while one is being added.
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { sumBy } from '../../utils/collections';
import { createId } from '../../utils/records';
import { getRangeMinutes, subtractRange } from '../../utils/timeRanges';
import { toInstant, toMinuteOfDay } from '../../utils/times';
import { LOG_MINUTES_RANGE } from '../limits';
import { getLocalStart } from '../progress/logTimes';
import { findLinkedSession, isSessionComplete } from '../progress/sessionCompletion';
import { getSessionRange } from '../sessions/sessionStatus';
import { parseDurationInput, toDurationInput, validateDurationInput } from './durationInput';
import { doesLogExceedDayLength } from './logConflicts';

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
 * Returns the day's session of the subject that the values overlap most, else the one that starts
 * nearest. It is neither skipped nor complete.
 */
function findNearestOpenSession({ subjectId, date, startTime, duration }, { sessions, logs }) {
  const range = getSessionRange({ startTime, minutes: parseDurationInput(duration) ?? 0 });
  const getUncoveredMinutes = (session) =>
    sumBy(subtractRange([range], getSessionRange(session)), getRangeMinutes);
  const getDistance = (session) => Math.abs(toMinuteOfDay(session.startTime) - range.startMinute);
  const candidates = sessions
    .filter((session) => session.subjectId === subjectId && session.date === date)
    .filter((session) => session.status !== 'skipped' && !isSessionComplete(session, logs))
    .sort(
      (first, second) =>
        getUncoveredMinutes(first) - getUncoveredMinutes(second) ||
        getDistance(first) - getDistance(second),
    );
  return candidates[0] ?? null;
}

/**
 * Returns the session that `values` count toward, or null. `log` keeps its session while its
 * subject and start are unchanged, and when it moves within a day that has no open session.
 */
function findSessionForValues(values, { log, sessions, logs }) {
  const previousStart = log && getLocalStart(log.startedAt);
  const isSameDay = log?.subjectId === values.subjectId && previousStart.date === values.date;
  const linkedSession = isSameDay ? findLinkedSession(log, sessions) : null;
  if (isSameDay && previousStart.startTime === values.startTime) return linkedSession;

  const otherLogs = logs.filter(({ id }) => id !== log?.id);
  return findNearestOpenSession(values, { sessions, logs: otherLogs }) ?? linkedSession;
}

/** Returns the log that `values` describe. Its `minutes` are 0 while the duration is unreadable. */
export function toLog(values, { log, sessions, logs }) {
  return {
    id: log?.id ?? createId(),
    subjectId: values.subjectId,
    sessionId: findSessionForValues(values, { log, sessions, logs })?.id ?? null,
    startedAt: toInstant(values.date, values.startTime).toISOString(),
    minutes: parseDurationInput(values.duration) ?? 0,
  };
}

/** Returns the error message for the `duration` that the learner gives in place of the timer's. */
export function validateConfirmedDuration(
  duration,
  { timer, sessions, logs, maxMinutes, t, formatter },
) {
  const rangeError = validateDurationInput(duration, { maxMinutes, t, formatter });
  if (rangeError) return rangeError;

  const { subjectId, sessionId, startedAt } = timer;
  const newLog = {
    id: createId(),
    subjectId,
    sessionId,
    startedAt,
    minutes: parseDurationInput(duration),
  };
  return doesLogExceedDayLength(newLog, { sessions, logs })
    ? t('history.form.dayTooLong')
    : undefined;
}

/** Returns the error messages by field name. `context` holds the second parameter of `toLog`. */
export function validateLogForm(values, { now, t, formatter, ...context }) {
  const start = toInstant(values.date, values.startTime);
  const maxMinutes = LOG_MINUTES_RANGE.max;
  const errors = {
    startTime: start > now ? t('history.form.futureStart') : undefined,
    duration: validateDurationInput(values.duration, { maxMinutes, t, formatter }),
  };
  if (errors.startTime || errors.duration) return errors;

  const newLog = toLog(values, context);
  if (addMinutes(start, newLog.minutes) > now) return { duration: t('history.form.futureEnd') };
  if (doesLogExceedDayLength(newLog, context)) return { duration: t('history.form.dayTooLong') };
  return {};
}

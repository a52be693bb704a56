// In this file, `log` is the log being corrected, or null while one is being added.
import { addMinutes } from 'date-fns/addMinutes';
import { subMinutes } from 'date-fns/subMinutes';

import { createId } from '../../utils/records';
import { doRangesOverlap, padRange } from '../../utils/timeRanges';
import { MINUTES_PER_HOUR, toInstant, toMinuteOfDay, toWallClock } from '../../utils/times';
import { LOG_MINUTES_RANGE } from '../limits';
import { getLocalStart } from '../progress/logTimes';
import { findLinkedSession, isSessionComplete } from '../progress/sessionCompletion';
import { getSessionRange, hasSessionEnded } from '../sessions/sessionStatus';
import { partitionSubjects } from '../subjects/partitionSubjects';
import { createTimerLog } from '../timer/timerStop';
import { parseDurationInput, toDurationInput, validateDurationInput } from './durationInput';
import { doesLogExceedDayLength } from './logConflicts';

const TICK_MARGIN_MINUTES = MINUTES_PER_HOUR;

/** Returns the form values of `log`, or of a session of the first active subject ending at `now`. */
export function toLogFormValues({ log, subjects, exams, now }) {
  if (log) {
    return {
      subjectId: log.subjectId,
      ...getLocalStart(log.startedAt),
      duration: toDurationInput(log.minutes),
    };
  }
  const { activeSubjects } = partitionSubjects({ subjects, exams }, toWallClock(now));
  const defaultSubject = activeSubjects[0] ?? subjects[0];
  return {
    subjectId: defaultSubject.id,
    ...getLocalStart(subMinutes(now, defaultSubject.sessionMinutes)),
    duration: toDurationInput(defaultSubject.sessionMinutes),
  };
}

/**
 * Returns true when study during `range` can count toward `session`. A tick on a session that has
 * ended accounts for the time around it, so study at another time of day is extra.
 */
function isSessionOpen(session, range, { logs, now }) {
  if (session.status === 'skipped' || isSessionComplete(session, logs)) return false;
  if (session.status === 'planned' || !hasSessionEnded(session, toWallClock(now))) return true;
  return doRangesOverlap(padRange(getSessionRange(session), TICK_MARGIN_MINUTES), range);
}

/** Returns the minutes that `session` shares with the first `session.minutes` of `range`. */
function getLeadingOverlapMinutes(session, range) {
  const { startMinute, endMinute } = getSessionRange(session);
  const overlapEnd = Math.min(endMinute, range.endMinute, range.startMinute + session.minutes);
  return Math.max(0, overlapEnd - Math.max(startMinute, range.startMinute));
}

/** Returns the one of `sessions` that the start of `range` overlaps most, else the nearest. */
function findNearestSession(sessions, range) {
  const getDistance = (session) => Math.abs(toMinuteOfDay(session.startTime) - range.startMinute);
  return [...sessions].sort(
    (first, second) =>
      getLeadingOverlapMinutes(second, range) - getLeadingOverlapMinutes(first, range) ||
      getDistance(first) - getDistance(second),
  )[0];
}

/**
 * Returns the first session that `values` count toward, or null. `log` keeps its session while its
 * subject and start are unchanged, and when it moves within a day that has no nearer open session.
 */
function findSessionForValues(values, { log, sessions, logs, now }) {
  const { subjectId, date, startTime, duration } = values;
  const previousStart = log && getLocalStart(log.startedAt);
  const isSameDay = log?.subjectId === subjectId && previousStart.date === date;
  const linkedSession = isSameDay ? findLinkedSession(log, sessions) : null;
  if (isSameDay && previousStart.startTime === startTime) return linkedSession;

  const range = getSessionRange({ startTime, minutes: parseDurationInput(duration) ?? 0 });
  const context = { logs: logs.filter(({ id }) => id !== log?.id), now };
  const candidates = sessions
    .filter((session) => session.subjectId === subjectId && session.date === date)
    .filter((session) => session === linkedSession || isSessionOpen(session, range, context));
  return findNearestSession(candidates, range) ?? linkedSession;
}

/** Returns the log that `values` describe. Its `minutes` are 0 while the duration is unreadable. */
export function toLog(values, { log, sessions, logs, now }) {
  return {
    id: log?.id ?? createId(),
    subjectId: values.subjectId,
    sessionId: findSessionForValues(values, { log, sessions, logs, now })?.id ?? null,
    startedAt: toInstant(values.date, values.startTime).toISOString(),
    minutes: parseDurationInput(values.duration) ?? 0,
  };
}

/** Returns the error message for the `duration` that the learner gives in place of the timer's. */
export function validateConfirmedDuration(
  duration,
  { timer, sessions, logs, maxMinutes, now, t, formatter },
) {
  const rangeError = validateDurationInput(duration, { maxMinutes, t, formatter });
  if (rangeError) return rangeError;

  const newLog = createTimerLog(timer, parseDurationInput(duration), now);
  return doesLogExceedDayLength(newLog, { sessions, logs })
    ? t('history.form.dayTooLong')
    : undefined;
}

/** Returns the error messages by field name. `context` holds the second parameter of `toLog`. */
export function validateLogForm(values, { t, formatter, ...context }) {
  const { now } = context;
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

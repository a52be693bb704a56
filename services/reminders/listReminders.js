import { addMinutes } from 'date-fns/addMinutes';

import { groupBy } from '../../utils/collections';
import { findById, indexById, sortByStart } from '../../utils/records';
import { toInstant, toMinuteOfDay, toWallClock } from '../../utils/times';
import { getPlannedEndInstant } from '../timer/timerStop';
import { createDailyContent, createSessionContent, createTimerContent } from './reminderContent';

export const REMINDER_LEAD_MINUTES = 15;

function isAfterWallClock(date, time, wallClock) {
  if (date !== wallClock.date) return date > wallClock.date;
  return toMinuteOfDay(time) > wallClock.minuteOfDay;
}

function listDailyReminders(plannedSessions, reminderTime, context) {
  const wallClock = toWallClock(context.now);
  return [...groupBy(plannedSessions, (session) => session.date)]
    .filter(([date]) => isAfterWallClock(date, reminderTime, wallClock))
    .slice(0, context.maxCount)
    .map(([date, daySessions]) => ({
      id: `day-${date}`,
      fireAt: toInstant(date, reminderTime),
      sessionIds: daySessions.map((session) => session.id),
      ...createDailyContent(date, daySessions, context),
    }));
}

function listSessionReminders(plannedSessions, timer, context) {
  const earliestStart = toWallClock(addMinutes(context.now, REMINDER_LEAD_MINUTES));
  return plannedSessions
    .filter((session) => session.id !== timer?.sessionId)
    .filter((session) => isAfterWallClock(session.date, session.startTime, earliestStart))
    .slice(0, context.maxCount)
    .map((session) => ({
      id: `session-${session.id}`,
      fireAt: addMinutes(toInstant(session.date, session.startTime), -REMINDER_LEAD_MINUTES),
      sessionIds: [session.id],
      ...createSessionContent(session, context),
    }));
}

function listTimerReminders({ timer, sessions, logs }, context) {
  const fireAt = getPlannedEndInstant({ timer, sessions, logs });
  if (fireAt === null) return [];
  const session = findById(sessions, timer.sessionId);
  return [{ id: 'timer', fireAt, sessionIds: [], ...createTimerContent(session, context) }];
}

/**
 * Returns the next `maxCount` reminders for the collections in `data`, soonest first. Each is
 * `{ id, fireAt, title, body, url, sessionIds }`, and its `id` is the same in every call.
 */
export function listReminders(data, { now, maxCount, t, formatter }) {
  const { subjects, exams, sessions, timer, appSettings } = data;
  const context = { subjectsById: indexById(subjects), exams, now, maxCount, t, formatter };
  const plannedSessions = sortByStart(sessions.filter(({ status }) => status === 'planned'));
  const planReminders =
    appSettings.reminderMode === 'daily'
      ? listDailyReminders(plannedSessions, appSettings.reminderTime, context)
      : listSessionReminders(plannedSessions, timer, context);

  return [...planReminders, ...listTimerReminders(data, context)]
    .filter((reminder) => reminder.fireAt > now)
    .sort((first, second) => first.fireAt - second.fireAt)
    .slice(0, maxCount);
}

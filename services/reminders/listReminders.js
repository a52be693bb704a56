import { subMinutes } from 'date-fns/subMinutes';

import { groupBy } from '../../utils/collections';
import { addDaysToDate, toDateString } from '../../utils/dates';
import { sortByStart } from '../../utils/records';
import { toInstant } from '../../utils/times';
import { createDailyContent, createExamEveContent, createSessionContent } from './reminderContent';
import { listTimerAlerts } from './timerAlerts';

export const REMINDER_LEAD_MINUTES = 15;
const EXAM_EVE_TIME = '19:00';
// Android can delay an inexact alarm by an hour, and by more while the phone is idle.
const MAX_DELIVERY_DELAY_MINUTES = 120;

/** Returns `[date, records]` pairs from the date of `since`, enough for `maxCount` reminders. */
function groupByNextDates(records, { since, now, maxCount }) {
  const firstDate = toDateString(since);
  const tomorrow = addDaysToDate(toDateString(now), 1);
  const groups = [
    ...groupBy(sortByStart(records.filter(({ date }) => date >= firstDate)), ({ date }) => date),
  ];
  // Until tomorrow, a date's reminders may be past already.
  return groups.slice(0, maxCount + groups.filter(([date]) => date <= tomorrow).length);
}

function listDailyReminders(sessionGroups, reminderTime) {
  return sessionGroups.map(([date, sessions]) => ({
    id: `day-${date}`,
    fireAt: toInstant(date, reminderTime),
    sessionIds: sessions.map((session) => session.id),
    createContent: (context) => createDailyContent(date, sessions, context),
  }));
}

function listSessionReminders(sessionGroups, timer) {
  return sessionGroups
    .flatMap(([, sessions]) => sessions)
    .filter((session) => session.id !== timer?.sessionId)
    .map((session) => ({
      id: `session-${session.id}`,
      fireAt: subMinutes(toInstant(session.date, session.startTime), REMINDER_LEAD_MINUTES),
      sessionIds: [session.id],
      createContent: (context) => createSessionContent(session, context),
    }));
}

function listExamEveReminders(examGroups) {
  return examGroups.map(([date, exams]) => ({
    id: `exam-eve-${date}`,
    fireAt: toInstant(addDaysToDate(date, -1), EXAM_EVE_TIME),
    sessionIds: [],
    createContent: (context) => createExamEveContent(date, exams, context),
  }));
}

function listPlanReminders({ sessions, exams, timer, appSettings }, options) {
  if (!appSettings.remindersOn) return [];
  const sessionGroups = groupByNextDates(
    sessions.filter(({ status }) => status === 'planned'),
    options,
  );
  const studyReminders =
    appSettings.reminderMode === 'daily'
      ? listDailyReminders(sessionGroups, appSettings.reminderTime)
      : listSessionReminders(sessionGroups, timer);
  return [...studyReminders, ...listExamEveReminders(groupByNextDates(exams, options))];
}

/**
 * Returns the notifications that the collections in `data` call for: the next `maxCount` as
 * `upcoming`, soonest first, and as `overdue` those that a late alarm may still deliver. Each is
 * `{ id, fireAt, sessionIds, createContent }`, and its `id` is the same in every call.
 */
export function listReminders(data, { now, maxCount }) {
  const options = { since: subMinutes(now, MAX_DELIVERY_DELAY_MINUTES), now, maxCount };
  const reminders = [...listPlanReminders(data, options), ...listTimerAlerts(data, options)].sort(
    (first, second) => first.fireAt - second.fireAt,
  );

  return {
    upcoming: reminders.filter(({ fireAt }) => fireAt > now).slice(0, maxCount),
    overdue: reminders.filter(({ fireAt }) => fireAt > options.since && fireAt <= now),
  };
}

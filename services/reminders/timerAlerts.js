import { findById } from '../../utils/records';
import { getPlannedEndInstant } from '../timer/timerStop';

/** Returns the running timer's alerts, in the form of `listReminders`. */
export function listTimerAlerts({ timer, subjects, sessions, logs }) {
  const fireAt = getPlannedEndInstant({ timer, sessions, logs });
  if (fireAt === null) return [];

  const createContent = ({ t, formatter }) => ({
    title: t('reminders.timer.title', { subject: findById(subjects, timer.subjectId).name }),
    body: t('reminders.timer.body', {
      duration: formatter.formatDuration(findById(sessions, timer.sessionId).minutes),
    }),
    url: '/timer',
  });
  return [{ id: 'timer', fireAt, sessionIds: [], createContent }];
}

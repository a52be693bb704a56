import { findById } from '../../utils/records';
import { describeTimerEvent, listTimerEvents } from '../timer/timerEvents';

/** Returns an alert for each result of `listTimerEvents`, in the form of `listReminders`. */
export function listTimerAlerts(data, { since, now }) {
  return listTimerEvents(data, { since, now }).map((event) => {
    const subject = findById(data.subjects, event.subjectId);
    const createContent = ({ t, formatter }) => ({
      ...describeTimerEvent(event, { subject, t, formatter }),
      url: '/timer',
    });
    return { id: event.id, fireAt: event.fireAt, sessionIds: [], createContent };
  });
}

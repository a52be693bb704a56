import { indexById } from '../../utils/records';

/** Returns true when `pending` has another time than `reminder`. Its time may be unknown. */
function hasTimeChanged(pending, reminder) {
  return pending?.fireAt !== undefined && pending.fireAt.getTime() !== reminder.fireAt.getTime();
}

function isSameNotification(pending, notification) {
  return (
    ['title', 'body', 'url'].every((field) => pending?.[field] === notification[field]) &&
    !hasTimeChanged(pending, notification)
  );
}

function toNotifications(reminders, createContext) {
  if (reminders.length === 0) return [];
  const context = createContext();
  return reminders.map(({ id, fireAt, createContent }) => ({
    id,
    fireAt,
    ...createContent(context),
  }));
}

/**
 * Returns the `cancelledIds` and `newNotifications` that turn `pendingNotifications` into the result
 * of `listReminders`. An overdue reminder stays while it is pending for the same time, and is never
 * scheduled again. `createContext` returns the argument of each reminder's `createContent`.
 */
export function diffReminders(pendingNotifications, { upcoming, overdue }, createContext) {
  const pendingById = indexById(pendingNotifications);
  const undelivered = overdue.filter(
    (reminder) => !hasTimeChanged(pendingById.get(reminder.id), reminder),
  );
  const expectedIds = new Set([...upcoming, ...undelivered].map(({ id }) => id));

  return {
    cancelledIds: [...pendingById.keys()].filter((id) => !expectedIds.has(id)),
    newNotifications: toNotifications(upcoming, createContext).filter(
      (notification) => !isSameNotification(pendingById.get(notification.id), notification),
    ),
  };
}

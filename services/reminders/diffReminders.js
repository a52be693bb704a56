import { indexById } from '../../utils/records';

function isSameNotification(pending, notification) {
  return (
    ['title', 'body', 'url'].every((field) => pending?.[field] === notification[field]) &&
    pending.fireAt.getTime() === notification.fireAt.getTime()
  );
}

/**
 * Returns the `cancelledIds` and `newNotifications` that turn `pendingNotifications` into the result
 * of `listReminders`. An overdue reminder stays while it is pending, and is never scheduled again.
 */
export function diffReminders(pendingNotifications, { upcoming, overdue }, contentContext) {
  const pendingById = indexById(pendingNotifications);
  const expectedIds = new Set([...upcoming, ...overdue].map(({ id }) => id));

  return {
    cancelledIds: [...pendingById.keys()].filter((id) => !expectedIds.has(id)),
    newNotifications: upcoming
      .map(({ id, fireAt, createContent }) => ({ id, fireAt, ...createContent(contentContext) }))
      .filter(
        (notification) => !isSameNotification(pendingById.get(notification.id), notification),
      ),
  };
}

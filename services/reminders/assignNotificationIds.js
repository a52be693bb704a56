/**
 * Sets each session's `notificationId` to the id of the reminder that covers it, or to null.
 * Unchanged sessions keep their identity, and so does `sessions` when none changes.
 */
export function assignNotificationIds(sessions, reminders) {
  const reminderIdsBySessionId = new Map(
    reminders.flatMap(({ id, sessionIds }) => sessionIds.map((sessionId) => [sessionId, id])),
  );
  const nextSessions = sessions.map((session) => {
    const notificationId = reminderIdsBySessionId.get(session.id) ?? null;
    return notificationId === session.notificationId ? session : { ...session, notificationId };
  });
  const hasChanges = nextSessions.some((session, index) => session !== sessions[index]);
  return hasChanges ? nextSessions : sessions;
}

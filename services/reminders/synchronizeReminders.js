import { diffReminders } from './diffReminders';

export const NOTIFIER_TIMEOUT_MS = 3000;
const NO_REMINDERS = { upcoming: [], overdue: [] };

/** Settles as `call` does, or rejects at the timeout and calls `onLateResult` if `call` resolves. */
function waitForNotifier(call, onLateResult) {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(() => {
      reject(new Error(`notifier call exceeded the timeout of ${NOTIFIER_TIMEOUT_MS} ms`));
      call.then(onLateResult, reject);
    }, NOTIFIER_TIMEOUT_MS);
    call.then(resolve, reject).then(() => clearTimeout(timeoutId));
  });
}

/**
 * Cancels and schedules what differs between the pending notifications of `notifier` and
 * `reminders`, from `listReminders`, and resolves to the permissions. It makes no further change once
 * `signal` is aborted. `onLateChange` reports a change that took effect after its timeout.
 */
export async function synchronizeReminders(
  reminders,
  { notifier, createContext, signal, onLateChange },
) {
  const [permissions, pendingNotifications] = await waitForNotifier(
    Promise.all([notifier.getPermissions(), notifier.listPending()]),
  );
  if (signal.aborted) return permissions;

  const { cancelledIds, newNotifications } = diffReminders(
    pendingNotifications,
    permissions.canNotify ? reminders : NO_REMINDERS,
    createContext,
  );

  const changes = [
    ...cancelledIds.map((id) => () => notifier.cancel(id)),
    ...newNotifications.map((notification) => () => notifier.schedule(notification)),
  ];
  for (const applyChange of changes) {
    if (signal.aborted) break;
    await waitForNotifier(applyChange(), onLateChange);
  }
  return permissions;
}

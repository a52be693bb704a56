import { upsertRecord } from '../../utils/records';

/**
 * Records `pendingReminders` in the order of scheduling, one for each id. Set `canNotify` to
 * false for a denied permission. `emitPress` simulates a press, and `launchUrl` one that launched
 * the app.
 */
export function createFakeNotifier({ launchUrl = null, ...overrides } = {}) {
  const pressListeners = new Set();

  const notifier = {
    canNotify: true,
    canScheduleExactly: true,
    pendingReminders: [],
    permissionRequestCount: 0,
    exactAlarmSettingsOpenCount: 0,
    emitPress: (url) => pressListeners.forEach((listener) => listener(url)),

    maxPendingCount: 60,
    async requestPermission() {
      notifier.permissionRequestCount += 1;
      return notifier.canNotify;
    },
    async getPermissions() {
      return { canNotify: notifier.canNotify, canScheduleExactly: notifier.canScheduleExactly };
    },
    listPending: async () => notifier.pendingReminders,
    async schedule(reminder) {
      notifier.pendingReminders = upsertRecord(notifier.pendingReminders, reminder);
    },
    async cancel(id) {
      notifier.pendingReminders = notifier.pendingReminders.filter((pending) => pending.id !== id);
    },
    async openExactAlarmSettings() {
      notifier.exactAlarmSettingsOpenCount += 1;
    },
    subscribeToPress(listener) {
      pressListeners.add(listener);
      if (launchUrl) listener(launchUrl);
      return () => pressListeners.delete(listener);
    },
    ...overrides,
  };
  return notifier;
}

import { i18n } from '../i18n/i18n';
import { createTaskQueue } from '../utils/createTaskQueue';

export function createSettingsSlice({ set, get, services }) {
  // A request that rejects gets the same guidance as a denial.
  async function requestPermission() {
    try {
      return await services.notifier.requestPermission();
    } catch (error) {
      services.system.logError(error);
      return false;
    }
  }

  return {
    /** Why the app switched reminders off: 'permissionDenied', 'schedulingFailed' or null. */
    reminderFailure: null,
    /** False on Android without the exact-alarm grant. */
    canScheduleExactly: true,
    /** Outlives the reminder subscriber, so that runs stay serial across a restore or a deletion. */
    enqueueReminderRun: createTaskQueue(),

    requestNotificationPermission: requestPermission,

    updateAppSettings(changes) {
      const { appSettings, commitOutsideUndo } = get();
      commitOutsideUndo({ appSettings: { ...appSettings, ...changes } });
    },

    /**
     * Sets `remindersOn` only once permission is granted: the system prompt causes a foreground
     * event, whose run would otherwise find reminders on without permission.
     */
    async enableReminders() {
      set({ reminderFailure: null });
      if (await requestPermission()) {
        get().updateAppSettings({ remindersOn: true, remindersOffered: true });
      } else {
        set({ reminderFailure: 'permissionDenied' });
      }
    },

    /** Switches reminders off without permission, and on again once the learner has granted it. */
    applyNotificationPermissions({ canNotify, canScheduleExactly }) {
      if (canScheduleExactly !== get().canScheduleExactly) set({ canScheduleExactly });

      if (!canNotify) {
        get().reportReminderFailure('permissionDenied');
      } else if (get().reminderFailure === 'permissionDenied') {
        set({ reminderFailure: null });
        get().updateAppSettings({ remindersOn: true });
      }
    },

    /** Switches reminders off and says so, on whichever screen is open. */
    reportReminderFailure(reminderFailure) {
      if (!get().appSettings.remindersOn) return;
      set({ reminderFailure });
      get().updateAppSettings({ remindersOn: false });
      get().showErrorToast(i18n.t('reminders.switchedOff'));
    },

    /** Like `restoreData`, but first asks for the permission that a new phone has not yet given. */
    async restoreBackup(data, damage) {
      const { remindersOn, timerAlertsOffered } = data.appSettings;
      if (remindersOn || timerAlertsOffered) await requestPermission();
      await get().restoreData(data, damage);
    },
  };
}

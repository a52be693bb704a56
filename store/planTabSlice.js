import { i18n } from '../i18n/i18n';

/** The `appSettings` that the Plan tab writes. */
export function createPlanTabSlice({ set, get }) {
  // Not through `commitChanges`, which would end the undo of the latest change.
  function setAppSettings(changes) {
    set(({ appSettings }) => ({ appSettings: { ...appSettings, ...changes } }));
  }

  return {
    setPlanView: (planView) => setAppSettings({ planView }),

    dismissReminderOffer: () => setAppSettings({ remindersOffered: true }),

    async acceptReminderOffer() {
      const { dismissReminderOffer, enableReminders, showToast, showErrorToast } = get();
      dismissReminderOffer();
      await enableReminders();
      if (get().appSettings.remindersOn) showToast(i18n.t('plan.reminderOffer.accepted'));
      else showErrorToast(i18n.t('reminders.blocked'));
    },
  };
}

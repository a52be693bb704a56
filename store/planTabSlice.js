import { i18n } from '../i18n/i18n';

/** The `appSettings` that the Plan tab writes. */
export function createPlanTabSlice({ get }) {
  return {
    setPlanView: (planView) => get().updateAppSettings({ planView }),

    dismissReminderOffer: () => get().updateAppSettings({ remindersOffered: true }),

    async acceptReminderOffer() {
      const { dismissReminderOffer, enableReminders, showToast, showErrorToast } = get();
      dismissReminderOffer();
      await enableReminders();
      if (get().appSettings.remindersOn) showToast(i18n.t('plan.reminderOffer.accepted'));
      else showErrorToast(i18n.t('reminders.blocked'));
    },
  };
}

import { buildSession, buildSubject } from './builders/records';
import { createLoadedStore } from './createLoadedStore';

/** Reminders are on, and the one session has the reminder `day-2027-04-14`. */
export const REMINDER_DATA = {
  subjects: [buildSubject()],
  sessions: [buildSession({ id: 'algebra', date: '2027-04-14' })],
  appSettings: { remindersOn: true },
};

/** Loads a store on REMINDER_DATA merged with `data`. Other options go to `createLoadedStore`. */
export async function createReminderStore({ data, ...options } = {}) {
  const { store, services } = await createLoadedStore({
    data: { ...REMINDER_DATA, ...data },
    ...options,
  });
  return { store, ...services };
}

export function listPendingIds(notifier) {
  return notifier.pendingReminders.map((reminder) => reminder.id);
}

import { createFakeNotifier } from '../dev/standIns/createFakeNotifier';
import { buildAppData } from '../test/builders/records';
import { flushPromises } from '../test/createLoadedStore';
import { REMINDER_DATA, createReminderStore } from '../test/createReminderStore';

const REMINDERS_OFF = { appSettings: { remindersOn: false } };

function createDeniedStore(data) {
  return createReminderStore({ data, notifier: createFakeNotifier({ canNotify: false }) });
}

function grantInSystemSettings({ notifier, system }) {
  notifier.canNotify = true;
  system.emitForeground();
  return flushPromises();
}

it('enables reminders although the prompt causes a foreground event before the grant', async () => {
  const { store, notifier, system } = await createDeniedStore(REMINDERS_OFF);
  notifier.requestPermission = async () => {
    system.emitForeground();
    await flushPromises();
    notifier.canNotify = true;
    return true;
  };

  await store.getState().enableReminders();
  await flushPromises();

  expect(store.getState()).toMatchObject({ appSettings: { remindersOn: true }, toast: null });
});

it('treats a rejected permission request as a denial', async () => {
  const { store, notifier } = await createDeniedStore(REMINDERS_OFF);
  jest.spyOn(notifier, 'requestPermission').mockRejectedValue(new Error('Simulated failure'));

  await store.getState().enableReminders();

  expect(store.getState().reminderFailure).toBe('permissionDenied');
});

it('keeps the undo of a change whose reminder run switches reminders off', async () => {
  const { store, notifier } = await createReminderStore();
  notifier.canNotify = false;
  store.getState().deleteSession('algebra');
  await flushPromises();

  store.getState().undoLastChange();

  expect(store.getState()).toMatchObject({
    sessions: [{ id: 'algebra' }],
    appSettings: { remindersOn: false },
  });
});

describe('permission granted in system settings', () => {
  it('schedules the reminders that a denial switched off', async () => {
    const services = await createDeniedStore();

    await grantInSystemSettings(services);

    expect(services.notifier.pendingReminders).toHaveLength(1);
  });

  it('clears reminderFailure', async () => {
    const { store, ...services } = await createDeniedStore();

    await grantInSystemSettings(services);

    expect(store.getState().reminderFailure).toBeNull();
  });

  it('leaves off the reminders that the learner never switched on', async () => {
    const { store, ...services } = await createDeniedStore(REMINDERS_OFF);

    await grantInSystemSettings(services);

    expect(store.getState().appSettings.remindersOn).toBe(false);
  });

  it('leaves reminders off after all data was deleted', async () => {
    const { store, ...services } = await createDeniedStore();
    await store.getState().deleteAllData();

    await grantInSystemSettings(services);

    expect(store.getState().appSettings.remindersOn).toBe(false);
  });
});

it.each([
  ['asks for permission', { remindersOn: true }, 1],
  ['asks for permission', { remindersOn: false, timerAlertsOffered: true }, 1],
  ['asks for no permission', { remindersOn: false }, 0],
])('%s to restore a backup with %j', async (_, appSettings, expectedCount) => {
  const { store, notifier } = await createReminderStore({ data: REMINDERS_OFF });
  const data = buildAppData({ ...REMINDER_DATA, appSettings });

  await store.getState().restoreBackup(data);

  expect(notifier.permissionRequestCount).toBe(expectedCount);
});

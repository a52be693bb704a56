import { createFakeNotifier } from '../dev/standIns/createFakeNotifier';
import { buildAppData, buildSession } from '../test/builders/records';
import { flushPromises } from '../test/createLoadedStore';
import { REMINDER_DATA, createReminderStore, listPendingIds } from '../test/createReminderStore';

const SCHEDULE_DELAY_MS = 100;

/** Returns a store whose launch run is waiting in `schedule`, which then calls `onSchedule`. */
function createStoreWithRunInFlight(onSchedule) {
  const notifier = createFakeNotifier({
    async schedule(reminder) {
      await new Promise((resolve) => setTimeout(resolve, SCHEDULE_DELAY_MS));
      await onSchedule?.();
      notifier.pendingReminders.push(reminder);
    },
  });
  return createReminderStore({ notifier });
}

it('leaves only the reminders of the last of several quick edits', async () => {
  const { store, notifier } = await createStoreWithRunInFlight();

  for (const date of ['2027-04-20', '2027-04-21', '2027-04-20']) {
    store.getState().commitChanges({ sessions: [buildSession({ date })] });
    await flushPromises();
  }
  await jest.runAllTimersAsync();

  expect(listPendingIds(notifier)).toEqual(['day-2027-04-20']);
});

it('leaves no reminder when all data is deleted during a run', async () => {
  const { store, notifier } = await createStoreWithRunInFlight();

  await store.getState().deleteAllData();
  await jest.runAllTimersAsync();

  expect(notifier.pendingReminders).toEqual([]);
});

it('stores no id in data that is restored during a run', async () => {
  const { store } = await createStoreWithRunInFlight();
  const data = buildAppData({ ...REMINDER_DATA, appSettings: { remindersOn: false } });

  await store.getState().restoreData(data);
  await jest.runAllTimersAsync();

  expect(store.getState().sessions).toBe(data.sessions);
});

it('keeps restored reminders on when a run on the old data fails', async () => {
  const onSchedule = jest.fn().mockRejectedValueOnce(new Error('Simulated scheduling failure'));
  const { store } = await createStoreWithRunInFlight(onSchedule);

  await store.getState().restoreData(buildAppData(REMINDER_DATA));
  await jest.runAllTimersAsync();

  expect(store.getState().appSettings.remindersOn).toBe(true);
});

import { createFakeNotifier } from '../dev/standIns/createFakeNotifier';
import { NOTIFIER_TIMEOUT_MS } from '../services/reminders/synchronizeReminders';
import { buildSession } from '../test/builders/records';
import { createReminderStore, listPendingIds } from '../test/createReminderStore';

const SCHEDULING_ERROR = new Error('Simulated scheduling failure');

/** Loads two reminders. The first is scheduled; `configureLaterCalls` mocks `schedule` after that. */
function createStoreWithSchedule(configureLaterCalls) {
  const notifier = createFakeNotifier();
  const { schedule } = notifier;
  configureLaterCalls(jest.spyOn(notifier, 'schedule').mockImplementationOnce(schedule), schedule);
  const sessions = ['2027-04-14', '2027-04-15'].map((date) => buildSession({ date }));
  return createReminderStore({ notifier, data: { sessions } });
}

it('retries a failed schedule call', async () => {
  const { notifier } = await createStoreWithSchedule((mock) =>
    mock.mockRejectedValueOnce(SCHEDULING_ERROR),
  );

  await jest.runAllTimersAsync();

  expect(listPendingIds(notifier)).toEqual(['day-2027-04-14', 'day-2027-04-15']);
});

it('switches reminders off when every retry fails', async () => {
  const { store } = await createStoreWithSchedule((mock) =>
    mock.mockRejectedValue(SCHEDULING_ERROR),
  );

  await jest.runAllTimersAsync();

  expect(store.getState()).toMatchObject({
    appSettings: { remindersOn: false },
    reminderFailure: 'schedulingFailed',
  });
});

it('cancels the scheduled reminders when every retry fails', async () => {
  const { notifier } = await createStoreWithSchedule((mock) =>
    mock.mockRejectedValue(SCHEDULING_ERROR),
  );

  await jest.runAllTimersAsync();

  expect(notifier.pendingReminders).toEqual([]);
});

it('cancels reminders that are switched off while a schedule call hangs', async () => {
  const { store, notifier } = await createStoreWithSchedule((mock) =>
    mock.mockReturnValue(new Promise(() => {})),
  );

  store.getState().updateAppSettings({ remindersOn: false });
  await jest.advanceTimersByTimeAsync(NOTIFIER_TIMEOUT_MS);

  expect(notifier.pendingReminders).toEqual([]);
});

it('cancels a reminder that is scheduled late, after reminders were switched off', async () => {
  const { store, notifier } = await createStoreWithSchedule((mock, schedule) =>
    mock.mockImplementation(async (notification) => {
      await new Promise((resolve) => setTimeout(resolve, 2 * NOTIFIER_TIMEOUT_MS));
      await schedule(notification);
    }),
  );

  store.getState().updateAppSettings({ remindersOn: false });
  await jest.runAllTimersAsync();

  expect(notifier.pendingReminders).toEqual([]);
});

it('keeps the plan when every retry fails', async () => {
  const { store } = await createStoreWithSchedule((mock) =>
    mock.mockRejectedValue(SCHEDULING_ERROR),
  );

  await jest.runAllTimersAsync();

  expect(store.getState().sessions).toMatchObject([
    { date: '2027-04-14', notificationId: null },
    { date: '2027-04-15', notificationId: null },
  ]);
});

import { createFakeNotifier } from '../dev/standIns/createFakeNotifier';
import { AMERICAN_LOCALE, createFakeSystem } from '../dev/standIns/createFakeSystem';
import { buildSession, buildSubject, buildTimer, buildTopic } from '../test/builders/records';
import { flushPromises } from '../test/createLoadedStore';
import { createReminderStore, listPendingIds } from '../test/createReminderStore';
import { readStoredCollection } from '../test/createTestServices';
import { listDates } from '../utils/dates';

function buildDailySessions(startDate, endDate) {
  return listDates(startDate, endDate).map((date) => buildSession({ date }));
}

function commitAndFlush(store, changes) {
  store.getState().commitChanges(changes);
  return flushPromises();
}

describe('scheduling', () => {
  it('fills the limit of the notifier at launch', async () => {
    const { notifier } = await createReminderStore({
      notifier: createFakeNotifier({ maxPendingCount: 50 }),
      data: { sessions: buildDailySessions('2027-04-14', '2027-07-14') },
    });

    expect(notifier.pendingReminders).toHaveLength(50);
  });

  it('refills the limit on return to the foreground', async () => {
    const { notifier, system } = await createReminderStore({
      notifier: createFakeNotifier({ maxPendingCount: 1 }),
      data: { sessions: buildDailySessions('2027-04-14', '2027-04-15') },
    });
    jest.setSystemTime(new Date(2027, 3, 14, 12, 0));

    system.emitForeground();
    await flushPromises();

    expect(listPendingIds(notifier)).toEqual(['day-2027-04-15']);
  });

  it('follows a change of plan', async () => {
    const { store, notifier } = await createReminderStore();

    await commitAndFlush(store, { sessions: [buildSession({ date: '2027-04-20' })] });

    expect(listPendingIds(notifier)).toEqual(['day-2027-04-20']);
  });

  it('follows a renamed subject', async () => {
    const { store, notifier } = await createReminderStore();

    await commitAndFlush(store, { subjects: [buildSubject({ id: 'maths', name: 'Algebra' })] });

    expect(notifier.pendingReminders[0].body).toBe('Today: Algebra 17:00');
  });

  it('follows an added topic', async () => {
    const { store, notifier } = await createReminderStore();

    await commitAndFlush(store, { topics: [buildTopic({ title: 'Vectors' })] });

    expect(notifier.pendingReminders[0].body).toBe('Today: Maths 17:00 (Vectors)');
  });

  it('uses the clock format of the phone', async () => {
    const system = createFakeSystem({ locale: AMERICAN_LOCALE });

    const { notifier } = await createReminderStore({ system });

    expect(notifier.pendingReminders[0].body).toBe('Today: Maths 5:00 pm');
  });

  it('cancels everything when reminders are switched off', async () => {
    const { store, notifier } = await createReminderStore();

    store.getState().updateAppSettings({ remindersOn: false });
    await flushPromises();

    expect(notifier.pendingReminders).toEqual([]);
  });
});

describe('ticking a session', () => {
  async function tickFirstSession() {
    const { store, notifier, storage } = await createReminderStore({
      data: { sessions: buildDailySessions('2027-04-14', '2027-07-14') },
    });
    jest.spyOn(notifier, 'schedule');
    jest.spyOn(notifier, 'cancel');
    jest.spyOn(storage, 'multiSet');
    const [firstSession, ...otherSessions] = store.getState().sessions;
    await commitAndFlush(store, {
      sessions: [{ ...firstSession, status: 'done' }, ...otherSessions],
    });
    return { notifier, storage };
  }

  it('changes only its reminder and the one that now fits the limit', async () => {
    const { notifier } = await tickFirstSession();

    expect(notifier.cancel.mock.calls).toEqual([['day-2027-04-14']]);
    expect(notifier.schedule.mock.calls).toMatchObject([[{ id: 'day-2027-06-13' }]]);
  });

  it('writes once', async () => {
    const { storage } = await tickFirstSession();

    expect(storage.multiSet).toHaveBeenCalledTimes(1);
  });
});

describe('a late alarm', () => {
  async function createStoreWithLateAlarm() {
    const reminderStore = await createReminderStore();
    jest.setSystemTime(new Date(2027, 3, 14, 8, 40));
    return reminderStore;
  }

  it('stays pending when the app opens', async () => {
    const { notifier, system } = await createStoreWithLateAlarm();

    system.emitForeground();
    await flushPromises();

    expect(listPendingIds(notifier)).toEqual(['day-2027-04-14']);
  });

  it('is not scheduled again after its delivery', async () => {
    const { notifier, system } = await createStoreWithLateAlarm();
    notifier.pendingReminders = [];

    system.emitForeground();
    await flushPromises();

    expect(notifier.pendingReminders).toEqual([]);
  });

  it('is cancelled with its session', async () => {
    const { store, notifier } = await createStoreWithLateAlarm();

    await commitAndFlush(store, { sessions: [] });

    expect(notifier.pendingReminders).toEqual([]);
  });
});

it('cancels a reminder whose time moves into the recent past', async () => {
  const session = buildSession({ startTime: '17:00' });
  const { store, notifier } = await createReminderStore({
    data: {
      sessions: [session],
      appSettings: { remindersOn: true, reminderMode: 'beforeSession' },
    },
  });

  await commitAndFlush(store, { sessions: [{ ...session, startTime: '12:00' }] });

  expect(notifier.pendingReminders).toEqual([]);
});

describe('the timer reminder', () => {
  const runningTimer = buildTimer({ sessionId: 'algebra' });
  const pausedTimer = { ...runningTimer, resumedAt: null };

  it.each([
    ['is scheduled on start', null, runningTimer, true],
    ['is cancelled on pause', runningTimer, pausedTimer, false],
    ['is scheduled on resume', pausedTimer, runningTimer, true],
    ['is cancelled on stop', runningTimer, null, false],
  ])('%s', async (_description, timer, nextTimer, isExpected) => {
    const { store, notifier } = await createReminderStore({ data: { timer } });

    await commitAndFlush(store, { timer: nextTimer });

    expect(listPendingIds(notifier).includes('timer')).toBe(isExpected);
  });

  it('is scheduled while reminders are off', async () => {
    const { notifier } = await createReminderStore({
      data: { timer: runningTimer, appSettings: { remindersOn: false } },
    });

    expect(listPendingIds(notifier)).toEqual(['timer']);
  });
});

describe('notificationId', () => {
  it('is saved with the session', async () => {
    const { storage } = await createReminderStore();

    expect(readStoredCollection(storage, 'sessions')[0].notificationId).toBe('day-2027-04-14');
  });

  it('is cleared when the session is done', async () => {
    const { store } = await createReminderStore();
    const [session] = store.getState().sessions;

    await commitAndFlush(store, { sessions: [{ ...session, status: 'done' }] });

    expect(store.getState().sessions[0].notificationId).toBeNull();
  });

  it('starts no further run', async () => {
    const notifier = createFakeNotifier({ listPending: jest.fn(async () => []) });

    await createReminderStore({ notifier });

    expect(notifier.listPending).toHaveBeenCalledTimes(1);
  });

  it('keeps the identity of a session whose id is unchanged', async () => {
    const { store } = await createReminderStore();
    const [session] = store.getState().sessions;

    await commitAndFlush(store, { sessions: [session, buildSession({ date: '2027-04-20' })] });

    expect(store.getState().sessions[0]).toBe(session);
  });

  it('causes no store update when no id changes', async () => {
    const { store, system } = await createReminderStore();
    const previousState = store.getState();

    system.emitForeground();
    await flushPromises();

    expect(store.getState()).toBe(previousState);
  });

  it('does not end an undo', async () => {
    const { store, notifier } = await createReminderStore();
    const sessions = [buildSession({ date: '2027-04-20' })];
    await commitAndFlush(store, { sessions });

    store.getState().undoLastChange();
    await flushPromises();

    expect(listPendingIds(notifier)).toEqual(['day-2027-04-14']);
  });
});

import { buildExam, buildSubject, buildTimer } from '../test/builders/records';
import { createLoadedStore, flushPromises } from '../test/createLoadedStore';
import { createReminderStore } from '../test/createReminderStore';
import { createStorageWith, readStoredCollection } from '../test/createTestServices';
import { WRITE_TIMEOUT_MS } from './storageSlice';

it('loads a committed change after a restart', async () => {
  const { store, services } = await createLoadedStore();
  store.getState().commitChanges({ subjects: [buildSubject()] });
  await flushPromises();

  const restarted = await createLoadedStore({ storage: services.storage });

  expect(restarted.store.getState().subjects).toEqual([buildSubject()]);
});

it('saves what failed together with the next change', async () => {
  const { store, services } = await createLoadedStore();
  services.storage.failAfterWrites(0);
  store.getState().commitChanges({ subjects: [buildSubject()] });
  await flushPromises();

  services.storage.allowWrites();
  store.getState().updateAppSettings({ theme: 'dark' });
  await flushPromises();

  expect(readStoredCollection(services.storage, 'subjects')).toEqual([buildSubject()]);
});

it('writes nothing while the subjects key is absent', async () => {
  const storage = createStorageWith({ subjects: [buildSubject()], exams: [buildExam()] });
  storage.values.delete('runup.subjects');
  const originalValues = new Map(storage.values);
  const { store } = await createLoadedStore({ storage });

  await store.getState().loadData();
  await store.getState().saveData();

  expect(storage.values).toEqual(originalValues);
});

it('follows the stored theme while the data is damaged', async () => {
  const { store } = await createLoadedStore({ data: { exams: 7, appSettings: { theme: 'dark' } } });

  expect(store.getState()).toMatchObject({ loadStatus: 'damaged', appSettings: { theme: 'dark' } });
});

describe('a write that hangs', () => {
  async function createStoreWithHangingWrite() {
    const { store, services } = await createLoadedStore();
    const { multiSet } = services.storage;
    let resumeWrite;
    const resumption = new Promise((resolve) => (resumeWrite = resolve));
    jest
      .spyOn(services.storage, 'multiSet')
      .mockImplementationOnce((entries) => resumption.then(() => multiSet(entries)));
    store.getState().updateAppSettings({ theme: 'dark' });
    await jest.advanceTimersByTimeAsync(WRITE_TIMEOUT_MS);
    return { store, storage: services.storage, resumeWrite };
  }

  it('is reported after the timeout', async () => {
    const { store } = await createStoreWithHangingWrite();

    expect(store.getState().hasSaveFailed).toBe(true);
  });

  it('stays ahead of a later write', async () => {
    const { store, storage, resumeWrite } = await createStoreWithHangingWrite();
    store.getState().updateAppSettings({ theme: 'light' });
    await flushPromises();

    resumeWrite();
    await flushPromises();

    expect(readStoredCollection(storage, 'appSettings').theme).toBe('light');
  });

  it('is no longer reported once it finishes', async () => {
    const { store, resumeWrite } = await createStoreWithHangingWrite();

    resumeWrite();
    await flushPromises();

    expect(store.getState().hasSaveFailed).toBe(false);
  });
});

describe('deleting all data', () => {
  let app;

  beforeEach(async () => {
    app = await createReminderStore({ data: { timer: buildTimer() } });
    await app.files.shareText({ fileName: 'Plan.ics', text: '' });
    await app.store.getState().deleteAllData();
    await flushPromises();
  });

  it('removes every key', () => {
    expect(app.storage.values.size).toBe(0);
  });

  it('discards the timer', () => {
    expect(app.store.getState().timer).toBeNull();
  });

  it('cancels the pending notifications', () => {
    expect(app.notifier.pendingReminders).toEqual([]);
  });

  it('removes the exported files', () => {
    expect(app.files.sharedFiles).toEqual([]);
  });
});

it('keeps saving after a failed deletion', async () => {
  const { store, services } = await createLoadedStore();
  services.storage.failAfterWrites(0);
  await expect(store.getState().deleteAllData()).rejects.toThrow();

  services.storage.allowWrites();
  store.getState().updateAppSettings({ theme: 'dark' });
  await flushPromises();

  expect(readStoredCollection(services.storage, 'appSettings').theme).toBe('dark');
});

it('keeps the pending notifications after a failed deletion', async () => {
  const { store, storage, notifier } = await createReminderStore();
  storage.failAfterWrites(0);

  await expect(store.getState().deleteAllData()).rejects.toThrow();
  await flushPromises();

  expect(notifier.pendingReminders).toHaveLength(1);
});

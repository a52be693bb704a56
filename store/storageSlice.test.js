import { buildExam, buildSubject } from '../test/builders/records';
import { createLoadedStore, flushPromises } from '../test/createLoadedStore';
import { createStorageWith, readStoredCollection } from '../test/createTestServices';

it('finds a change again after a restart', async () => {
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

it('writes nothing while a key is unreadable', async () => {
  const storage = createStorageWith({ subjects: 'corrupt', exams: [buildExam()] });
  const originalValues = new Map(storage.values);
  const { store } = await createLoadedStore({ storage });

  store.getState().updateAppSettings({ theme: 'dark' });
  await flushPromises();

  expect(storage.values).toEqual(originalValues);
});

it('leaves no key behind after deleting all data', async () => {
  const { store, services } = await createLoadedStore({ data: { subjects: [buildSubject()] } });

  await store.getState().deleteAllData();
  await flushPromises();

  expect(services.storage.values.size).toBe(0);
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

import { createLoadedStore, flushPromises } from '../test/createLoadedStore';
import { readStoredCollection } from '../test/createTestServices';

describe('setPlanView', () => {
  it('stores the view', async () => {
    const { store, services } = await createLoadedStore();

    store.getState().setPlanView('week');
    await flushPromises();

    expect(readStoredCollection(services.storage, 'appSettings').planView).toBe('week');
  });

  it('throws on an unknown view', async () => {
    const { store } = await createLoadedStore();

    expect(() => store.getState().setPlanView('year')).toThrow('appSettings.planView');
  });
});

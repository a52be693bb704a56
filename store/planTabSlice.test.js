import { buildSession, buildSubject } from '../test/builders/records';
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

  it('does not end a pending undo', async () => {
    const sessions = [buildSession()];
    const { store } = await createLoadedStore({ data: { subjects: [buildSubject()], sessions } });
    store.getState().deleteSession(sessions[0].id);
    store.getState().setPlanView('week');

    store.getState().undoLastChange();

    expect(store.getState()).toMatchObject({ sessions, appSettings: { planView: 'week' } });
  });
});

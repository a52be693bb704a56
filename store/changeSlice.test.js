import { buildSession, buildSubject } from '../test/builders/records';
import { createLoadedStore } from '../test/createLoadedStore';

const SESSIONS = [buildSession()];

async function createStoreWithUndoableDeletion() {
  const { store } = await createLoadedStore({
    data: { subjects: [buildSubject()], sessions: SESSIONS },
  });
  store.getState().commitWithUndo({ sessions: [] }, 'Session deleted');
  return store;
}

it('offers Undo in the toast of a change', async () => {
  const store = await createStoreWithUndoableDeletion();

  expect(store.getState().toast).toEqual({ message: 'Session deleted', hasUndo: true });
});

it('undoes a change', async () => {
  const store = await createStoreWithUndoableDeletion();

  store.getState().undoLastChange();

  expect(store.getState().sessions).toEqual(SESSIONS);
});

it('does not redo the change on a second undo', async () => {
  const store = await createStoreWithUndoableDeletion();

  store.getState().undoLastChange();
  store.getState().undoLastChange();

  expect(store.getState().sessions).toEqual(SESSIONS);
});

it('undoes only the latest change', async () => {
  const store = await createStoreWithUndoableDeletion();

  store.getState().updateAppSettings({ theme: 'dark' });
  store.getState().undoLastChange();

  expect(store.getState()).toMatchObject({ sessions: [], appSettings: { theme: 'system' } });
});

it('dismisses the undo toast at the next change of data', async () => {
  const store = await createStoreWithUndoableDeletion();

  store.getState().updateAppSettings({ theme: 'dark' });

  expect(store.getState().toast).toBeNull();
});

import { buildSession, buildSubject } from '../test/builders/records';
import { createLoadedStore } from '../test/createLoadedStore';

const SESSIONS = [buildSession()];

async function createStoreWithUndoableDeletion() {
  const { store } = await createLoadedStore({
    data: { subjects: [buildSubject()], sessions: SESSIONS },
  });
  store.getState().commitChanges({ sessions: [] }, { isUndoable: true });
  store.getState().showToast('Session deleted', { hasUndo: true });
  return store;
}

it('undoes an undoable change', async () => {
  const store = await createStoreWithUndoableDeletion();

  store.getState().undoLastChange();

  expect(store.getState().sessions).toEqual(SESSIONS);
});

it('cannot undo after the next change of data', async () => {
  const store = await createStoreWithUndoableDeletion();

  store.getState().updateAppSettings({ theme: 'dark' });
  store.getState().undoLastChange();

  expect(store.getState().sessions).toEqual([]);
});

it('dismisses the undo toast at the next change of data', async () => {
  const store = await createStoreWithUndoableDeletion();

  store.getState().updateAppSettings({ theme: 'dark' });

  expect(store.getState().toast).toBeNull();
});

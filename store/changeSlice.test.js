import { MAX_EXAM_COUNT, MAX_NOTE_LENGTH } from '../services/limits';
import { buildExam, buildSession, buildSubject } from '../test/builders/records';
import { createLoadedStore, flushPromises } from '../test/createLoadedStore';
import { selectVisibleToast } from './changeSlice';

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

  store.getState().commitChanges({ exams: [buildExam()] });
  store.getState().undoLastChange();

  expect(store.getState()).toMatchObject({ sessions: [], exams: [] });
});

it('dismisses the undo toast at the next change of data', async () => {
  const store = await createStoreWithUndoableDeletion();

  store.getState().commitChanges({ exams: [buildExam()] });

  expect(store.getState().toast).toBeNull();
});

describe('a change of app settings', () => {
  it('keeps the undo toast', async () => {
    const store = await createStoreWithUndoableDeletion();

    store.getState().updateAppSettings({ theme: 'dark' });

    expect(store.getState().toast.hasUndo).toBe(true);
  });

  it('remains when the change before it is undone', async () => {
    const store = await createStoreWithUndoableDeletion();
    store.getState().updateAppSettings({ theme: 'dark' });

    store.getState().undoLastChange();

    expect(store.getState()).toMatchObject({ sessions: SESSIONS, appSettings: { theme: 'dark' } });
  });
});

describe('validation', () => {
  const DATA = { subjects: [buildSubject()], exams: [], sessions: SESSIONS };

  it.each([
    ['an undefined field', { exams: [buildExam({ location: undefined })] }, 'exams.location'],
    ['a repeated id', { sessions: [...SESSIONS, ...SESSIONS] }, 'sessions repeats the id'],
    ['a record without its subject', { subjects: [] }, 'subjectId must name a subject'],
  ])('throws on %s and changes nothing', async (_description, changes, expectedMessage) => {
    const { store } = await createLoadedStore({ data: DATA });

    expect(() => store.getState().commitChanges(changes)).toThrow(expectedMessage);
    expect(store.getState()).toMatchObject(DATA);
  });

  it('refuses too many records', async () => {
    const { store } = await createLoadedStore({ data: DATA });

    store
      .getState()
      .commitChanges({ exams: Array.from({ length: MAX_EXAM_COUNT + 1 }, buildExam) });

    expect(store.getState()).toMatchObject({ ...DATA, oversizedCollectionName: 'exams' });
  });

  it('refuses a value of too many bytes', async () => {
    const { store } = await createLoadedStore({ data: DATA });
    const note = '📚'.repeat(MAX_NOTE_LENGTH);

    store
      .getState()
      .commitChanges({ sessions: Array.from({ length: 2100 }, () => buildSession({ note })) });

    expect(store.getState()).toMatchObject({ ...DATA, oversizedCollectionName: 'sessions' });
  });
});

describe('after a failed write', () => {
  async function createStoreWithFailedWrite() {
    const { store, services } = await createLoadedStore();
    services.storage.failAfterWrites(0);
    store.getState().commitChanges({ subjects: [buildSubject({ name: 'Art' })] });
    await flushPromises();
    return store;
  }

  it('hides a success message', async () => {
    const store = await createStoreWithFailedWrite();

    store.getState().showToast('Art saved');

    expect(selectVisibleToast(store.getState())).toBeNull();
  });

  it('shows an error message', async () => {
    const store = await createStoreWithFailedWrite();

    store.getState().showErrorToast('Couldn’t share');

    expect(selectVisibleToast(store.getState()).message).toBe('Couldn’t share');
  });
});

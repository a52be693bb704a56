import { createMemoryStorage } from '../dev/standIns/createMemoryStorage';
import { COLLECTION_NAMES } from '../services/storage/schemas';
import {
  buildAppData,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
  buildTimer,
  buildTopic,
} from '../test/builders/records';
import { createVersion1Storage } from '../test/builders/version1';
import { createLoadedStore, flushPromises } from '../test/createLoadedStore';
import { createStorageWith } from '../test/createTestServices';
import { loadStoredData } from '../test/loadStoredData';
import { pickKeys } from '../utils/collections';
import { MS_PER_MINUTE } from '../utils/times';

const DATA = {
  subjects: [buildSubject()],
  exams: [buildExam()],
  topics: [buildTopic()],
  sessions: [buildSession({ id: 'algebra' })],
  logs: [buildLog()],
  timer: buildTimer({ sessionId: 'algebra', accumulatedMs: 40 * MS_PER_MINUTE, resumedAt: null }),
};
const BACKUP_DATA = buildAppData({ subjects: [buildSubject({ name: 'Art' })] });

const createFilledStorage = () => createStorageWith(DATA);

function createDamagedStorage() {
  const storage = createFilledStorage();
  storage.values.set('runup.subjects', '[{"id":');
  return storage;
}

/** Runs `performAction` once for each of its writes, which fails together with all later ones. */
async function listInterruptedRuns(createStorage, performAction) {
  const runs = [];
  for (let writeCount = 0; ; writeCount += 1) {
    const storage = createStorage();
    storage.failAfterWrites(writeCount);
    const { store } = await createLoadedStore({ storage });
    const [{ status }] = await Promise.allSettled([performAction(store.getState())]);
    await flushPromises();
    if (status === 'fulfilled' && !store.getState().hasSaveFailed) return runs;
    runs.push({ storage, store });
  }
}

function getLoadResult(store) {
  return { status: 'ready', data: pickKeys(store.getState(), COLLECTION_NAMES) };
}

const OPERATIONS = [
  ['a migration', createVersion1Storage, () => {}],
  [
    'the first change',
    createMemoryStorage,
    (state) => state.commitChanges({ subjects: DATA.subjects }),
  ],
  ['Stop', createFilledStorage, (state) => state.stopTimer()],
  ['a subject deletion', createFilledStorage, (state) => state.deleteSubject('maths')],
  ['Delete all data', createFilledStorage, (state) => state.deleteAllData()],
  ['a restore', createFilledStorage, (state) => state.restoreData(BACKUP_DATA)],
];
const RECOVERY = [
  'a recovery',
  createDamagedStorage,
  ({ restoreData, recovery }) => restoreData(recovery.data, recovery.damage),
];

it.each([...OPERATIONS, RECOVERY])(
  'restarts in the state before or after %s, at whichever write it is killed',
  async (_description, createStorage, performAction) => {
    const runs = await listInterruptedRuns(createStorage, performAction);
    const resultBefore = await loadStoredData(createStorage());

    expect(runs.length).toBeGreaterThan(1);
    for (const { storage, store } of runs) {
      expect([resultBefore, getLoadResult(store)]).toContainEqual(await loadStoredData(storage));
    }
  },
);

it.each(OPERATIONS)(
  'stores what the app shows on Retry, whichever write of %s has failed',
  async (_description, createStorage, performAction) => {
    const runs = await listInterruptedRuns(createStorage, performAction);

    expect(runs.length).toBeGreaterThan(1);
    for (const { storage, store } of runs) {
      storage.allowWrites();
      await store.getState().saveData();
      expect(await loadStoredData(storage)).toEqual(getLoadResult(store));
    }
  },
);

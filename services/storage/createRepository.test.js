import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import {
  NOW,
  buildAppData,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
} from '../../test/builders/records';
import { createStorageWith } from '../../test/createTestServices';
import { LOAD_CONTEXT, loadStoredData } from '../../test/loadStoredData';
import { createRepository } from './createRepository';
import { createDefaultData } from './defaultData';
import { DATA_KEYS, getCollectionKey, getStagingKey } from './storageKeys';

const MATHS_DATA = buildAppData({
  subjects: [buildSubject()],
  exams: [buildExam()],
  sessions: [buildSession()],
  logs: [buildLog()],
});
const FRENCH_DATA = buildAppData({
  subjects: [buildSubject({ name: 'French' })],
  exams: [buildExam({ subjectId: 'french' })],
});

async function createLoadedRepository(storage) {
  const repository = createRepository(storage);
  const { data } = await repository.load(LOAD_CONTEXT);
  return { repository, data };
}

async function createStorageWithStagedRestore() {
  const storage = createStorageWith(MATHS_DATA);
  await createRepository(storage).restore(FRENCH_DATA);
  return storage;
}

describe('a fresh install', () => {
  it('loads the defaults', async () => {
    expect(await loadStoredData(createMemoryStorage())).toEqual({
      status: 'ready',
      data: createDefaultData(NOW),
    });
  });

  it('writes every key with its first change', async () => {
    const storage = createMemoryStorage();
    const { repository, data } = await createLoadedRepository(storage);

    await repository.save(() => ({ ...data, subjects: [buildSubject()] }));

    expect([...storage.values.keys()]).toEqual(DATA_KEYS);
  });
});

describe('save', () => {
  it('writes a change of one collection without a stage', async () => {
    const storage = createStorageWith(MATHS_DATA);
    const { repository, data } = await createLoadedRepository(storage);
    const multiSet = jest.spyOn(storage, 'multiSet');

    await repository.save(() => ({ ...data, logs: [] }));

    expect(multiSet.mock.calls).toEqual([[[[getCollectionKey('logs'), '[]']]]]);
  });

  it('starts a write only after the previous one has settled', async () => {
    const storage = createStorageWith(MATHS_DATA);
    const { repository, data } = await createLoadedRepository(storage);
    const multiSet = jest.spyOn(storage, 'multiSet').mockReturnValue(new Promise(() => {}));

    repository.save(() => ({ ...data, logs: [] }));
    repository.save(() => ({ ...data, exams: [] }));
    await new Promise(setImmediate);

    expect(multiSet).toHaveBeenCalledTimes(1);
  });

  it('reverts a committed change that failed to apply and was then undone', async () => {
    const storage = createStorageWith(MATHS_DATA);
    const { repository, data } = await createLoadedRepository(storage);
    storage.failAfterWrites(4);
    await expect(repository.save(() => ({ ...data, sessions: [], logs: [] }))).rejects.toThrow();

    storage.allowWrites();
    await repository.save(() => data);

    expect((await loadStoredData(storage)).data).toEqual(MATHS_DATA);
  });
});

describe('a committed stage', () => {
  it('loads while every write fails', async () => {
    const storage = await createStorageWithStagedRestore();
    storage.failAfterWrites(0);

    expect(await loadStoredData(storage)).toEqual({ status: 'ready', data: FRENCH_DATA });
  });

  it('is applied before a later write', async () => {
    const storage = await createStorageWithStagedRestore();
    const { repository, data } = await createLoadedRepository(storage);

    await repository.save(() => ({ ...data, exams: [] }));

    expect((await loadStoredData(storage)).data).toEqual({ ...FRENCH_DATA, exams: [] });
  });

  describe('that lacks a value', () => {
    async function loadIncompleteStage() {
      const storage = await createStorageWithStagedRestore();
      storage.values.delete(getStagingKey(getCollectionKey('logs')));
      return loadStoredData(storage);
    }

    it('is reported as damage', async () => {
      expect(await loadIncompleteStage()).toMatchObject({
        status: 'damaged',
        damage: { hasIncompleteStage: true },
      });
    });

    it('falls back to the live value', async () => {
      expect((await loadIncompleteStage()).data.logs).toEqual(MATHS_DATA.logs);
    });
  });
});

it('clears every key, the values of an uncommitted stage included', async () => {
  const storage = createStorageWith(MATHS_DATA);
  storage.values.set(getStagingKey(getCollectionKey('logs')), '[]');
  const { repository } = await createLoadedRepository(storage);

  const data = await repository.clear(NOW);
  // The next save applies the removal.
  await repository.save(() => data);

  expect(storage.values.size).toBe(0);
});

import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import {
  NOW,
  buildAppData,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
  buildTimer,
} from '../../test/builders/records';
import { createStorageWith } from '../../test/createTestServices';
import { createRepository } from './createRepository';
import { createDefaultData } from './defaultData';
import { FORMAT_VERSION_KEY, getCollectionKey } from './storageKeys';

const MATHS_DATA = buildAppData({
  subjects: [buildSubject()],
  exams: [buildExam()],
  sessions: [buildSession()],
  logs: [buildLog()],
  timer: buildTimer(),
});
const FRENCH_DATA = buildAppData({
  subjects: [buildSubject({ name: 'French' })],
  exams: [buildExam({ subjectId: 'french' })],
});

async function createLoadedRepository(storage) {
  const repository = createRepository(storage);
  const { data } = await repository.load(NOW);
  return { repository, data };
}

function loadAfterRestart(storage) {
  storage.allowWrites();
  return createRepository(storage).load(NOW);
}

function listWriteCounts(count) {
  return Array.from({ length: count }, (_, index) => index);
}

describe('load', () => {
  it('returns the defaults in a fresh install', async () => {
    const result = await createRepository(createMemoryStorage()).load(NOW);

    expect(result).toEqual({ status: 'ready', data: createDefaultData(NOW) });
  });

  it.each([
    ['truncated JSON', '[{"id":'],
    ['a value of the wrong type', '{}'],
    ['a date that does not exist', JSON.stringify([buildExam({ date: '2027-02-31' })])],
    ['a repeated id', JSON.stringify([buildExam({ id: 'a' }), buildExam({ id: 'a' })])],
  ])('reports %s as unreadable', async (_description, json) => {
    const storage = createMemoryStorage([[getCollectionKey('exams'), json]]);

    expect(await createRepository(storage).load(NOW)).toEqual({ status: 'unreadable' });
  });

  it('reports a rejected read as unreadable', async () => {
    const storage = createStorageWith(MATHS_DATA);
    storage.getItem = () => Promise.reject(new Error('Row too big to fit into CursorWindow'));

    expect(await createRepository(storage).load(NOW)).toEqual({ status: 'unreadable' });
  });

  it('reports a newer format version', async () => {
    const storage = createMemoryStorage([[FORMAT_VERSION_KEY, '2']]);

    expect(await createRepository(storage).load(NOW)).toEqual({ status: 'newerFormat' });
  });

  it('drops only the records whose subject is gone', async () => {
    const orphanedExam = buildExam({ subjectId: 'deleted' });
    const storage = createStorageWith({
      ...MATHS_DATA,
      exams: [...MATHS_DATA.exams, orphanedExam],
    });

    const { data } = await createLoadedRepository(storage);

    expect(data).toEqual(MATHS_DATA);
  });
});

describe('save', () => {
  it('writes only the collections that changed', async () => {
    const storage = createStorageWith(MATHS_DATA);
    const { repository, data } = await createLoadedRepository(storage);
    const multiSet = jest.spyOn(storage, 'multiSet');

    await repository.save(() => ({ ...data, logs: [] }));

    expect(multiSet.mock.calls).toEqual([
      [
        [
          [FORMAT_VERSION_KEY, '1'],
          [getCollectionKey('logs'), '[]'],
        ],
      ],
    ]);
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

  it('rewrites a partly failed write that was then undone', async () => {
    const storage = createStorageWith(MATHS_DATA);
    const { repository, data } = await createLoadedRepository(storage);
    storage.failAfterWrites(2);
    await expect(repository.save(() => ({ ...data, sessions: [], logs: [] }))).rejects.toThrow();

    storage.allowWrites();
    await repository.save(() => data);

    expect((await loadAfterRestart(storage)).data).toEqual(MATHS_DATA);
  });

  it.each(listWriteCounts(8))(
    'keeps all or none of a subject whose deletion stops after %i writes',
    async (writeCount) => {
      const storage = createStorageWith(MATHS_DATA);
      const { repository } = await createLoadedRepository(storage);
      storage.failAfterWrites(writeCount);

      await expect(repository.save(buildAppData)).rejects.toThrow();

      expect([MATHS_DATA, buildAppData()]).toContainEqual((await loadAfterRestart(storage)).data);
    },
  );
});

describe('restore', () => {
  it('is finished by the next launch', async () => {
    const storage = createStorageWith(MATHS_DATA);

    await createRepository(storage).restore(FRENCH_DATA);

    expect((await loadAfterRestart(storage)).data).toEqual(FRENCH_DATA);
  });

  it('does not overwrite an edit made after it', async () => {
    const storage = createStorageWith(MATHS_DATA);
    const repository = createRepository(storage);

    await repository.restore(FRENCH_DATA);
    await repository.save(() => ({ ...FRENCH_DATA, exams: [] }));

    expect((await loadAfterRestart(storage)).data).toEqual({ ...FRENCH_DATA, exams: [] });
  });

  it.each(listWriteCounts(44))(
    'leaves the old or the new data whole when it stops after %i writes',
    async (writeCount) => {
      const storage = createStorageWith(MATHS_DATA);
      const repository = createRepository(storage);
      storage.failAfterWrites(writeCount);

      const restoring = repository.restore(FRENCH_DATA).then((data) => repository.save(() => data));

      await expect(restoring).rejects.toThrow();
      expect([MATHS_DATA, FRENCH_DATA]).toContainEqual((await loadAfterRestart(storage)).data);
    },
  );
});

describe('clear', () => {
  it('removes every key, a staged restore included', async () => {
    const storage = createStorageWith(MATHS_DATA);
    const repository = createRepository(storage);
    await repository.restore(FRENCH_DATA);

    await repository.clear(NOW);

    expect(storage.values.size).toBe(0);
  });
});

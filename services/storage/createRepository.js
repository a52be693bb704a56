import { pickKeys } from '../../utils/collections';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { createDefaultData } from './defaultData';
import { dropOrphanedRecords } from './dropOrphanedRecords';
import { readCollections, readFormatVersion } from './readStoredData';
import { COLLECTION_NAMES, FORMAT_VERSION } from './schemas';
import { applyStagedRestore, discardStagedRestore, stageRestore } from './stagedRestore';
import {
  COLLECTION_KEYS,
  FORMAT_VERSION_ENTRY,
  FORMAT_VERSION_KEY,
  getCollectionKey,
  toStorageEntries,
} from './storageKeys';

/**
 * Loads and saves the collections in `storage`, one operation at a time.
 *
 * A multi-key write is not atomic on iOS, so `subjects` is always written or removed first, in a
 * call of its own. An interruption then leaves at worst records whose subject is gone.
 */
export function createRepository(storage) {
  const enqueue = createTaskQueue();
  // What storage holds, by collection. `save` compares by identity with it.
  let storedData = null;
  let hasStagedRestore = false;

  async function load(now) {
    try {
      await applyStagedRestore(storage);
      if ((await readFormatVersion(storage)) > FORMAT_VERSION) return { status: 'newerFormat' };
      storedData = await readCollections(storage, now);
      return { status: 'ready', data: { ...storedData, ...dropOrphanedRecords(storedData) } };
    } catch {
      return { status: 'unreadable' };
    }
  }

  async function finishRestore() {
    if (!hasStagedRestore) return;
    await applyStagedRestore(storage);
    hasStagedRestore = false;
  }

  async function writeChangedCollections(data, collectionNames) {
    const changedNames = collectionNames.filter((name) => data[name] !== storedData[name]);
    if (changedNames.length === 0) return;

    // A rejected write may have changed some keys, so their stored values count as unknown.
    for (const name of changedNames) delete storedData[name];
    const changes = pickKeys(data, changedNames);
    await storage.multiSet([FORMAT_VERSION_ENTRY, ...toStorageEntries(changes)]);
    Object.assign(storedData, changes);
  }

  async function save(data) {
    await finishRestore();
    await writeChangedCollections(data, ['subjects']);
    await writeChangedCollections(data, COLLECTION_NAMES);
  }

  async function restore(data) {
    await finishRestore();
    await stageRestore(storage, data);
    hasStagedRestore = true;
    storedData = { ...data };
    return data;
  }

  async function clear(now) {
    await discardStagedRestore(storage);
    // If a removal rejects, the next save rewrites every collection.
    storedData = {};
    await storage.multiRemove([getCollectionKey('subjects')]);
    await storage.multiRemove([...COLLECTION_KEYS, FORMAT_VERSION_KEY]);
    storedData = createDefaultData(now);
    return { ...storedData };
  }

  return {
    /** Resolves to `{ status: 'ready', data }` or `{ status: 'unreadable' | 'newerFormat' }`. */
    load: (now) => enqueue(() => load(now)),
    /** Writes what differs from storage. `getData` runs at write time, so quick edits coalesce. */
    save: (getData) => enqueue(() => save(getData())),
    /** Stages `data` durably and resolves to it. The next `save` or `load` applies it. */
    restore: (data) => enqueue(() => restore(data)),
    /** Removes every key and resolves to the default data. */
    clear: (now) => enqueue(() => clear(now)),
  };
}

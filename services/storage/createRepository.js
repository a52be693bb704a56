import { pickKeys } from '../../utils/collections';
import { createTaskQueue } from '../../utils/createTaskQueue';
import { createRawReader } from './createRawReader';
import { createDefaultData } from './defaultData';
import { parseRawValues } from './parseRawValues';
import { COLLECTION_NAMES, FORMAT_VERSION } from './schemas';
import { toStorageEntries } from './serialization';
import { applyStage, commitStage } from './stagedWrite';
import { FORMAT_VERSION_ENTRY, LIVE_KEYS } from './storageKeys';

/** Loads and saves the collections in `storage`, one operation at a time, each all or nothing. */
export function createRepository(storage) {
  const enqueue = createTaskQueue();
  const readRawValues = createRawReader(storage);
  // The collections that need no write. `save` compares by identity with them.
  let savedData = {};
  let hasCurrentFormat = false;
  // The entries to apply before the next write, or null when storage holds no stage.
  let stagedEntries = null;

  async function load(context) {
    const { rawValues, stage } = await readRawValues();
    const hasIncompleteStage = stage !== null && !stage.isComplete;
    const { formatVersion, ...result } = parseRawValues(rawValues, {
      ...context,
      hasIncompleteStage,
    });

    stagedEntries = stage?.entries ?? null;
    hasCurrentFormat = formatVersion === FORMAT_VERSION;
    // Migrated data is written by the first save; a fresh install's only after a change.
    savedData = hasCurrentFormat || formatVersion === null ? { ...result.data } : {};
    return result;
  }

  async function finishStage() {
    if (stagedEntries === null) return;
    await applyStage(storage, stagedEntries);
    stagedEntries = null;
  }

  async function stageEntries(entries) {
    await finishStage();
    // A rejected commit may still have been written. Applying no entries discards it.
    stagedEntries = [];
    await commitStage(storage, entries);
    stagedEntries = entries;
  }

  async function stageAllCollections(data, extraEntries = []) {
    const collections = pickKeys(data, COLLECTION_NAMES);
    await stageEntries([FORMAT_VERSION_ENTRY, ...toStorageEntries(collections), ...extraEntries]);
    savedData = collections;
    hasCurrentFormat = true;
    return data;
  }

  async function writeChanges(changes) {
    // After a rejected write, the stored values are unknown.
    for (const name of Object.keys(changes)) delete savedData[name];
    const entries = toStorageEntries(changes);
    // The write of one key is atomic.
    if (entries.length === 1) await storage.multiSet(entries);
    else await stageEntries(entries);
    Object.assign(savedData, changes);
  }

  async function save(getData) {
    await finishStage();
    const data = getData();
    const changedNames = COLLECTION_NAMES.filter((name) => data[name] !== savedData[name]);
    if (changedNames.length === 0) return;

    if (hasCurrentFormat) await writeChanges(pickKeys(data, changedNames));
    else await stageAllCollections(data);
    await finishStage();
  }

  async function clear(now) {
    await stageEntries(LIVE_KEYS.map((key) => [key, null]));
    savedData = createDefaultData(now);
    hasCurrentFormat = false;
    return { ...savedData };
  }

  return {
    /** Resolves to the `{ status, data, damage }` of `parseRawValues`. It writes nothing. */
    load: (context) => enqueue(() => load(context)),
    /** Resolves to the `rawValues` of `createRawReader`. */
    readRawValues: () => enqueue(async () => (await readRawValues()).rawValues),
    /** Writes what differs from storage. `getData` runs at write time, so quick edits coalesce. */
    save: (getData) => enqueue(() => save(getData)),
    /** Commits `data` and `extraEntries` to a stage, which the next `save` applies. */
    restore: (data, extraEntries) => enqueue(() => stageAllCollections(data, extraEntries)),
    /** Commits the removal of every key to a stage, and resolves to the default data. */
    clear: (now) => enqueue(() => clear(now)),
  };
}

import { COLLECTION_NAMES } from './schemas';
import {
  FORMAT_VERSION_ENTRY,
  STAGING_COMMIT_KEY,
  STAGING_KEYS,
  getCollectionKey,
  getStagingKey,
  toStorageEntries,
} from './storageKeys';

/** Removes the staged restore, commit key first so that a partial removal is never applied. */
export async function discardStagedRestore(storage) {
  await storage.multiRemove([STAGING_COMMIT_KEY]);
  await storage.multiRemove(STAGING_KEYS);
}

/** Writes all of `data` beside the live keys. On rejection the live keys are unchanged. */
export async function stageRestore(storage, data) {
  await discardStagedRestore(storage);
  try {
    await storage.multiSet(toStorageEntries(data, getStagingKey));
    await storage.multiSet([[STAGING_COMMIT_KEY, 'true']]);
  } catch (error) {
    await discardStagedRestore(storage);
    throw error;
  }
}

/** Copies a committed restore, if any, over the live keys. Safe to repeat after an interruption. */
export async function applyStagedRestore(storage) {
  if ((await storage.getItem(STAGING_COMMIT_KEY)) === null) return;

  const entries = await Promise.all(
    COLLECTION_NAMES.map(async (name) => [
      getCollectionKey(name),
      await storage.getItem(getStagingKey(name)),
    ]),
  );
  await storage.multiSet([FORMAT_VERSION_ENTRY, ...entries]);
  await discardStagedRestore(storage);
}

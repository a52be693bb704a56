// `multiSet` is not atomic on iOS, so a change of several keys is first written beside the live
// keys, then committed by one write, then applied. An entry is `[key, text]`; null text removes.
import * as v from 'valibot';

import { parseJson } from '../../utils/parseJson';
import { VERSION_1_COLLECTION_NAMES } from './migrateData';
import {
  FORMAT_VERSION_KEY,
  LIVE_KEYS,
  STAGING_COMMIT_KEY,
  getCollectionKey,
  getStagingKey,
} from './storageKeys';

// Format version 1 staged all its collections, without a key list or a version.
const VERSION_1_COMMIT_TEXT = 'true';

const commitSchema = v.object({
  writtenKeys: v.array(v.string()),
  removedKeys: v.array(v.string()),
});

function splitEntries(entries) {
  return {
    writtenEntries: entries.filter(([, text]) => text !== null),
    removedKeys: entries.filter(([, text]) => text === null).map(([key]) => key),
  };
}

async function writeEntries(storage, entries) {
  const { writtenEntries, removedKeys } = splitEntries(entries);
  // AsyncStorage throws on an empty array.
  if (writtenEntries.length > 0) await storage.multiSet(writtenEntries);
  if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
}

/** Makes `entries` durable without changing a live key. Storage must hold no committed stage. */
export async function commitStage(storage, entries) {
  await writeEntries(
    storage,
    entries.map(([key, text]) => [getStagingKey(key), text]),
  );

  const { writtenEntries, removedKeys } = splitEntries(entries);
  const commit = { writtenKeys: writtenEntries.map(([key]) => key), removedKeys };
  await storage.multiSet([[STAGING_COMMIT_KEY, JSON.stringify(commit)]]);
}

/** Writes `entries` to the live keys and removes the stage. Safe to repeat after a failure. */
export async function applyStage(storage, entries) {
  await writeEntries(storage, entries);
  // The commit key goes first, so that a partly removed stage is never read.
  await storage.multiRemove([STAGING_COMMIT_KEY]);
  await storage.multiRemove(LIVE_KEYS.map(getStagingKey));
}

async function readStagedEntries(readValue, writtenKeys, impliedEntries) {
  const entries = await Promise.all(
    writtenKeys.map(async (key) => [key, await readValue(getStagingKey(key))]),
  );
  const readableEntries = entries.filter(([, value]) => typeof value === 'string');
  return {
    entries: [...readableEntries, ...impliedEntries],
    isComplete: readableEntries.length === entries.length,
  };
}

/**
 * Resolves to the committed stage's `{ entries, isComplete }`, or to null when there is none.
 * `isComplete` is false when `entries` lacks a value that could not be read.
 */
export async function readStage(readValue) {
  const commitText = await readValue(STAGING_COMMIT_KEY);
  if (commitText === null) return null;
  if (commitText === VERSION_1_COMMIT_TEXT) {
    const keys = VERSION_1_COLLECTION_NAMES.map(getCollectionKey);
    return readStagedEntries(readValue, keys, [[FORMAT_VERSION_KEY, '1']]);
  }

  const commit = parseJson(commitText);
  if (!v.is(commitSchema, commit)) return { entries: [], isComplete: false };
  const removals = commit.removedKeys.map((key) => [key, null]);
  return readStagedEntries(readValue, commit.writtenKeys, removals);
}

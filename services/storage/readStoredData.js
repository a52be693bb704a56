import * as v from 'valibot';

import { createDefaultData } from './defaultData';
import { COLLECTION_NAMES, COLLECTION_SCHEMAS, FORMAT_VERSION } from './schemas';
import { COLLECTION_KEYS, FORMAT_VERSION_KEY, getCollectionKey } from './storageKeys';

const formatVersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

async function readValue(storage, key, schema, defaultValue) {
  const json = await storage.getItem(key);
  return json === null ? defaultValue : v.parse(schema, JSON.parse(json), { abortEarly: true });
}

/** Resolves to the stored format version, or the current one in a fresh install. */
export function readFormatVersion(storage) {
  return readValue(storage, FORMAT_VERSION_KEY, formatVersionSchema, FORMAT_VERSION);
}

/** Reads and validates every collection. An absent key takes its default; a bad key rejects. */
export async function readCollections(storage, now) {
  const defaultData = createDefaultData(now);
  const entries = await Promise.all(
    COLLECTION_NAMES.map(async (name) => [
      name,
      await readValue(storage, getCollectionKey(name), COLLECTION_SCHEMAS[name], defaultData[name]),
    ]),
  );
  return Object.fromEntries(entries);
}

/** Returns the unparsed text of every key. A key that cannot be read maps to `{ readError }`. */
export async function readRawValues(storage) {
  const entries = await Promise.all(
    [FORMAT_VERSION_KEY, ...COLLECTION_KEYS].map(async (key) => [
      key,
      await storage.getItem(key).catch((error) => ({ readError: error.message })),
    ]),
  );
  return Object.fromEntries(entries);
}

import { COLLECTION_NAMES, FORMAT_VERSION } from './schemas';

const KEY_PREFIX = 'runup.';

export function getCollectionKey(collectionName) {
  return `${KEY_PREFIX}${collectionName}`;
}

/** Returns the key that keeps the text of a damaged collection after a recovery. */
export function getDamagedValueKey(collectionName) {
  return `${KEY_PREFIX}damaged.${collectionName}`;
}

/** Returns the key that holds the next value of the live `key` during a staged write. */
export function getStagingKey(key) {
  return key.replace(KEY_PREFIX, `${KEY_PREFIX}staging.`);
}

export const FORMAT_VERSION_KEY = `${KEY_PREFIX}formatVersion`;
export const FORMAT_VERSION_ENTRY = [FORMAT_VERSION_KEY, String(FORMAT_VERSION)];

/** Present only while the staging keys hold one complete change. */
export const STAGING_COMMIT_KEY = `${KEY_PREFIX}staging.committed`;

/** The keys that are all present, or all absent in a fresh install. */
export const DATA_KEYS = [FORMAT_VERSION_KEY, ...COLLECTION_NAMES.map(getCollectionKey)];
export const LIVE_KEYS = [...DATA_KEYS, ...COLLECTION_NAMES.map(getDamagedValueKey)];

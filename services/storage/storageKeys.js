import { COLLECTION_NAMES, FORMAT_VERSION } from './schemas';

export function getCollectionKey(collectionName) {
  return `runup.${collectionName}`;
}

export function getStagingKey(collectionName) {
  return `runup.staging.${collectionName}`;
}

export const FORMAT_VERSION_KEY = 'runup.formatVersion';
export const FORMAT_VERSION_ENTRY = [FORMAT_VERSION_KEY, String(FORMAT_VERSION)];

/** Present only while every staging key holds a collection of one complete restore. */
export const STAGING_COMMIT_KEY = 'runup.staging.committed';

export const COLLECTION_KEYS = COLLECTION_NAMES.map(getCollectionKey);
export const STAGING_KEYS = COLLECTION_NAMES.map(getStagingKey);

/** Returns a `[key, json]` storage entry for each collection in `data`. */
export function toStorageEntries(data, getKey = getCollectionKey) {
  return Object.entries(data).map(([name, value]) => [getKey(name), JSON.stringify(value)]);
}

import { getCollectionKey } from './storageKeys';

// Collections are immutable, so the size check and the write share one serialization.
const jsonByCollection = new WeakMap();

export function serializeCollection(collection) {
  if (!Array.isArray(collection)) return JSON.stringify(collection);
  if (!jsonByCollection.has(collection)) {
    jsonByCollection.set(collection, JSON.stringify(collection));
  }
  return jsonByCollection.get(collection);
}

/** Returns a `[key, json]` storage entry for each collection in `data`. */
export function toStorageEntries(data) {
  return Object.entries(data).map(([name, collection]) => [
    getCollectionKey(name),
    serializeCollection(collection),
  ]);
}

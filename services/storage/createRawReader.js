import { readStage } from './stagedWrite';
import { LIVE_KEYS } from './storageKeys';

/**
 * Returns a function that resolves to `{ rawValues, stage }` and writes nothing. `rawValues` maps
 * each live key to its text, to null when it is absent, or to `{ readError }`. The values of a
 * committed `stage` replace the live ones.
 */
export function createRawReader(storage) {
  // After one failed read, iOS reports the key as absent until the app restarts.
  const failuresByKey = new Map();

  async function readValue(key) {
    try {
      const text = await storage.getItem(key);
      if (text !== null) failuresByKey.delete(key);
      return failuresByKey.get(key) ?? text;
    } catch (error) {
      failuresByKey.set(key, { readError: error.message });
      return failuresByKey.get(key);
    }
  }

  return async function readRawValues() {
    const [stage, liveEntries] = await Promise.all([
      readStage(readValue),
      Promise.all(LIVE_KEYS.map(async (key) => [key, await readValue(key)])),
    ]);
    return { rawValues: Object.fromEntries([...liveEntries, ...(stage?.entries ?? [])]), stage };
  };
}

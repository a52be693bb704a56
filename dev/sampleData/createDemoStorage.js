import { toStorageEntries } from '../../services/storage/serialization';
import { FORMAT_VERSION_ENTRY } from '../../services/storage/storageKeys';
import { toDateString } from '../../utils/dates';
import { createDemoData } from './createDemoData';

const SEEDED_DATE_KEY = 'demo.seededDate';

function toDemoKey(key) {
  return `demo.${key}`;
}

function toDemoEntries(entries) {
  return entries.map(([key, value]) => [toDemoKey(key), value]);
}

async function seedOncePerDay(storage, now) {
  const today = toDateString(now);
  if ((await storage.getItem(SEEDED_DATE_KEY)) === today) return;

  const entries = toDemoEntries([FORMAT_VERSION_ENTRY, ...toStorageEntries(createDemoData(now))]);
  await storage.multiSet([...entries, [SEEDED_DATE_KEY, today]]);
}

/** Keeps the demo under keys of its own in `storage`, so that it never touches other data. */
export function createDemoStorage(storage, now) {
  const seeding = seedOncePerDay(storage, now);

  return {
    getItem: (key) => seeding.then(() => storage.getItem(toDemoKey(key))),
    multiSet: (entries) => storage.multiSet(toDemoEntries(entries)),
    multiRemove: (keys) => storage.multiRemove(keys.map(toDemoKey)),
  };
}

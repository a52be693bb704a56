import { toStorageEntries } from '../../services/storage/serialization';
import { FORMAT_VERSION_ENTRY, getCollectionKey } from '../../services/storage/storageKeys';
import { NOW, buildAppData } from '../../test/builders/records';

/** Runs in the page before each load. It seeds once, so that a reload finds what the app saved. */
function seedLocalStorage(entries) {
  if (window !== window.top || sessionStorage.getItem('isSeeded')) return;
  sessionStorage.setItem('isSeeded', 'true');
  entries.forEach(([key, value]) => localStorage.setItem(key, value));
}

/** Returns the storage entries that hold `buildAppData(data)`. */
export function buildStorageEntries(data) {
  return [FORMAT_VERSION_ENTRY, ...toStorageEntries(buildAppData(data))];
}

/**
 * Opens the app at `path` with `data` in storage and the clock running on from `now`. Pass
 * `storageEntries: []` for a fresh install, and `now: null` for the real clock.
 */
export async function openApp(
  page,
  { path = '/', now = NOW, data, storageEntries = buildStorageEntries(data) } = {},
) {
  if (now) await page.clock.install({ time: now });
  await page.addInitScript(seedLocalStorage, storageEntries);
  await page.goto(path);
  await page.getByRole('heading').first().waitFor();
}

export async function readCollection(page, collectionName) {
  const json = await page.evaluate(
    (key) => localStorage.getItem(key),
    getCollectionKey(collectionName),
  );
  return JSON.parse(json);
}

import { createFakeFiles } from '../dev/standIns/createFakeFiles';
import { createFakeNotifier } from '../dev/standIns/createFakeNotifier';
import { createFakePrinter } from '../dev/standIns/createFakePrinter';
import { createFakeScreenReader } from '../dev/standIns/createFakeScreenReader';
import { createFakeSystem } from '../dev/standIns/createFakeSystem';
import { createMemoryStorage } from '../dev/standIns/createMemoryStorage';
import { toStorageEntries } from '../services/storage/serialization';
import { FORMAT_VERSION_ENTRY, getCollectionKey } from '../services/storage/storageKeys';
import { buildAppData } from './builders/records';

/** Returns a storage that holds `buildAppData(data)`. */
export function createStorageWith(data) {
  return createMemoryStorage([FORMAT_VERSION_ENTRY, ...toStorageEntries(buildAppData(data))]);
}

export function readStoredCollection(storage, collectionName) {
  return JSON.parse(storage.values.get(getCollectionKey(collectionName)));
}

/** Returns a stand-in for each service, with `data` in storage. `overrides` replace services. */
export function createTestServices({ data, ...overrides } = {}) {
  return {
    files: createFakeFiles(),
    notifier: createFakeNotifier(),
    printer: createFakePrinter(),
    screenReader: createFakeScreenReader(),
    storage: createStorageWith(data),
    system: createFakeSystem(),
    ...overrides,
  };
}

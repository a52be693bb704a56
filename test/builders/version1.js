import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import storedValues from '../fixtures/formatVersion1.json';
import { toStorageEntries } from '../../services/storage/serialization';
import { NOW } from './records';

const { formatVersion, ...collections } = Object.fromEntries(
  Object.entries(storedValues).map(([key, value]) => [key.replace('runup.', ''), value]),
);

/** What version 1.0 stores. Never edit its fixture: a change of format needs a migration. */
export const VERSION_1_DATA = collections;

export function createVersion1Storage(data = VERSION_1_DATA) {
  return createMemoryStorage(toStorageEntries({ formatVersion, ...data }));
}

export function buildVersion1BackupText(data = VERSION_1_DATA) {
  return JSON.stringify({ format: 'runup-backup', formatVersion, createdAt: NOW, data });
}

import { pickKeys } from '../../utils/collections';
import { toDateString } from '../../utils/dates';
import { COLLECTION_NAMES, FORMAT_VERSION } from '../storage/schemas';
import { BACKUP_FORMAT } from './backupFormat';

/** Returns the `{ fileName, text }` of a backup of every collection in `data`. */
export function createBackupFile(data, now) {
  const backup = {
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    createdAt: now.toISOString(),
    data: pickKeys(data, COLLECTION_NAMES),
  };
  return { fileName: `Runup backup ${toDateString(now)}.json`, text: JSON.stringify(backup) };
}

import { pickKeys } from '../../utils/collections';
import { toDateString } from '../../utils/dates';
import { COLLECTION_NAMES, FORMAT_VERSION } from '../storage/schemas';
import { toPausedTimer } from '../timer/timerRecord';
import { BACKUP_FORMAT } from './backupFormat';

/** Returns `data` with its timer paused at `instant`, so that it does not run on inside a file. */
export function pauseTimerAt(data, instant) {
  return { ...data, timer: data.timer && toPausedTimer(data.timer, instant) };
}

/** Returns the `{ fileName, text }` of a backup of every collection in `data`. */
export function createBackupFile(data, { now, t }) {
  const backup = {
    format: BACKUP_FORMAT,
    formatVersion: FORMAT_VERSION,
    createdAt: now.toISOString(),
    data: pauseTimerAt(pickKeys(data, COLLECTION_NAMES), now),
  };
  return {
    fileName: t('backup.fileName', { date: toDateString(now) }),
    text: JSON.stringify(backup),
  };
}

/** Returns the `{ fileName, text }` of a file that holds the unparsed value of each stored key. */
export function createRawDataFile(rawValues, { now, t }) {
  const text = JSON.stringify({ createdAt: now.toISOString(), ...rawValues }, null, 2);
  return { fileName: t('recovery.rawDataFileName'), text };
}

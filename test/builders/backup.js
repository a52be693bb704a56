import { createBackupFile } from '../../services/backup/createBackupFile';
import { t } from '../textContext';
import { NOW, buildAppData } from './records';

/** Returns the `{ fileName, text }` of a backup of `buildAppData(data)`. */
export function buildBackupFile(data, now = NOW) {
  return createBackupFile(buildAppData(data), { now, t });
}

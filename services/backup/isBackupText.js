import { FORMAT_VERSION_KEY } from '../storage/storageKeys';
import { BACKUP_FORMAT } from './backupFormat';

// Quotes inside a JSON string are escaped, so this cannot match within a title or a name.
const IDENTIFYING_FIELD_PATTERN = new RegExp(
  `"format"\\s*:\\s*"${BACKUP_FORMAT}"|"${FORMAT_VERSION_KEY}"\\s*:`,
);

/** Returns true when `text` declares itself a backup or a raw-data file, even an invalid one. */
export function isBackupText(text) {
  return text.trimStart().startsWith('{') && IDENTIFYING_FIELD_PATTERN.test(text);
}

import { BACKUP_FORMAT } from './backupFormat';

// Quotes inside a JSON string are escaped, so this cannot match within a title or a name.
const FORMAT_FIELD_PATTERN = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

/** Returns true when `text` declares itself a backup, even a truncated or otherwise invalid one. */
export function isBackupText(text) {
  return text.trimStart().startsWith('{') && FORMAT_FIELD_PATTERN.test(text);
}

/** The `format` field that identifies a backup file. */
export const BACKUP_FORMAT = 'runup-backup';

/** Well above the backup of the largest data that the limits allow. */
export const MAX_BACKUP_BYTES = 20 * 1024 * 1024;

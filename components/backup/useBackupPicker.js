import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { MAX_BACKUP_BYTES } from '../../services/backup/backupFormat';

/** `pickBackup` opens the file picker, then `restoreSheet`, which is a `RestoreSheet`'s sheet. */
export function useBackupPicker() {
  const { t } = useTranslation();
  const { files } = useServices();
  const reportError = useErrorReporter();
  const restoreSheet = useSheet();

  async function openPickedFile() {
    const file = await files.pickFile();
    if (!file) return;
    // A larger file cannot be a backup, so it is not read into memory.
    const text = file.size > MAX_BACKUP_BYTES ? '' : await file.readText();
    restoreSheet.open({ fileName: file.name, text });
  }

  async function pickBackup() {
    await openPickedFile().catch((error) => reportError(error, t('backup.readFailed')));
  }

  return { restoreSheet, pickBackup };
}

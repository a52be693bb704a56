import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { MAX_BACKUP_BYTES } from '../../services/backup/backupFormat';

/** `pickBackup` opens the file picker, then `restoreSheet`, which is a `RestoreSheet`'s sheet. */
export function useBackupPicker() {
  const { t } = useTranslation();
  const { files } = useServices();
  const showErrorToast = useAppStore((state) => state.showErrorToast);
  const restoreSheet = useSheet();
  const isPickingRef = useRef(false);

  async function pickBackup() {
    // The system picker rejects a second request while it is open.
    if (isPickingRef.current) return;
    isPickingRef.current = true;
    try {
      const file = await files.pickFile();
      if (!file) return;
      // A larger file cannot be a backup, so it is not read into memory.
      const text = file.size > MAX_BACKUP_BYTES ? '' : await file.readText();
      restoreSheet.open({ fileName: file.name, text });
    } catch {
      showErrorToast(t('backup.readFailed'));
    } finally {
      isPickingRef.current = false;
    }
  }

  return { restoreSheet, pickBackup };
}

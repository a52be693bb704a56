import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { readRawValues } from '../../services/storage/readStoredData';
import { RestoreSheet } from '../backup/RestoreSheet';
import { useBackupPicker } from '../backup/useBackupPicker';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';

const RAW_DATA_FILE_NAME = 'Runup raw data.json';

/** Shown instead of the app when `loadStatus` is 'unreadable' or 'newerFormat'. */
export function RecoveryScreen({ loadStatus }) {
  const { t } = useTranslation();
  const { storage, files } = useServices();
  const loadData = useAppStore((state) => state.loadData);
  const deleteAllData = useAppStore((state) => state.deleteAllData);
  const showToast = useAppStore((state) => state.showToast);
  const deleteSheet = useSheet();
  const { restoreSheet, pickBackup } = useBackupPicker();

  async function retryLoad() {
    if ((await loadData()) !== 'ready') showToast(t('recovery.retryFailed'));
  }

  async function shareRawData() {
    try {
      const text = JSON.stringify(await readRawValues(storage), null, 2);
      await files.shareText({ fileName: RAW_DATA_FILE_NAME, text });
    } catch {
      showToast(t('recovery.shareFailed'));
    }
  }

  return (
    <Screen footer={<Button label={t('common.tryAgain')} onPress={retryLoad} />}>
      <EmptyState
        icon={DatabaseZap}
        tone="danger"
        title={t(`recovery.${loadStatus}.title`)}
        message={t(`recovery.${loadStatus}.message`)}
      />
      <CardList>
        <ListRow
          title={t('recovery.shareRawData')}
          subtitle={t('recovery.shareRawDataHint')}
          leading={<IconTile icon={Share} />}
          onPress={shareRawData}
        />
        <ListRow
          title={t('backup.restore.action')}
          subtitle={t('backup.restore.hint')}
          leading={<IconTile icon={ArchiveRestore} />}
          onPress={pickBackup}
        />
        <ListRow
          title={t('recovery.startAfresh')}
          subtitle={t('recovery.startAfreshHint')}
          titleColor="danger"
          leading={<IconTile icon={Trash2} tone="danger" />}
          onPress={deleteSheet.open}
        />
      </CardList>
      {restoreSheet.isMounted && <RestoreSheet sheet={restoreSheet} />}
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('recovery.startAfreshTitle')}
        message={t('recovery.startAfreshMessage')}
        confirmLabel={t('recovery.startAfreshConfirm')}
        onConfirm={() => deleteAllData().catch(() => showToast(t('recovery.startAfreshFailed')))}
      />
    </Screen>
  );
}

import { useAppStore } from '../../hooks/useAppStore';
import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useServices } from '../../hooks/useServices';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { createRawDataFile } from '../../services/backup/createBackupFile';
import * as icons from '../../theme/icons';
import { RestoreSheet } from '../backup/RestoreSheet';
import { useBackupPicker } from '../backup/useBackupPicker';
import { Button } from '../ui/Button';
import { CardList } from '../ui/Card';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { EmptyState } from '../ui/EmptyState';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';
import { Screen } from '../ui/Screen';
import { OpenReadableSheet } from './OpenReadableSheet';

/** Shown instead of the app when `loadStatus` is 'damaged' or 'newerFormat'. */
export function RecoveryScreen({ loadStatus }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const loadData = useAppStore((state) => state.loadData);
  const readRawValues = useAppStore((state) => state.readRawValues);
  const recovery = useAppStore((state) => state.recovery);
  const deleteAllData = useAppStore((state) => state.deleteAllData);
  const showErrorToast = useAppStore((state) => state.showErrorToast);
  const reportError = useErrorReporter();
  const openReadableSheet = useSheet();
  const deleteSheet = useSheet();
  const { restoreSheet, pickBackup } = useBackupPicker();

  async function retryLoad() {
    if ((await loadData()) !== 'ready') showErrorToast(t('recovery.retryFailed'));
  }

  async function shareRawData() {
    const file = createRawDataFile(await readRawValues(), { now: new Date(), t });
    await files.shareText(file).catch((error) => reportError(error, t('recovery.shareFailed')));
  }

  const footer = (
    <>
      {recovery && (
        <Button
          label={t('recovery.openReadable')}
          onPress={() => openReadableSheet.open(recovery)}
        />
      )}
      <Button
        variant={recovery ? 'secondary' : 'primary'}
        label={t('common.tryAgain')}
        onPress={retryLoad}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      <EmptyState
        icon={icons.databaseZap}
        tone="danger"
        title={t(`recovery.${loadStatus}.title`)}
        message={t(`recovery.${loadStatus}.message`)}
      />
      <CardList>
        <ListRow
          title={t('recovery.shareRawData')}
          subtitle={t('recovery.shareRawDataHint')}
          leading={<IconTile icon={icons.share} />}
          onPress={shareRawData}
        />
        <ListRow
          title={t('backup.restore.action')}
          subtitle={t('backup.restore.hint')}
          leading={<IconTile icon={icons.archiveRestore} />}
          onPress={pickBackup}
        />
        <ListRow
          title={t('recovery.startAfresh')}
          subtitle={t('recovery.startAfreshHint')}
          titleColor="danger"
          leading={<IconTile icon={icons.trash2} tone="danger" />}
          onPress={deleteSheet.open}
        />
      </CardList>
      <OpenReadableSheet sheet={openReadableSheet} />
      <RestoreSheet sheet={restoreSheet} />
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('recovery.startAfreshTitle')}
        message={t('recovery.startAfreshMessage')}
        confirmLabel={t('recovery.startAfreshConfirm')}
        onConfirm={() =>
          deleteAllData().catch((error) => reportError(error, t('recovery.startAfreshFailed')))
        }
      />
    </Screen>
  );
}

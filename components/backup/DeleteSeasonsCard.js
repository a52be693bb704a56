import { router } from 'expo-router';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { Button } from '../ui/Button';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { Notice } from '../ui/Notice';
import { BackupCard } from './BackupCard';
import { RecordCounts } from './BackupContents';

/** Deletes the `counts` of records that precede `seasonStart`, once `hasBackup` is true. */
export function DeleteSeasonsCard({ seasonStart, counts, hasBackup }) {
  const { t } = useTranslation();
  const date = useFormatter().formatDateWithYear(seasonStart);
  const deleteEarlierSeasons = useAppStore((state) => state.deleteEarlierSeasons);
  const confirmSheet = useSheet();

  function confirmDeletion() {
    deleteEarlierSeasons(seasonStart);
    router.back();
  }

  return (
    <BackupCard
      icon={icons.trash2}
      title={t('seasons.deleteTitle')}
      message={t('seasons.deleteMessage', { date })}
    >
      <RecordCounts counts={counts} />
      {!hasBackup && <Notice tone="neutral" message={t('seasons.backupFirst')} />}
      <Button
        variant="danger"
        label={t('seasons.delete')}
        disabled={!hasBackup}
        onPress={confirmSheet.open}
      />
      <ConfirmSheet
        sheet={confirmSheet}
        title={t('seasons.confirmTitle', { date })}
        message={t('seasons.confirmMessage')}
        confirmLabel={t('seasons.confirm')}
        onConfirm={confirmDeletion}
      />
    </BackupCard>
  );
}

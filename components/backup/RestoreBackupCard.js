import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { Button } from '../ui/Button';
import { BackupCard } from './BackupCard';
import { RestoreSheet } from './RestoreSheet';
import { useBackupPicker } from './useBackupPicker';

export function RestoreBackupCard({ isPrimary }) {
  const { t } = useTranslation();
  const { restoreSheet, pickBackup } = useBackupPicker();

  return (
    <BackupCard
      icon={icons.archiveRestore}
      title={t('backup.restore.title')}
      message={t('backup.restore.message')}
    >
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t('backup.restore.action')}
        onPress={pickBackup}
      />
      <RestoreSheet sheet={restoreSheet} />
    </BackupCard>
  );
}

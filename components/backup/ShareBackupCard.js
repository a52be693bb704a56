import { useTransition } from 'react';

import { useErrorReporter } from '../../hooks/useErrorReporter';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { createBackupFile } from '../../services/backup/createBackupFile';
import * as icons from '../../theme/icons';
import { Button } from '../ui/Button';
import { BackupCard } from './BackupCard';
import { BackupContents } from './BackupContents';
import { useCollections } from './useCollections';

export function ShareBackupCard({ isPrimary = true, onShared }) {
  const { t } = useTranslation();
  const { files } = useServices();
  const data = useCollections();
  const reportError = useErrorReporter();
  const [isSharing, startSharing] = useTransition();

  async function shareBackup() {
    const file = createBackupFile(data, { now: new Date(), t });
    await files
      .shareText(file)
      .then(onShared, (error) => reportError(error, t('backup.create.failed')));
  }

  return (
    <BackupCard
      icon={icons.archive}
      title={t('backup.create.title')}
      message={t('backup.create.message')}
    >
      <BackupContents data={data} />
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        label={t('backup.create.action')}
        icon={icons.share}
        disabled={isSharing}
        onPress={() => startSharing(shareBackup)}
      />
    </BackupCard>
  );
}

import { RestoreBackupCard } from '../components/backup/RestoreBackupCard';
import { ShareBackupCard } from '../components/backup/ShareBackupCard';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeader';
import { useTranslation } from '../hooks/useTranslation';

export default function BackupScreen() {
  const { t } = useTranslation();

  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      <ShareBackupCard />
      <RestoreBackupCard />
    </Screen>
  );
}

import { RestoreBackupCard } from '../components/backup/RestoreBackupCard';
import { ShareBackupCard } from '../components/backup/ShareBackupCard';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeader';
import { useAppStore } from '../hooks/useAppStore';
import { useTranslation } from '../hooks/useTranslation';

export default function BackupScreen() {
  const { t } = useTranslation();
  // With no subjects, as on a new phone, the learner has come to restore.
  const hasSubjects = useAppStore((state) => state.subjects.length > 0);

  return (
    <Screen header={<StackHeader title={t('backup.title')} />}>
      {hasSubjects && <ShareBackupCard />}
      <RestoreBackupCard isPrimary={!hasSubjects} />
      {!hasSubjects && <ShareBackupCard isPrimary={false} />}
    </Screen>
  );
}

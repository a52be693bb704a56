import { useState } from 'react';

import { DeleteSeasonsCard } from '../components/backup/DeleteSeasonsCard';
import { ShareBackupCard } from '../components/backup/ShareBackupCard';
import { useCollections } from '../components/backup/useCollections';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeader';
import { useCurrentSeasonStart } from '../hooks/useEarlierSeasons';
import { useTranslation } from '../hooks/useTranslation';
import { countEarlierRecords } from '../services/seasons/earlierSeasons';
import * as icons from '../theme/icons';

export default function EarlierSeasonsScreen() {
  const { t } = useTranslation();
  const seasonStart = useCurrentSeasonStart();
  const counts = countEarlierRecords(useCollections(), seasonStart);
  const [hasBackup, setHasBackup] = useState(false);

  return (
    <Screen header={<StackHeader title={t('seasons.title')} />}>
      {Object.values(counts).some((count) => count > 0) ? (
        <>
          <ShareBackupCard onShared={() => setHasBackup(true)} />
          <DeleteSeasonsCard seasonStart={seasonStart} counts={counts} hasBackup={hasBackup} />
        </>
      ) : (
        <EmptyState
          icon={icons.archive}
          title={t('seasons.emptyTitle')}
          message={t('seasons.emptyMessage')}
        />
      )}
    </Screen>
  );
}

import { SeasonProgress } from '../components/progress/SeasonProgress';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { StackHeader } from '../components/ui/ScreenHeader';
import { useAppStore } from '../hooks/useAppStore';
import { useFormatter } from '../hooks/useFormatter';
import { useTranslation } from '../hooks/useTranslation';
import { listSeasonWeeks } from '../services/history/listSeasonWeeks';
import { selectSeasonRecords } from '../store/selectSeasonRecords';
import * as icons from '../theme/icons';

export default function ProgressScreen() {
  const { t } = useTranslation();
  const { locale } = useFormatter();
  const seasonRecords = useAppStore(selectSeasonRecords);
  const weeks = listSeasonWeeks(seasonRecords, locale.firstWeekday);
  const hasWeeks = weeks.length > 0;

  return (
    <Screen isScrollable={!hasWeeks} header={<StackHeader title={t('progress.season.title')} />}>
      {hasWeeks ? (
        <SeasonProgress weeks={weeks} />
      ) : (
        <EmptyState
          icon={icons.chartColumn}
          title={t('progress.season.empty.title')}
          message={t('progress.season.empty.message')}
        />
      )}
    </Screen>
  );
}

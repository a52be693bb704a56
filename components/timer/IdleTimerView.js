import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import { omitEarlierSubjects, sumProgressBySubject } from '../../services/progress/subjectProgress';
import { selectSeasonRecords } from '../../store/selectSeasonRecords';
import { ProgressHeader } from '../progress/ProgressHeader';
import { RecentStudyCard } from '../progress/RecentStudyCard';
import { SubjectProgressList } from '../progress/SubjectProgressList';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { HistoryFullNotice } from './history/HistoryFullNotice';
import { RhythmButton } from './RhythmButton';
import { StartCard } from './StartCard';
import { StopSummaryCard } from './StopSummaryCard';

/** The Timer tab with no timer: the latest `stopSummary` if any, Start, and the progress so far. */
export function IdleTimerView({ stopSummary, onDismissSummary }) {
  const { t } = useTranslation();
  const seasonRecords = useAppStore(selectSeasonRecords);
  const exams = useAppStore((state) => state.exams);
  const seasonStart = useAppStore((state) => state.planSettings.seasonStart);
  const rows = omitEarlierSubjects(sumProgressBySubject(seasonRecords), { exams, seasonStart });

  return (
    <Screen
      isTab
      isScrollable={false}
      header={
        <TabHeader title={t('tabs.timer')}>
          <RhythmButton />
        </TabHeader>
      }
    >
      <SubjectProgressList rows={rows}>
        {stopSummary && <StopSummaryCard summary={stopSummary} onDismiss={onDismissSummary} />}
        <HistoryFullNotice hasLink />
        <StartCard onStarted={onDismissSummary} />
        <RecentStudyCard />
        <ProgressHeader />
      </SubjectProgressList>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { listSubjectProgress } from '../../services/progress/listSubjectProgress';
import { SPACING } from '../../theme/tokens';
import { Screen } from '../ui/Screen';
import { TabHeader } from '../ui/ScreenHeader';
import { VirtualList } from '../ui/VirtualList';
import { HistoryFullNotice } from './history/HistoryFullNotice';
import { ProgressHeader } from './ProgressHeader';
import { RecentStudyCard } from './RecentStudyCard';
import { StartCard } from './StartCard';
import { StopSummaryCard } from './StopSummaryCard';
import { SubjectProgressRow } from './SubjectProgressRow';

/** The Timer tab with no timer: the latest `stopSummary` if any, Start, and the progress so far. */
export function IdleTimerView({ stopSummary, onDismissSummary }) {
  const { t } = useTranslation();
  const subjects = useAppStore((state) => state.subjects);
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const progressRows = listSubjectProgress({ subjects, sessions, logs });

  const listHeader = (
    <View style={styles.listHeader}>
      {stopSummary && <StopSummaryCard summary={stopSummary} onDismiss={onDismissSummary} />}
      <HistoryFullNotice hasLink />
      <StartCard onStarted={onDismissSummary} />
      <RecentStudyCard />
      <ProgressHeader />
    </View>
  );

  return (
    <Screen isTab isScrollable={false} header={<TabHeader title={t('tabs.timer')} />}>
      <VirtualList
        data={progressRows}
        keyExtractor={(progress) => progress.subject.id}
        renderItem={({ item, index }) => (
          <SubjectProgressRow
            progress={item}
            isFirst={index === 0}
            isLast={index === progressRows.length - 1}
          />
        )}
        ListHeaderComponent={listHeader}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.sm },
});

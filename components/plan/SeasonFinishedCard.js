import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { areExamsFinished } from '../../services/exams/examSchedule';
import { listStudyEntries } from '../../services/progress/studiedMinutes';
import { isInSeason } from '../../services/seasons/seasons';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { sumMinutes } from '../../utils/records';
import { toWallClock } from '../../utils/times';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/EmptyState';
import { StatRow } from '../ui/StatRow';

/** Looks back on the season once its last exam has ended; renders nothing before then. */
export function SeasonFinishedCard() {
  const { t } = useTranslation();
  const { formatRoundedDuration } = useFormatter();
  const wallClock = toWallClock(useNow());
  const exams = useAppStore((state) => state.exams);
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const seasonStart = useAppStore((state) => state.planSettings.seasonStart);
  if (!areExamsFinished(exams, wallClock)) return null;

  const countInSeason = (records) =>
    records.filter(({ date }) => isInSeason(date, seasonStart)).length;
  const examCount = countInSeason(exams);
  const doneCount = countInSeason(sessions.filter((session) => session.status === 'done'));
  const studiedMinutes = sumMinutes(listStudyEntries({ sessions, logs, seasonStart }));
  const stats = [
    { value: examCount, label: t('plan.finished.exams', { count: examCount }) },
    { value: doneCount, label: t('plan.finished.sessions', { count: doneCount }) },
    { value: formatRoundedDuration(studiedMinutes), label: t('plan.finished.studyTime') },
  ];

  return (
    <>
      <EmptyState
        icon={icons.partyPopper}
        tone="success"
        title={t('plan.finished.title')}
        message={t('plan.finished.message')}
      />
      <Card style={styles.card}>
        <StatRow stats={stats} />
        <Button label={t('plan.finished.action')} onPress={() => router.navigate('/subjects')} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
});

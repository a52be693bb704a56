import { StyleSheet } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { buildExamListItems } from '../../../services/exams/buildExamListItems';
import { getProgressByExamId } from '../../../services/progress/examProgress';
import { SPACING } from '../../../theme/tokens';
import { toWallClock } from '../../../utils/times';
import { Notice } from '../../ui/Notice';
import { SectionHeader } from '../../ui/SectionHeader';
import { VirtualList } from '../../ui/VirtualList';
import { ExamCard } from './ExamCard';

function ExamListHeading({ item }) {
  const { t } = useTranslation();

  return (
    <SectionHeader
      title={item.title}
      detail={t('common.examCount', { count: item.examCount })}
      style={styles.heading}
    />
  );
}

export function ExamList() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const exams = useAppStore((state) => state.exams);
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const planSettings = useAppStore((state) => state.planSettings);
  const progressByExamId = getProgressByExamId({ exams, sessions, logs, planSettings });
  const items = buildExamListItems(exams, { wallClock: toWallClock(now), t, formatter });
  const overlapCount = items.filter((item) => item.overlappingExams?.length > 0).length;

  function renderItem({ item }) {
    if (item.type === 'heading') return <ExamListHeading item={item} />;
    return <ExamCard item={item} progress={progressByExamId.get(item.exam.id)} />;
  }

  const overlapNotice = (
    <Notice
      tone="warning"
      title={t('exams.list.overlapTitle', { total: overlapCount })}
      message={t('exams.list.overlapMessage')}
      style={styles.notice}
    />
  );

  return (
    <VirtualList
      data={items}
      renderItem={renderItem}
      ListHeaderComponent={overlapCount > 0 ? overlapNotice : null}
    />
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: SPACING.sm },
  notice: { marginBottom: SPACING.md },
});

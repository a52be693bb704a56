import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useNow } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { getSubjectExams } from '../../../services/exams/examSchedule';
import { describeSubjectExams } from '../../../services/subjects/describeSubjectExams';
import { MIN_TOUCH_TARGET, SPACING } from '../../../theme/tokens';
import { toWallClock } from '../../../utils/times';
import { Badge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { AVATAR_SIZE, SubjectAvatar } from '../../ui/SubjectAvatar';
import { Touchable } from '../../ui/Touchable';
import { openSubjectPage } from '../subjectRoutes';

export function SubjectRowContent({ subject, onPriorityPress }) {
  const { id: subjectId, name, priority } = subject;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  const exams = useAppStore((state) => state.exams);
  const isCompactLayout = useIsCompactLayout();
  const examSummary = describeSubjectExams(getSubjectExams(exams, subjectId), {
    wallClock: toWallClock(now),
    t,
    formatter,
  });
  const priorityName = t(`subjects.priority.names.${priority}`);

  const priorityButton = (
    <Touchable
      label={t('subjects.priority.button', { name, priority: priorityName })}
      onPress={() => onPriorityPress(subjectId)}
      style={styles.priority}
    >
      <Badge label={priorityName} tone={priority === 'high' ? 'accent' : 'neutral'} />
    </Touchable>
  );

  return (
    <View style={styles.content}>
      <ListRow
        title={name}
        subtitle={examSummary}
        leading={<SubjectAvatar subject={subject} />}
        controls={!isCompactLayout && priorityButton}
        onPress={() => openSubjectPage(subjectId)}
      />
      {isCompactLayout && <View style={styles.stackedPriority}>{priorityButton}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  priority: {
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingLeft: SPACING.sm,
  },
  // Starts the badge beneath the text, and takes over the ListRow's bottom padding.
  stackedPriority: {
    alignSelf: 'flex-start',
    marginLeft: SPACING.card + AVATAR_SIZE + SPACING.xs,
    marginTop: -SPACING.gutter,
  },
});

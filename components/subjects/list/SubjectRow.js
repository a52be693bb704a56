import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { MIN_TOUCH_TARGET, SPACING } from '../../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { CardSegment } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';
import { AVATAR_SIZE, SubjectAvatar } from '../SubjectAvatar';
import { openSubjectEditor } from '../subjectRoutes';
import { DragHandle } from './DragHandle';

function PriorityButton({ subject, onPress }) {
  const { t } = useTranslation();
  const priority = t(`subjects.priority.names.${subject.priority}`);

  return (
    <Touchable
      label={t('subjects.priority.button', { name: subject.name, priority })}
      onPress={onPress}
      style={styles.priority}
    >
      <Badge label={priority} tone={subject.priority === 'high' ? 'accent' : 'neutral'} />
    </Touchable>
  );
}

/** `onHandlePress` and `onPriorityPress` receive the subject's id. */
export const SubjectRow = memo(function SubjectRow({
  subject,
  subjectCount,
  examSummary,
  listPanGesture,
  onMove,
  onHandlePress,
  onPriorityPress,
}) {
  const isCompactLayout = useIsCompactLayout();
  const canReorder = subjectCount > 1;
  const priorityButton = (
    <PriorityButton subject={subject} onPress={() => onPriorityPress(subject.id)} />
  );

  return (
    <CardSegment
      isFirst={subject.sortIndex === 0}
      isLast={subject.sortIndex === subjectCount - 1}
      style={[styles.row, !canReorder && styles.rowWithoutHandle]}
    >
      <View style={styles.content}>
        <ListRow
          title={subject.name}
          subtitle={examSummary}
          leading={<SubjectAvatar subject={subject} />}
          controls={!isCompactLayout && priorityButton}
          onPress={() => openSubjectEditor(subject.id)}
        />
        {isCompactLayout && <View style={styles.stackedPriority}>{priorityButton}</View>}
      </View>
      {canReorder && (
        <DragHandle
          subject={subject}
          subjectCount={subjectCount}
          listPanGesture={listPanGesture}
          onMove={onMove}
          onPress={() => onHandlePress(subject.id)}
        />
      )}
    </CardSegment>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  rowWithoutHandle: { paddingRight: SPACING.card },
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

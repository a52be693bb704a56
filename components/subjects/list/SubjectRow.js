import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { MIN_TOUCH_TARGET, RADIUS, SPACING } from '../../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { CardSegment } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Touchable } from '../../ui/Touchable';
import { AVATAR_SIZE, SubjectAvatar } from '../SubjectAvatar';
import { openSubjectEditor } from '../subjectRoutes';
import { DragHandle } from './DragHandle';
import { useRowDrag } from './useRowDrag';

function PriorityButton({ subject, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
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
  const styles = useStyles();
  const drag = useRowDrag(listPanGesture);
  const isCompactLayout = useIsCompactLayout();
  const canReorder = subjectCount > 1;
  const priorityButton = (
    <PriorityButton subject={subject} onPress={() => onPriorityPress(subject.id)} />
  );

  return (
    <CardSegment
      isFirst={subject.sortIndex === 0}
      isLast={subject.sortIndex === subjectCount - 1}
      style={[
        styles.row,
        !canReorder && styles.rowWithoutHandle,
        drag.isActive && styles.draggedRow,
      ]}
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
          drag={drag}
          onMove={onMove}
          onPress={() => onHandlePress(subject.id)}
        />
      )}
    </CardSegment>
  );
});

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row' },
  rowWithoutHandle: { paddingRight: SPACING.card },
  draggedRow: {
    borderRadius: RADIUS.card,
    outlineStyle: 'solid',
    outlineWidth: 2,
    outlineOffset: -2,
    outlineColor: colors.accent,
  },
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
}));

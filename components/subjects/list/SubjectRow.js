import { createStylesHook } from '../../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../../theme/tokens';
import { CardSegment } from '../../ui/Card';
import { DragHandle } from './DragHandle';
import { SubjectRowContent } from './SubjectRowContent';
import { useRowDrag } from './useRowDrag';

/** `onHandlePress` and `onPriorityPress` receive the subject's id. */
export function SubjectRow({
  subject,
  index,
  subjectCount,
  listPanGesture,
  onMove,
  onHandlePress,
  onPriorityPress,
}) {
  const styles = useStyles();
  const drag = useRowDrag(listPanGesture);
  const canReorder = subjectCount > 1;

  return (
    <CardSegment
      isFirst={index === 0}
      isLast={index === subjectCount - 1}
      style={[
        styles.row,
        !canReorder && styles.rowWithoutHandle,
        drag.isActive && styles.draggedRow,
      ]}
    >
      <SubjectRowContent subject={subject} onPriorityPress={onPriorityPress} />
      {canReorder && (
        <DragHandle
          subject={subject}
          index={index}
          subjectCount={subjectCount}
          drag={drag}
          onMove={onMove}
          onPress={() => onHandlePress(subject.id)}
        />
      )}
    </CardSegment>
  );
}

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
}));

import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { MIN_TOUCH_TARGET, MOTION_DURATION_MS } from '../../../theme/tokens';
import { playSelectionHaptic } from '../../ui/haptics';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

// Less than the distance at which either platform starts to scroll.
const DRAG_START_DISTANCE = 6;

const INDEX_OFFSET_BY_ACTION = { moveUp: -1, moveDown: 1 };

/**
 * Starts a drag when it is moved, and calls `onPress` when it is tapped. `listPanGesture` is the
 * list's own gesture, which then moves the row. `onMove` serves the accessibility actions.
 */
export function DragHandle({ subject, subjectCount, listPanGesture, onMove, onPress }) {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const [isDragging, setIsDragging] = useState(false);
  const { name, sortIndex } = subject;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .simultaneousWithExternalGesture(listPanGesture)
    .onStart(() => {
      playSelectionHaptic();
      setIsDragging(true);
      startDrag();
    })
    // The handle stays disabled until the row has settled, so the release is not taken for a tap.
    .onEnd(() => setTimeout(() => setIsDragging(false), MOTION_DURATION_MS));

  const moveActions = [
    sortIndex > 0 && { name: 'moveUp', label: t('subjects.order.moveUp') },
    sortIndex < subjectCount - 1 && { name: 'moveDown', label: t('subjects.order.moveDown') },
  ].filter(Boolean);

  function handleAccessibilityAction({ nativeEvent }) {
    const indexOffset = INDEX_OFFSET_BY_ACTION[nativeEvent.actionName];
    if (indexOffset) onMove(subject, sortIndex + indexOffset);
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View collapsable={false}>
        <Touchable
          label={t('subjects.order.handle', { name })}
          accessibilityValue={{
            text: t('subjects.order.position', { position: sortIndex + 1, total: subjectCount }),
          }}
          accessibilityHint={t('subjects.order.handleHint')}
          accessibilityActions={moveActions}
          onAccessibilityAction={handleAccessibilityAction}
          disabled={isDragging}
          onPress={onPress}
          style={styles.handle}
        >
          <Icon icon={GripVertical} color={isDragging ? 'accent' : 'textSecondary'} />
        </Touchable>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: { flexGrow: 1, width: MIN_TOUCH_TARGET, alignItems: 'center', justifyContent: 'center' },
});

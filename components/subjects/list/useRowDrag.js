import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { MOTION_DURATION_MS } from '../../../theme/tokens';
import { playSelectionHaptic } from '../../ui/haptics';

// Less than the distance at which either platform starts to scroll.
const DRAG_START_DISTANCE = 6;

/**
 * Returns the `gesture` that starts dragging this row as soon as its handle moves, with no long
 * press. From then on `listPanGesture` moves the row. `isActive` is true until the row has settled.
 */
export function useRowDrag(listPanGesture) {
  const startDrag = useReorderableDrag();
  const [isActive, setIsActive] = useState(false);

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY([-DRAG_START_DISTANCE, DRAG_START_DISTANCE])
    .simultaneousWithExternalGesture(listPanGesture)
    .onStart(() => {
      playSelectionHaptic();
      setIsActive(true);
      startDrag();
    })
    .onEnd(() => setTimeout(() => setIsActive(false), MOTION_DURATION_MS));

  return { gesture, isActive };
}

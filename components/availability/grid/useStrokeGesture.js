import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { useTapGuard } from '../../../hooks/useTapGuard';
import { playSelectionHaptic } from '../../ui/haptics';

const LONG_PRESS_MS = 250;
// The distance at which a scroll view claims a vertical swipe.
const TOUCH_SLOP = 8;

function createDragGesture(startPoint, { onMove, onComplete, onCancel }) {
  return Gesture.Pan()
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      startPoint.set({ x, y });
    })
    .onStart(({ x, y }) => {
      scheduleOnRN(playSelectionHaptic);
      scheduleOnRN(onMove, startPoint.get(), { x, y });
    })
    .onUpdate(({ x, y }) => {
      scheduleOnRN(onMove, startPoint.get(), { x, y });
    })
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onComplete, startPoint.get(), { x, y });
      else scheduleOnRN(onCancel);
    });
}

function createTapGesture(onTap) {
  return Gesture.Tap()
    .maxDistance(TOUCH_SLOP)
    .onEnd(({ x, y, absoluteX, absoluteY }, isCompleted) => {
      if (isCompleted) scheduleOnRN(onTap, { x, y }, { x: absoluteX, y: absoluteY });
    });
}

/**
 * Recognises a tap, a horizontal drag and a drag after a long press. A plain vertical swipe is none
 * of these, so it scrolls.
 *
 * `handlers` is `{ onMove, onComplete, onCancel }`. The first two receive the start point and the
 * current point.
 */
export function useStrokeGesture(handlers) {
  const startPoint = useSharedValue(null);
  const acceptTap = useTapGuard();

  function handleTap(point, windowPoint) {
    if (acceptTap({ ...windowPoint, repeatKey: 'weekGrid' })) handlers.onComplete(point, point);
  }

  const horizontalDrag = createDragGesture(startPoint, handlers)
    .activeOffsetX([-TOUCH_SLOP, TOUCH_SLOP])
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP]);
  // No `minDistance` or `activeOffset`: with one, iOS keeps requiring 20 touches after the hold.
  const longPressDrag = createDragGesture(startPoint, handlers)
    .activateAfterLongPress(LONG_PRESS_MS)
    .failOffsetY([-TOUCH_SLOP, TOUCH_SLOP])
    .withTestId('grid-drag');
  const tap = createTapGesture(handleTap).withTestId('grid-tap');

  return Gesture.Race(horizontalDrag, longPressDrag, tap);
}

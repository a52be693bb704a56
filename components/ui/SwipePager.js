import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

const SWIPE_DISTANCE = 32;
const SCROLL_DISTANCE = 16;

/** Calls `onPage(1)` on a swipe to the left over `children`, and `onPage(-1)` on one to the right. */
export function SwipePager({ onPage, style, children }) {
  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd((event, isCompleted) => {
      if (isCompleted) onPage(event.translationX < 0 ? 1 : -1);
    });

  return (
    <GestureDetector gesture={swipeGesture}>
      <View testID="swipePager" collapsable={false} style={style}>
        {children}
      </View>
    </GestureDetector>
  );
}

import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useIsAfterFirstFrame } from '../../hooks/useIsAfterFirstFrame';
import { RADIUS, SPACING } from '../../theme/tokens';

/** The bar by which a sheet is dragged. Both callbacks receive the downward distance. */
export function SheetHandle({ onDrag, onRelease }) {
  const styles = useStyles();
  const handle = (
    <View collapsable={false} style={styles.area}>
      <View style={styles.bar} />
    </View>
  );
  // Attaching a gesture is slow, and no drag can start before the sheet is visible.
  if (!useIsAfterFirstFrame()) return handle;

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => onDrag(Math.max(0, event.translationY)))
    .onEnd((event) => onRelease(event.translationY));

  return <GestureDetector gesture={dragGesture}>{handle}</GestureDetector>;
}

const useStyles = createStylesHook((colors) => ({
  area: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.md },
  bar: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
}));

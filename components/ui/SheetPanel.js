import { useEffect } from 'react';
import { KeyboardAvoidingView, View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/createStylesHook';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';

const DISMISS_DRAG_DISTANCE = 80;

// `withTiming` jumps to its end value when the system's reduce-motion setting is on.
const ENTER_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.in(Easing.cubic) };

/** The part of a sheet that slides with `isOpen`, clears the keyboard and can be dragged down. */
export function SheetPanel({ isOpen, onRequestClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const offset = useSharedValue(windowHeight);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(isOpen ? withTiming(0, ENTER_TIMING) : withTiming(windowHeight, EXIT_TIMING));
  }, [isOpen, windowHeight, offset]);

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd((event) => {
      // `onRequestClose` may keep the sheet open, so the panel always starts back.
      offset.set(withTiming(0, EXIT_TIMING));
      if (event.translationY > DISMISS_DRAG_DISTANCE) onRequestClose();
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Animated.View
        onAccessibilityEscape={onRequestClose}
        style={[
          styles.panel,
          { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
          !isOpen && styles.inert,
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false} style={styles.handleArea}>
            <View style={styles.handle} />
          </View>
        </GestureDetector>
        {children}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  inert: { pointerEvents: 'none' },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: SPACING.md },
  handle: { width: 40, height: 4, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
}));

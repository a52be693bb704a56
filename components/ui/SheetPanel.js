import { useEffect } from 'react';
import { View, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { createStylesHook } from '../../hooks/createStylesHook';
import {
  CONTENT_COLUMN,
  MOTION_DURATION_MS,
  RADIUS,
  SHEET_EXIT_DURATION_MS,
  SPACING,
} from '../../theme/tokens';

const DRAG_START_DISTANCE = 8;
const DISMISS_DRAG_DISTANCE = 80;
// A release counts as if the drag had continued at its velocity for this long, so a flick closes.
const PROJECTION_SECONDS = 0.1;

// `withTiming` jumps to its end value when the system's reduce-motion setting is on.
const ENTER_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: SHEET_EXIT_DURATION_MS, easing: Easing.in(Easing.cubic) };

/** The part of a sheet that slides with `isOpen`, clears the keyboard and drags by its `header`. */
export function SheetPanel({ isOpen, header, isFullHeight, onRequestClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const paddingBottom = Math.max(insets.bottom, SPACING.lg);
  const offset = useSharedValue(windowHeight);
  const offsetStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  useEffect(() => {
    offset.set(isOpen ? withTiming(0, ENTER_TIMING) : withTiming(windowHeight, EXIT_TIMING));
  }, [isOpen, windowHeight, offset]);

  const dragGesture = Gesture.Pan()
    .activeOffsetY(DRAG_START_DISTANCE)
    .withTestId('sheet-drag')
    .onUpdate((event) => offset.set(Math.max(0, event.translationY)))
    .onEnd(({ translationY, velocityY }, isCompleted) => {
      // `onRequestClose` may keep the sheet open, so the panel always starts back.
      offset.set(withTiming(0, EXIT_TIMING));
      const projectedDistance = translationY + velocityY * PROJECTION_SECONDS;
      if (isCompleted && projectedDistance > DISMISS_DRAG_DISTANCE) scheduleOnRN(onRequestClose);
    });

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={SPACING.lg - paddingBottom}
      style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}
    >
      <Animated.View
        onAccessibilityEscape={onRequestClose}
        style={[
          styles.panel,
          { paddingBottom },
          isFullHeight && styles.fullHeight,
          !isOpen && styles.inert,
          offsetStyle,
        ]}
      >
        <GestureDetector gesture={dragGesture}>
          <View collapsable={false}>
            <View style={styles.handle} />
            {header}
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
    ...CONTENT_COLUMN,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  fullHeight: { flexGrow: 1 },
  inert: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: SPACING.md,
    width: 40,
    height: 4,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
}));

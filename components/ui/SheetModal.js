import { useEffect, useState } from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Platform,
  Pressable,
  StyleSheet,
  useWindowDimensions,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/createStylesHook';
import { MAX_CONTENT_WIDTH, MOTION_DURATION_MS, RADIUS, SPACING } from '../../theme/tokens';
import { SheetHandle } from './SheetHandle';

const DISMISS_DRAG_DISTANCE = 80;

// `withTiming` jumps to its end value when the system's reduce-motion setting is on.
const ENTER_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.out(Easing.cubic) };
const EXIT_TIMING = { duration: MOTION_DURATION_MS, easing: Easing.in(Easing.cubic) };

/** Slides the panel with `sheet.isOpen`, and reports to `sheet` once the modal is gone. */
function useSheetTransition({ isOpen, finishClosing }, hiddenOffset) {
  const offset = useSharedValue(hiddenOffset);
  const [isDismissing, setIsDismissing] = useState(false);

  useEffect(() => {
    offset.set(isOpen ? withTiming(0, ENTER_TIMING) : withTiming(hiddenOffset, EXIT_TIMING));
  }, [isOpen, hiddenOffset, offset]);

  useEffect(() => {
    if (isOpen) return undefined;
    // iOS dismisses a modal asynchronously and then calls `onDismiss`, which Android lacks.
    const hideModal = Platform.OS === 'ios' ? () => setIsDismissing(true) : finishClosing;
    const timeoutId = setTimeout(hideModal, MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, finishClosing]);

  return { offset, isModalVisible: isOpen || !isDismissing };
}

/** The modal, backdrop and sliding panel of a `BottomSheet`. */
export function SheetModal({ sheet, label, onShow, onRequestClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { offset, isModalVisible } = useSheetTransition(sheet, windowHeight);

  const backdropStyle = useAnimatedStyle(() => ({ opacity: 1 - offset.get() / windowHeight }));
  const panelStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));

  function handleRelease(distance) {
    // `onRequestClose` may keep the sheet open, so the panel always starts back.
    offset.set(withTiming(0, EXIT_TIMING));
    if (distance > DISMISS_DRAG_DISTANCE) onRequestClose();
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isModalVisible}
      onShow={onShow}
      onDismiss={sheet.isOpen ? undefined : sheet.finishClosing}
      onRequestClose={() => onRequestClose()}
    >
      {/* A modal is a separate native window, outside the app's gesture root. */}
      <GestureHandlerRootView style={styles.root}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.backdrop, backdropStyle]}
        >
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={() => onRequestClose()}
            style={styles.root}
          />
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + SPACING.xl }]}
        >
          <Animated.View
            onAccessibilityEscape={() => onRequestClose()}
            style={[
              styles.panel,
              { paddingBottom: Math.max(insets.bottom, SPACING.lg) },
              !sheet.isOpen && styles.inert,
              panelStyle,
            ]}
          >
            <SheetHandle onDrag={(distance) => offset.set(distance)} onRelease={handleRelease} />
            {children}
          </Animated.View>
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  root: { flex: 1 },
  inert: { pointerEvents: 'none' },
  backdrop: { backgroundColor: colors.scrim },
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
}));

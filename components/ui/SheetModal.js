import { useEffect, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useSheetStackEntry } from '../../hooks/useSheetStack';
import { useTapGuard } from '../../hooks/useTapGuard';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { SheetPanel } from './SheetPanel';

function Backdrop({ isOpen, onPress }) {
  const styles = useStyles();
  const acceptTap = useTapGuard();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withTiming(isOpen ? 1 : 0, { duration: MOTION_DURATION_MS }));
  }, [isOpen, opacity]);

  function handlePress({ nativeEvent }) {
    if (acceptTap({ x: nativeEvent.pageX, y: nativeEvent.pageY })) onPress();
  }

  return (
    <Animated.View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop, opacityStyle]}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={handlePress}
        style={styles.dismissArea}
      />
    </Animated.View>
  );
}

/** Keeps the modal visible for the exit animation, then reports to the sheet that it is gone. */
function useIsModalVisible({ isOpen, finishClosing }) {
  const [isDismissing, setIsDismissing] = useState(false);

  useEffect(() => {
    if (isOpen) return undefined;
    // iOS dismisses a modal asynchronously and then calls `onDismiss`, which Android lacks.
    const hideModal = Platform.OS === 'ios' ? () => setIsDismissing(true) : finishClosing;
    const timeoutId = setTimeout(hideModal, MOTION_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, finishClosing]);

  return isOpen || !isDismissing;
}

/** The modal, backdrop and panel of a `BottomSheet`. */
export function SheetModal({
  sheet,
  label,
  header,
  isFullHeight,
  onShow,
  onRequestClose,
  children,
}) {
  const isModalVisible = useIsModalVisible(sheet);
  // `onRequestClose` must not receive the event.
  const requestClose = () => onRequestClose();
  useSheetStackEntry(() => sheet.isOpen && requestClose());

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      visible={isModalVisible}
      onShow={onShow}
      onDismiss={sheet.isOpen ? undefined : sheet.finishClosing}
      onRequestClose={requestClose}
    >
      {/* A modal is a separate native window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Backdrop isOpen={sheet.isOpen} onPress={requestClose} />
        <SheetPanel
          isOpen={sheet.isOpen}
          header={header}
          isFullHeight={isFullHeight}
          onRequestClose={requestClose}
        >
          {children}
        </SheetPanel>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
}));

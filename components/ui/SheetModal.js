import { createContext, useEffect, useId, useState } from 'react';
import { Modal, Platform, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useSheetStack } from '../../hooks/useSheetStack';
import { useTapGuard } from '../../hooks/useTapGuard';
import { MOTION_DURATION_MS, SHEET_EXIT_DURATION_MS } from '../../theme/tokens';

/** Holds the `titleId` that names the enclosing modal, and whether it `isShown` yet. */
export const ModalContext = createContext(null);

function Backdrop({ isOpen, onPress }) {
  const styles = useStyles();
  const acceptTap = useTapGuard();
  const opacity = useSharedValue(0);
  const opacityStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const duration = isOpen ? MOTION_DURATION_MS : SHEET_EXIT_DURATION_MS;
    opacity.set(withTiming(isOpen ? 1 : 0, { duration }));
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
    const timeoutId = setTimeout(hideModal, SHEET_EXIT_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [isOpen, finishClosing]);

  return isOpen || !isDismissing;
}

/** The modal and backdrop behind the panel of a `BottomSheet`. */
export function SheetModal({ sheet, children }) {
  const isModalVisible = useIsModalVisible(sheet);
  const { closeTopSheet } = useSheetStack();
  const titleId = useId();
  const [isShown, setIsShown] = useState(false);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-labelledby={titleId}
      visible={isModalVisible}
      onShow={() => setIsShown(true)}
      onDismiss={sheet.isOpen ? undefined : sheet.finishClosing}
      onRequestClose={closeTopSheet}
    >
      {/* A modal is a separate native window, outside the app's gesture root. */}
      <GestureHandlerRootView>
        <Backdrop isOpen={sheet.isOpen} onPress={closeTopSheet} />
        <ModalContext value={{ titleId, isShown }}>{children}</ModalContext>
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  backdrop: { backgroundColor: colors.scrim },
  dismissArea: { flex: 1 },
}));

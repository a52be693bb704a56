import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { SaveFailureNotice } from './SaveFailureNotice';
import { Toast } from './Toast';

/** The padding of a screen's content, for a list that scrolls in place of the screen. */
export const SCREEN_CONTENT_PADDING = {
  paddingHorizontal: SPACING.gutter,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.lg,
};

// Keeps the focused field's border and error message in view.
const CARET_MARGIN = 56;

// Covered screens stay mounted; only the focused one shows the app-wide messages.
function FocusedContent({ children }) {
  return useIsFocused() ? children : null;
}

/**
 * The frame of every screen: safe areas, keyboard avoidance, the toast and the failed-save notice.
 * `header` and `footer` stay fixed while `children` scroll.
 *
 * - `isTab`: the tab bar already covers the bottom safe area.
 * - `isScrollable={false}`: `children` bring their own list.
 * - `hasFooterBar`: draws `footer` on a bordered bar, as editors do. Without it, and with large
 *   text, `footer` scrolls after `children`, which it would otherwise mostly cover.
 */
export function Screen({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  hasFooterBar = false,
  scrollViewProps,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  // The keyboard covers this inset, and the rest of the bottom bar stands on the keyboard.
  const bottomInset = isTab ? 0 : insets.bottom;
  const keyboardOffset = bottomBarHeight - bottomInset;
  const isFooterInline = useHasLargeText() && isScrollable && !hasFooterBar;

  return (
    <View style={styles.screen}>
      <View style={[styles.column, styles.fill, { paddingTop: Math.max(insets.top, SPACING.md) }]}>
        {header}
        <FocusedContent>
          <SaveFailureNotice />
        </FocusedContent>
        {isScrollable ? (
          <KeyboardAwareScrollView
            bottomOffset={keyboardOffset + CARET_MARGIN}
            extraKeyboardSpace={-bottomInset}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollViewProps}
          >
            {children}
            {isFooterInline && footer}
          </KeyboardAwareScrollView>
        ) : (
          <KeyboardAvoidingView
            behavior="padding"
            keyboardVerticalOffset={keyboardOffset}
            style={styles.fill}
          >
            {children}
          </KeyboardAvoidingView>
        )}
      </View>
      <KeyboardStickyView
        enabled={!isTab}
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setBottomBarHeight(nativeEvent.layout.height)}
        style={styles.bottomBar}
      >
        <View style={styles.column}>
          <FocusedContent>
            <Toast />
          </FocusedContent>
        </View>
        <View style={[hasFooterBar && styles.footerBar, { paddingBottom: bottomInset }]}>
          {footer && !isFooterInline && (
            <View style={[styles.column, styles.footer]}>{footer}</View>
          )}
        </View>
      </KeyboardStickyView>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.md, ...SCREEN_CONTENT_PADDING },
  bottomBar: { backgroundColor: colors.background },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
}));

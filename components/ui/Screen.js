import { useIsFocused } from 'expo-router';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/createStylesHook';
import { MAX_CONTENT_WIDTH, SPACING } from '../../theme/tokens';
import { SaveFailureNotice } from './SaveFailureNotice';
import { Toast } from './Toast';

/** The padding of a screen's content, for a list that scrolls in place of the screen. */
export const SCREEN_CONTENT_PADDING = {
  paddingHorizontal: SPACING.gutter,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.lg,
};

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
 * - `hasFooterBar`: draws `footer` on a bordered bar, as editors do.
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
  const bottomInset = isTab ? 0 : insets.bottom;

  return (
    // Edge-to-edge Android does not resize for the keyboard either. The keyboard covers the inset.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={styles.screen}
    >
      <View style={[styles.column, styles.fill, { paddingTop: Math.max(insets.top, SPACING.md) }]}>
        {header}
        <FocusedContent>
          <SaveFailureNotice />
        </FocusedContent>
        {isScrollable ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            {...scrollViewProps}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        <FocusedContent>
          <Toast />
        </FocusedContent>
      </View>
      <View style={[hasFooterBar && styles.footerBar, { paddingBottom: bottomInset }]}>
        {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.md, ...SCREEN_CONTENT_PADDING },
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
}));

import { useIsFocused } from 'expo-router';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { selectHasUnsavedChange, selectVisibleToast } from '../../store/changeSlice';
import { CONTENT_COLUMN, SPACING } from '../../theme/tokens';
import { SaveFailureNotice } from './SaveFailureNotice';
import { KeyboardAwareBody, PlainBody } from './ScreenBody';
import { Toast } from './Toast';

// Covered screens stay mounted; only the focused one shows the app-wide messages.
function FocusedContent({ children }) {
  return useIsFocused() ? children : null;
}

function ScreenToast() {
  const styles = useStyles();
  const toast = useAppStore(selectVisibleToast);
  if (!toast) return null;

  return (
    <FocusedContent>
      <View style={styles.column}>
        <Toast toast={toast} />
      </View>
    </FocusedContent>
  );
}

/**
 * The frame of every screen: safe areas, the toast and the failed-save notice. `header` and
 * `footer` stay fixed while `children` scroll.
 *
 * - `isTab`: the tab bar already covers the bottom safe area.
 * - `isScrollable={false}`: `children` bring their own list.
 * - `hasTextInputs`: the screen avoids the keyboard. A sheet does that for its own inputs.
 * - `hasFooterBar`: draws `footer` on a bordered bar, as editors do. Without it, and with large
 *   text, `footer` scrolls after `children`, which it would otherwise mostly cover.
 */
export function Screen({
  header,
  footer,
  isTab = false,
  isScrollable = true,
  hasTextInputs = false,
  hasFooterBar = false,
  scrollViewProps,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasUnsavedChange = useAppStore(selectHasUnsavedChange);
  const bottomInset = isTab ? 0 : insets.bottom;
  const isFooterInline = useHasLargeText() && isScrollable && !hasFooterBar;
  const Body = hasTextInputs ? KeyboardAwareBody : PlainBody;

  const bottomBar = (
    <>
      <ScreenToast />
      <View style={[hasFooterBar && styles.footerBar, { paddingBottom: bottomInset }]}>
        {footer && !isFooterInline && <View style={[styles.column, styles.footer]}>{footer}</View>}
      </View>
    </>
  );

  return (
    <View style={[styles.screen, { paddingTop: Math.max(insets.top, SPACING.md) }]}>
      <View style={styles.column}>
        {header}
        {hasUnsavedChange && (
          <FocusedContent>
            <SaveFailureNotice />
          </FocusedContent>
        )}
      </View>
      <Body
        isScrollable={isScrollable}
        scrollViewProps={scrollViewProps}
        bottomBar={bottomBar}
        bottomInset={bottomInset}
      >
        {children}
        {isFooterInline && footer}
      </Body>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: CONTENT_COLUMN,
  footerBar: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
}));

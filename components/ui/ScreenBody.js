// Both bodies place `children` above `bottomBar`, which ends in `bottomInset`.
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';

import { useTheme } from '../../hooks/useTheme';
import { CONTENT_COLUMN, SCREEN_CONTENT_PADDING, SPACING } from '../../theme/tokens';

// Keeps the focused field's border and error message in view.
const CARET_MARGIN = 56;

/** The body of a `Screen` without text inputs. */
export function PlainBody({ isScrollable, scrollViewProps, bottomBar, children }) {
  return (
    <>
      <View style={styles.body}>
        {isScrollable ? (
          <ScrollView {...SCROLL_VIEW_PROPS} {...scrollViewProps}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </View>
      {bottomBar}
    </>
  );
}

/** The body of a `Screen` with text inputs. The focused one and `bottomBar` clear the keyboard. */
export function KeyboardAwareBody({
  isScrollable,
  scrollViewProps,
  bottomBar,
  bottomInset,
  children,
}) {
  const { colors } = useTheme();
  const [bottomBarHeight, setBottomBarHeight] = useState(0);
  // The keyboard covers `bottomInset`, and the rest of the bottom bar stands on the keyboard.
  const keyboardOffset = bottomBarHeight - bottomInset;

  return (
    <>
      {isScrollable ? (
        <View style={styles.body}>
          <KeyboardAwareScrollView
            bottomOffset={keyboardOffset + CARET_MARGIN}
            extraKeyboardSpace={-bottomInset}
            {...SCROLL_VIEW_PROPS}
            {...scrollViewProps}
          >
            {children}
          </KeyboardAwareScrollView>
        </View>
      ) : (
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={keyboardOffset}
          style={styles.body}
        >
          {children}
        </KeyboardAvoidingView>
      )}
      <KeyboardStickyView
        offset={{ opened: bottomInset }}
        onLayout={({ nativeEvent }) => setBottomBarHeight(nativeEvent.layout.height)}
        style={{ backgroundColor: colors.background }}
      >
        {bottomBar}
      </KeyboardStickyView>
    </>
  );
}

const styles = StyleSheet.create({
  body: { ...CONTENT_COLUMN, flex: 1 },
  content: { ...SCREEN_CONTENT_PADDING, flexGrow: 1, gap: SPACING.md },
});

// `keyboardShouldPersistTaps` also governs the sheets among a screen's children.
const SCROLL_VIEW_PROPS = {
  keyboardShouldPersistTaps: 'handled',
  contentContainerStyle: styles.content,
};

import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { createSheetComponent } from './createSheetComponent';
import { IconButton } from './IconButton';
import { SheetModal } from './SheetModal';

function BottomSheetContent({
  sheet,
  title,
  subtitle,
  headerIcon,
  headerAction,
  footer,
  isFullHeight = false,
  hasTrailingInput = false,
  onRequestClose,
  children,
}) {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const titleRef = useRef(null);
  const scrollViewRef = useRef(null);
  const requestClose = onRequestClose ?? sheet.close;
  const focusTitle = () => screenReader.focus(titleRef.current);

  // The keyboard shrinks the scroll view, and iOS does not then scroll to the focused input.
  function revealTrailingInput() {
    if (KeyboardController.isVisible()) scrollViewRef.current.scrollToEnd({ animated: false });
  }

  const header = (
    <>
      {headerIcon && <View style={styles.header}>{headerIcon}</View>}
      <View style={styles.header}>
        <View style={styles.titles}>
          <AppText ref={titleRef} role="heading" variant="title">
            {title}
          </AppText>
          {subtitle && (
            <AppText variant="caption" color="textSecondary">
              {subtitle}
            </AppText>
          )}
        </View>
        {headerAction}
        {!headerIcon && (
          <IconButton icon={icons.x} label={t('common.close')} onPress={requestClose} />
        )}
      </View>
    </>
  );

  return (
    <SheetModal
      sheet={sheet}
      label={title}
      header={header}
      isFullHeight={isFullHeight}
      onShow={focusTitle}
      onRequestClose={requestClose}
    >
      <ScrollView
        ref={scrollViewRef}
        onLayout={hasTrailingInput ? revealTrailingInput : undefined}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={!isFullHeight && styles.fitContent}
        contentContainerStyle={styles.content}
      >
        {children}
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SheetModal>
  );
}

/**
 * Every sheet and dialog. `sheet` comes from `useSheet`. `children` scroll between the title and
 * `footer`. A sheet that opens over this one must be rendered among its `children`.
 *
 * `headerIcon` stands above the title and replaces the close button. `onRequestClose` handles the
 * close button, the backdrop, a downward drag, Android Back and `closeSheets`. With `isFullHeight`,
 * a change in the height of `footer` does not move `children`. With `hasTrailingInput`, the end of
 * `children` stays above the keyboard.
 */
export const BottomSheet = createSheetComponent(BottomSheetContent);

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 10,
  },
  titles: { flex: 1 },
  fitContent: { flexGrow: 0 },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingVertical: 2 },
  footer: { gap: SPACING.md, paddingHorizontal: SPACING.gutter, paddingTop: SPACING.md },
});

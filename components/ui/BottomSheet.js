import { useContext, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { useServices } from '../../hooks/useServices';
import { useSheetStackEntry } from '../../hooks/useSheetStack';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { createSheetComponent } from './createSheetComponent';
import { IconButton } from './IconButton';
import { IsGroupedContext } from './SheetGroup';
import { ModalContext, SheetModal } from './SheetModal';
import { SheetPanel } from './SheetPanel';

/** Takes the screen reader's focus once it is on screen. */
function SheetTitle({ children }) {
  const { screenReader } = useServices();
  const { titleId, isShown } = useContext(ModalContext);
  const titleRef = useRef(null);

  useEffect(() => {
    if (isShown) screenReader.focus(titleRef.current);
  }, [isShown, screenReader]);

  return (
    <AppText ref={titleRef} id={titleId} role="heading" variant="title">
      {children}
    </AppText>
  );
}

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
  const isGrouped = useContext(IsGroupedContext);
  const scrollViewRef = useRef(null);
  // Neither function must receive an event.
  const requestClose = () => (onRequestClose ? onRequestClose() : sheet.close());
  useSheetStackEntry(() => sheet.isOpen && requestClose());

  // The keyboard shrinks the scroll view, and iOS does not then scroll to the focused input.
  function revealTrailingInput() {
    if (KeyboardController.isVisible()) scrollViewRef.current.scrollToEnd({ animated: false });
  }

  const header = (
    <>
      {headerIcon && <View style={styles.header}>{headerIcon}</View>}
      <View style={styles.header}>
        <View style={styles.titles}>
          <SheetTitle>{title}</SheetTitle>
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

  const panel = (
    <SheetPanel
      isOpen={sheet.isOpen}
      header={header}
      isFullHeight={isFullHeight}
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
        <IsGroupedContext value={false}>{children}</IsGroupedContext>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </SheetPanel>
  );

  return isGrouped ? panel : <SheetModal sheet={sheet}>{panel}</SheetModal>;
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

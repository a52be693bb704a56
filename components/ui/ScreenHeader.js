import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

// A header does not scroll, so its title must leave most of the screen to the content.
const MAX_TITLE_FONT_SCALE = 1.4;
const TITLE_LINE_LIMIT = 2;

/** The large title of a tab. `children` are its actions. */
export function TabHeader({ title, children }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="screenTitle" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

/** The back button and title of a pushed screen. `children` are its actions. */
export function StackHeader({ title, children }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <IconButton
        icon={icons.chevronLeft}
        label={t('common.back')}
        onPress={router.back}
        style={styles.backButton}
      />
      <AppText
        role="heading"
        variant="heading"
        numberOfLines={TITLE_LINE_LIMIT}
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
    paddingTop: 6,
    paddingBottom: SPACING.md,
  },
  backButton: { marginRight: SPACING.xs },
  title: { flex: 1 },
});

import { ScrollView, StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IllustrationPanel } from './IllustrationPanel';

/** The illustration takes the height that the text leaves. With large text the page scrolls. */
export function OnboardingPage({ textKey, illustration, width, isCurrent }) {
  const { t } = useTranslation();
  const titleVariant = useIsCompactLayout() ? 'title' : 'screenTitle';

  return (
    <ScrollView alwaysBounceVertical={false} style={{ width }} contentContainerStyle={styles.page}>
      <IllustrationPanel>{illustration}</IllustrationPanel>
      <AppText aria-hidden={!isCurrent} role="heading" variant={titleVariant}>
        {t(`${textKey}.title`)}
      </AppText>
      <AppText aria-hidden={!isCurrent} color="textSecondary">
        {t(`${textKey}.message`)}
      </AppText>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.gutter },
});

import { Image, StyleSheet, View } from 'react-native';

import appIcon from '../../assets/icon.png';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { TextButton } from '../ui/TextButton';

export function OnboardingHeader({ onSkip }) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <Image aria-hidden source={appIcon} resizeMethod="resize" style={styles.icon} />
      <AppText variant="heading" style={styles.name}>
        {t('common.appName')}
      </AppText>
      <TextButton
        label={t('onboarding.skip')}
        color="textSecondary"
        onPress={onSkip}
        style={styles.skipButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.lg,
  },
  icon: { width: 32, height: 32, borderRadius: 8 },
  name: { flex: 1 },
  skipButton: { paddingLeft: SPACING.sm },
});

import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { ImportFrame } from '../ImportFrame';

export function ImportLoading() {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ImportFrame>
      <View style={styles.content}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText color="textSecondary" isCentered>
          {t('import.loading')}
        </AppText>
      </View>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
});

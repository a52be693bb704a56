import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { ProgressBar } from '../../ui/ProgressBar';
import { ImportFrame } from '../ImportFrame';

function ReadingProgress({ unit, completedCount, totalCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <View style={styles.progress}>
      <ProgressBar fraction={completedCount / totalCount} color={colors.accent} />
      <AppText variant="caption" color="textSecondary" isCentered style={styles.count}>
        {t(`import.progress.${unit}`, { completedCount, totalCount })}
      </AppText>
    </View>
  );
}

/** `progress` is the parser's `{ unit, completedCount, totalCount }`; a short read has none. */
export function ImportLoading({ progress, onCancel }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ImportFrame
      onBack={onCancel}
      footer={<Button variant="secondary" label={t('common.cancel')} onPress={onCancel} />}
    >
      <View style={styles.content}>
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText color="textSecondary" isCentered>
          {t('import.loading')}
        </AppText>
        {progress && <ReadingProgress {...progress} />}
      </View>
    </ImportFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: SPACING.lg },
  progress: { width: '100%', maxWidth: 240, gap: SPACING.sm },
  count: { fontVariant: ['tabular-nums'] },
});

import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useTranslation } from '../../hooks/useTranslation';
import { RADIUS } from '../../theme/tokens';

export function PageIndicator({ pageIndex, pageCount }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = t('onboarding.pagePosition', { pageNumber: pageIndex + 1, pageCount });

  return (
    <View accessible role="img" aria-label={label} style={styles.row}>
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} style={[styles.dot, index === pageIndex && styles.currentDot]} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.borderStrong },
  currentDot: { width: 24, backgroundColor: colors.accent },
}));

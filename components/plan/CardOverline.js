import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';

/** The first line of a card at the top of the Plan tab. */
export function CardOverline({ leading, text, detail }) {
  const isStacked = useHasLargeText();

  return (
    <View style={[styles.row, isStacked && styles.stackedRow]}>
      {leading}
      <AppText variant="overline" color="textSecondary" style={styles.text}>
        {text}
      </AppText>
      <AppText
        variant="caption"
        color="textSecondary"
        style={isStacked ? styles.stackedDetail : styles.detail}
      >
        {detail}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedRow: { flexWrap: 'wrap', rowGap: 0 },
  text: { flex: 1 },
  detail: { maxWidth: '45%' },
  stackedDetail: { width: '100%' },
});

import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

const MAX_COMPACT_ROW_LENGTH = 3;

/** Large figures side by side. Each of `stats` is `{ value, label }`. */
export function StatRow({ stats }) {
  const isCompactLayout = useIsCompactLayout();
  const hasTwoColumns = isCompactLayout && stats.length > MAX_COMPACT_ROW_LENGTH;
  const statStyle = [styles.stat, hasTwoColumns && styles.halfRow];

  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={statStyle}>
          <AppText variant="numeral" style={isCompactLayout && styles.compactValue}>
            {value}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm, rowGap: SPACING.md },
  stat: { flexGrow: 1 },
  halfRow: { flexBasis: '40%' },
  // Keeps neighbouring figures from reading as one.
  compactValue: { fontSize: 26, lineHeight: 28, paddingRight: SPACING.sm },
});

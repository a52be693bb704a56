import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

/** Large figures side by side. Each of `stats` is `{ value, label }`. */
export function StatRow({ stats }) {
  return (
    <View style={styles.row}>
      {stats.map(({ value, label }) => (
        <View key={label} accessible aria-label={`${value} ${label}`} style={styles.stat}>
          <AppText variant="numeral">{value}</AppText>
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
});

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { countByConfidence } from '../../services/topics/confidence';
import { RADIUS } from '../../theme/tokens';
import { CONFIDENCE_COLORS } from './ConfidenceMeter';

/** The share of `topics` at each confidence. Hidden from screen readers: give its figures as text. */
export function ConfidenceBar({ topics }) {
  const { colors } = useTheme();
  const segments = Object.entries(countByConfidence(topics)).filter(([, count]) => count > 0);

  return (
    <View aria-hidden style={styles.bar}>
      {segments.map(([key, count]) => (
        <View
          key={key}
          style={[styles.segment, { flex: count, backgroundColor: colors[CONFIDENCE_COLORS[key]] }]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2 },
  segment: { height: 6, minWidth: 6, borderRadius: RADIUS.pill },
});

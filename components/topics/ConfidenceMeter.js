import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { CONFIDENCE_LEVELS } from '../../services/topics/confidence';
import { describeConfidence } from '../../services/topics/topicText';
import { AppText } from '../ui/AppText';

/** The theme colour of each confidence key. */
export const CONFIDENCE_COLORS = {
  low: 'danger',
  medium: 'warning',
  high: 'success',
  unrated: 'border',
};

const BAR_HEIGHTS = [8, 12, 16];

/** Three bars, filled up to `confidence`. Decorative: the word always stands beside it. */
export function ConfidenceMeter({ confidence }) {
  const { colors } = useTheme();
  const filledCount = CONFIDENCE_LEVELS.indexOf(confidence) + 1;

  return (
    <View aria-hidden style={styles.meter}>
      {BAR_HEIGHTS.map((height, index) => {
        const colorName = CONFIDENCE_COLORS[index < filledCount ? confidence : 'unrated'];
        return (
          <View key={height} style={[styles.bar, { height, backgroundColor: colors[colorName] }]} />
        );
      })}
    </View>
  );
}

/** The meter and its word. */
export function ConfidenceLabel({ confidence }) {
  const { t } = useTranslation();

  return (
    <View style={styles.label}>
      <ConfidenceMeter confidence={confidence} />
      <AppText variant="label">{describeConfidence(confidence, t)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  bar: { width: 5, borderRadius: 2.5 },
  label: { flexDirection: 'row', alignItems: 'center', gap: 7 },
});

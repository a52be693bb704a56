import { StyleSheet, View } from 'react-native';

import { useHasLargeText } from '../../hooks/useHasLargeText';
import { useTranslation } from '../../hooks/useTranslation';
import { CONFIDENCE_LEVELS } from '../../services/topics/confidence';
import { describeConfidence } from '../../services/topics/topicText';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { RadioCard } from '../ui/RadioCard';
import { ConfidenceMeter } from './ConfidenceMeter';

/** Shaky, OK or Confident, for the topic named `title`. With large text the cards stack. */
export function ConfidencePicker({ title, value, onChange }) {
  const { t } = useTranslation();
  const isStacked = useHasLargeText();

  return (
    <View role="radiogroup" aria-label={t('topics.rating.label', { title })} style={styles.row}>
      {CONFIDENCE_LEVELS.map((confidence) => (
        <RadioCard
          key={confidence}
          label={describeConfidence(confidence, t)}
          isSelected={confidence === value}
          onPress={() => onChange(confidence)}
          style={[styles.card, isStacked && styles.stackedCard]}
        >
          <ConfidenceMeter confidence={confidence} />
          <AppText variant="bodyStrong" style={styles.label}>
            {describeConfidence(confidence, t)}
          </AppText>
        </RadioCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexGrow: 1, flexBasis: '30%', alignItems: 'center', gap: 6 },
  stackedCard: { flexBasis: '100%' },
  // Takes the card's padding, so that three cards fit at 320 pt.
  label: { marginHorizontal: -SPACING.md },
});

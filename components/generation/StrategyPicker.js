import { StyleSheet, View } from 'react-native';

import { useTranslation } from '../../hooks/useTranslation';
import { STRATEGIES } from '../../services/planner/generatePlan';
import { SPACING } from '../../theme/tokens';
import { SectionHeader } from '../ui/SectionHeader';
import { PreviewLegend } from './PreviewLegend';
import { StrategyCard } from './StrategyCard';

/** Both plan styles. `form` comes from `useGenerationForm`. Equal plans need no choice. */
export function StrategyPicker({ form: { input, preview, values, pickStrategy } }) {
  const { t } = useTranslation();
  const title = t('generation.planStyle');

  // A single subject usually has equal plans, so its cards wait for the preview.
  if (preview ? preview.arePlansEqual : input.subjects.length === 1) return null;

  return (
    <>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} style={styles.cards}>
        {STRATEGIES.map((strategy) => (
          <StrategyCard
            key={strategy}
            strategy={strategy}
            preview={preview}
            isSelected={strategy === values.strategy}
            onPress={() => pickStrategy(strategy)}
          />
        ))}
      </View>
      <PreviewLegend />
    </>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACING.md },
});

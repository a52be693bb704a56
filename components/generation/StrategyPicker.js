import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { STRATEGIES } from '../../services/planner/generatePlan';
import { SPACING } from '../../theme/tokens';
import { SectionHeader } from '../ui/SectionHeader';
import { PreviewLegend } from './PreviewLegend';
import { StrategyCard } from './StrategyCard';

/** Both plan styles. It takes the result of `useStrategyChoice`, and remembers a pick. */
export function StrategyPicker({ preview, selectedStrategy }) {
  const { t } = useTranslation();
  const pickStrategy = useAppStore((state) => state.pickStrategy);
  const title = t('generation.planStyle');

  return (
    <>
      <SectionHeader title={title} />
      <View role="radiogroup" aria-label={title} style={styles.cards}>
        {STRATEGIES.map((strategy) => (
          <StrategyCard
            key={strategy}
            strategy={strategy}
            preview={preview}
            isSelected={strategy === selectedStrategy}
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

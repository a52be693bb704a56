import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { SPACING } from '../../../theme/tokens';
import { Chip, ChipGroup } from '../Chip';

/** One chip for each of `presets`, in minutes, for the duration field named `label`. */
export function DurationPresets({ label, presets, value, onChange, style }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();

  return (
    <ChipGroup role="radiogroup" aria-label={t('common.presets', { label })} style={style}>
      {presets.map((minutes) => (
        <Chip
          key={minutes}
          role="radio"
          label={formatDuration(minutes)}
          isSelected={minutes === value}
          onPress={() => onChange(minutes)}
          style={styles.chip}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  // Fits four presets on one line at 320 pt.
  chip: { paddingHorizontal: SPACING.sm },
});

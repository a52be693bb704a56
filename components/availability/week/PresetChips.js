import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { describeSelection } from '../../../services/availability/availabilityText';
import { PRESETS } from '../../../services/availability/presets';
import { containsSelection, isWeekEmpty, toWeek } from '../../../services/availability/week';
import { SPACING } from '../../../theme/tokens';
import { Chip } from '../../ui/Chip';

/** One chip for each preset, ticked while `week` has all of its hours. */
export function PresetChips({ week, onToggle }) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return PRESETS.map((preset) => (
    <Chip
      key={preset.name}
      role="checkbox"
      label={t(`availability.presets.${preset.name}`)}
      accessibilityHint={describeSelection(preset, formatter)}
      isSelected={containsSelection(week, preset)}
      onPress={() => onToggle(preset)}
      style={styles.chip}
    />
  ));
}

/** Empties `week`, then offers to undo that until the week is next edited. */
export function ClearChip({ week, onChange }) {
  const { t } = useTranslation();
  const [clearedWeek, setClearedWeek] = useState(null);
  const isEmpty = isWeekEmpty(week);
  if (clearedWeek && !isEmpty) setClearedWeek(null);

  function clearWeek() {
    onChange(toWeek([]));
    setClearedWeek(week);
  }

  return clearedWeek ? (
    <Chip label={t('common.undo')} onPress={() => onChange(clearedWeek)} style={styles.chip} />
  ) : (
    <Chip
      label={t('availability.clear')}
      disabled={isEmpty}
      onPress={clearWeek}
      style={[styles.chip, isEmpty && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACING.sm },
  disabled: { opacity: 0.35 },
});

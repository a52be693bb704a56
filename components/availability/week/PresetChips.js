import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeSelection } from '../../../services/availability/availabilityText';
import { togglePreset } from '../../../services/availability/presets';
import { containsSelection, isWeekEmpty, toWeek } from '../../../services/availability/week';
import { DISABLED_OPACITY, SPACING } from '../../../theme/tokens';
import { Chip } from '../../ui/Chip';

/**
 * One chip for each of `presets`, ticked while `week` has all of its hours. `onToggle` receives the
 * new week and the preset.
 */
export function PresetChips({ week, presets, onToggle }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const [addedWeekByName, setAddedWeekByName] = useState({});

  function applyPreset(preset) {
    const result = togglePreset(week, preset, addedWeekByName[preset.name]);
    setAddedWeekByName({ ...addedWeekByName, [preset.name]: result.addedWeek });
    onToggle(result.week, preset);
  }

  return presets.map((preset) => (
    <Chip
      key={preset.name}
      role="checkbox"
      label={t(`availability.presets.${preset.name}`)}
      accessibilityHint={describeSelection(preset, formatter)}
      isSelected={containsSelection(week, preset)}
      onPress={() => applyPreset(preset)}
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
  disabled: { opacity: DISABLED_OPACITY },
});

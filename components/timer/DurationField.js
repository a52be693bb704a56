import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import {
  parseDurationInput,
  toDurationInput,
  validateDurationInput,
} from '../../services/timer/logForm';
import { SPACING } from '../../theme/tokens';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/form/Field';
import { TextField } from '../ui/form/TextField';

const UNITS = ['hours', 'minutes'];

/**
 * Edits and validates the `duration` value of a form, typed as hours and minutes or picked from
 * `presets`. A preset is `{ minutes }` with an optional `label`.
 */
export function DurationField({ control, maxMinutes, presets }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field, fieldState } = useController({
    control,
    name: 'duration',
    rules: { validate: (value) => validateDurationInput(value, { maxMinutes, t, formatter }) },
  });
  const { value, onChange } = field;

  return (
    <>
      <Field error={fieldState.error?.message}>
        <View style={styles.row}>
          {UNITS.map((unit) => (
            <View key={unit} style={styles.column}>
              <TextField
                label={t(`timer.duration.${unit}`)}
                inputMode="numeric"
                selectTextOnFocus
                value={value[unit]}
                onChangeText={(text) => onChange({ ...value, [unit]: text })}
              />
            </View>
          ))}
        </View>
      </Field>
      <ChipGroup role="radiogroup" aria-label={t('timer.duration.presets')}>
        {presets.map(({ minutes, label = formatter.formatDuration(minutes) }) => (
          <Chip
            key={label}
            role="radio"
            label={label}
            isSelected={parseDurationInput(value) === minutes}
            onPress={() => onChange(toDurationInput(minutes))}
          />
        ))}
      </ChipGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  column: { flex: 1 },
});

import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { parseDurationInput, toDurationInput } from '../../services/history/durationInput';
import { SPACING } from '../../theme/tokens';
import { Chip, ChipGroup } from '../ui/Chip';
import { Field } from '../ui/form/Field';
import { TextField } from '../ui/form/TextField';

const UNITS = ['hours', 'minutes'];

/**
 * Edits the `duration` field of the enclosing form, typed as hours and minutes or picked from
 * `presets`. A preset is `{ minutes }` with an optional `label`.
 */
export function DurationField({ presets }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { field, fieldState } = useController({ name: 'duration' });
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
        {presets.map(({ minutes, label }) => (
          <Chip
            key={label ?? minutes}
            role="radio"
            label={label ?? formatter.formatDuration(minutes)}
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

import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { clampNumber } from '../../../utils/clampNumber';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { DurationPresets } from './DurationPresets';

/**
 * Adjusts a duration, `value` minutes, by `step` within the inclusive `range`. Each of `presets`
 * is set in one tap.
 */
export function Stepper({ label, hint, value, range, step, presets, onChange }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatter();
  const { screenReader } = useServices();

  function changeValue(delta) {
    const nextValue = clampNumber(value + delta, range.min, range.max);
    onChange(nextValue);
    screenReader.announce(formatDuration(nextValue));
  }

  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <AppText variant="bodyStrong">{label}</AppText>
        {Boolean(hint) && (
          <AppText variant="caption" color="textSecondary">
            {hint}
          </AppText>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          icon={icons.minus}
          isRepeatable
          label={t('common.decrease', { label })}
          disabled={value <= range.min}
          onPress={() => changeValue(-step)}
        />
        <AppText variant="bodyStrong" isCentered style={styles.value}>
          {formatDuration(value)}
        </AppText>
        <IconButton
          icon={icons.plus}
          isRepeatable
          label={t('common.increase', { label })}
          disabled={value >= range.max}
          onPress={() => changeValue(step)}
        />
      </View>
      {presets && (
        <DurationPresets
          label={label}
          presets={presets}
          value={value}
          onChange={onChange}
          style={styles.presets}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', rowGap: SPACING.sm },
  // The text takes the unused width of a shared line; on a line of their own the controls take it.
  text: { flexGrow: 1000 },
  controls: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // Wide enough for "2 h 45 min", so the buttons stay under the finger as the value changes.
  value: { minWidth: 82 },
  presets: { width: '100%' },
});

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../../hooks/useTheme';
import { useTranslation } from '../../../hooks/useTranslation';
import { SUBJECT_COLORS } from '../../../theme/colors';
import * as icons from '../../../theme/icons';
import { MIN_TOUCH_TARGET, RADIUS } from '../../../theme/tokens';
import { Field } from '../../ui/form/Field';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

const SWATCH_SIZE = 34;

function Swatch({ colour, label, isSelected, onPress }) {
  const fillColor = useTheme().getSubjectColor(colour);
  const fillStyle = { backgroundColor: fillColor, outlineColor: fillColor };

  return (
    <Touchable
      role="radio"
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.cell}
    >
      <View style={[styles.swatch, fillStyle, isSelected && styles.selectedSwatch]}>
        {isSelected && <Icon icon={icons.check} color="onFill" size={18} />}
      </View>
    </Touchable>
  );
}

/** Picks a subject's stored `colour` from the palette. */
export function ColourField({ value, onChange }) {
  const { t } = useTranslation();
  const label = t('subjects.editor.colour');

  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} style={styles.grid}>
        {SUBJECT_COLORS.map(({ name, light }) => (
          <Swatch
            key={name}
            colour={light}
            label={t(`subjects.colours.${name}`)}
            isSelected={light === value}
            onPress={() => onChange(light)}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  // The margin offsets the space around the swatches inside their touch targets.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginVertical: -4 },
  cell: {
    width: '16.66%',
    height: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  selectedSwatch: { outlineStyle: 'solid', outlineWidth: 2, outlineOffset: 2 },
});

import { StyleSheet } from 'react-native';

import { MIN_TOUCH_TARGET } from '../../theme/tokens';
import { CheckboxMark } from './SelectionMarks';
import { Touchable } from './Touchable';

/** A checkbox with no visible label, for the `controls` of a row. */
export function Checkbox({ label, isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <CheckboxMark isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    width: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
});

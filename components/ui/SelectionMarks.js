import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import * as icons from '../../theme/icons';
import { RADIUS } from '../../theme/tokens';
import { Icon } from './Icon';

// These only draw a state. The control around them carries the role and `aria-checked`.

export function CheckboxMark({ isChecked }) {
  const styles = useStyles();

  return (
    <View style={[styles.mark, styles.square, isChecked && styles.checked]}>
      {isChecked && <Icon icon={icons.check} color="onAccent" size={16} />}
    </View>
  );
}

export function RadioMark({ isChecked }) {
  const styles = useStyles();

  return (
    <View style={[styles.mark, styles.round, isChecked && styles.checked]}>
      {isChecked && <View style={[styles.radioDot, styles.round]} />}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
  },
  square: { borderRadius: 7 },
  round: { borderRadius: RADIUS.pill },
  checked: { backgroundColor: colors.accent, borderColor: colors.accent },
  radioDot: { width: 10, height: 10, backgroundColor: colors.onAccent },
}));

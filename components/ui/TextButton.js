import { StyleSheet } from 'react-native';

import { SPACING, getHitSlop } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MIN_HEIGHT = 32;

/** A borderless action. `accessibilityLabel` gives the context that a short `label` lacks. */
export function TextButton({
  label,
  accessibilityLabel = label,
  icon,
  color = 'accent',
  style,
  ...touchableProps
}) {
  return (
    <Touchable
      label={accessibilityLabel}
      hitSlop={getHitSlop(MIN_HEIGHT)}
      style={[styles.button, style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={color} size={18} />}
      <AppText variant="bodyStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: MIN_HEIGHT, flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  label: { flexShrink: 1 },
});

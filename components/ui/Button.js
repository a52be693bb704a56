import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'onAccent',
  secondary: 'text',
  danger: 'onFill',
  disabled: 'textSecondary',
};

/** `variant` is 'primary', 'secondary' or 'danger'. */
export function Button({
  label,
  icon,
  variant = 'primary',
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();
  const appearance = disabled ? 'disabled' : variant;
  const contentColor = CONTENT_COLORS[appearance];

  return (
    <Touchable
      label={label}
      disabled={disabled}
      style={[styles.button, styles[appearance], style]}
      {...touchableProps}
    >
      {icon && <Icon icon={icon} color={contentColor} size={18} />}
      <AppText variant="bodyStrong" color={contentColor} isCentered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  primary: { backgroundColor: colors.accent },
  secondary: { backgroundColor: colors.surface, borderColor: colors.border },
  danger: { backgroundColor: colors.danger },
  disabled: { backgroundColor: colors.surfaceMuted },
  label: { flexShrink: 1 },
}));

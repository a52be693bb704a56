import { createStylesHook } from '../../hooks/createStylesHook';
import { DISABLED_OPACITY, RADIUS, getHitSlop } from '../../theme/tokens';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 44;
const ICON_COLORS = { outlined: 'text', tinted: 'accent', plain: 'textSecondary' };

/** A round button. `variant` is 'outlined', 'tinted' or 'plain'. */
export function IconButton({
  icon,
  variant = 'outlined',
  color = ICON_COLORS[variant],
  disabled = false,
  style,
  ...touchableProps
}) {
  const styles = useStyles();

  return (
    <Touchable
      disabled={disabled}
      hitSlop={getHitSlop(SIZE)}
      style={[styles.button, styles[variant], disabled && styles.disabled, style]}
      {...touchableProps}
    >
      <Icon icon={icon} color={color} />
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  outlined: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
  tinted: { backgroundColor: colors.accentMuted },
  disabled: { opacity: DISABLED_OPACITY },
}));

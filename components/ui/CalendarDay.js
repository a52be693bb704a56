import { createStylesHook } from '../../hooks/createStylesHook';
import { useToday } from '../../hooks/useNow';
import { DISABLED_OPACITY, RADIUS } from '../../theme/tokens';
import { splitDateString } from '../../utils/dates';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// Larger numerals do not fit seven columns.
const MAX_FONT_SCALE = 1.5;

function getNumberColor(date, today, isSelected) {
  if (isSelected || date === today) return 'accent';
  return date < today ? 'textSecondary' : 'text';
}

/** One cell of a `MonthCalendar`. `children` are drawn beneath the day's number. */
export function CalendarDay({
  date,
  isSelected,
  isEmphasized = false,
  disabled = false,
  style,
  children,
  ...touchableProps
}) {
  const styles = useStyles();
  const today = useToday();

  return (
    <Touchable
      aria-selected={isSelected}
      disabled={disabled}
      style={[styles.day, style, isSelected && styles.selected, disabled && styles.disabled]}
      {...touchableProps}
    >
      <AppText
        variant={isSelected || isEmphasized || date === today ? 'bodyStrong' : 'body'}
        color={getNumberColor(date, today, isSelected)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {splitDateString(date).day}
      </AppText>
      {children}
    </Touchable>
  );
}

const useStyles = createStylesHook((colors) => ({
  day: {
    minHeight: 42,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    margin: 1,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
  disabled: { opacity: DISABLED_OPACITY },
}));

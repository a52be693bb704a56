import { createStylesHook } from '../../hooks/createStylesHook';
import { SPACING } from '../../theme/tokens';
import { Card } from './Card';

/** A `Card` that is one choice of a radio group. */
export function RadioCard({ isSelected, style, ...cardProps }) {
  const styles = useStyles();

  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      style={[styles.card, isSelected && styles.selected, style]}
      {...cardProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 10, padding: SPACING.card },
  // The padding compensates for the thicker border, so that the content does not move.
  selected: { padding: SPACING.card - 1, borderWidth: 2, borderColor: colors.accent },
}));

import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING, getHitSlop } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const MIN_HEIGHT = 38;

/** A compact button, or with `isSelected` and a `role` of 'radio' or 'checkbox', a choice. */
export function Chip({ label, accessibilityLabel = label, isSelected, style, ...touchableProps }) {
  const styles = useStyles();

  return (
    <Touchable
      label={accessibilityLabel}
      aria-checked={isSelected}
      hitSlop={getHitSlop(MIN_HEIGHT)}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...touchableProps}
    >
      <AppText variant="captionStrong" color={isSelected ? 'accent' : 'text'}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Lays chips out in a row that wraps. */
export function ChipGroup({ style, ...viewProps }) {
  const styles = useStyles();

  return <View style={[styles.group, style]} {...viewProps} />;
}

const useStyles = createStylesHook((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  chip: {
    minHeight: MIN_HEIGHT,
    minWidth: 48,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentMuted },
}));

import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS, SPACING, getHitSlop } from '../../theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const SEGMENT_HEIGHT = 36;
const HIT_SLOP = { top: getHitSlop(SEGMENT_HEIGHT), bottom: getHitSlop(SEGMENT_HEIGHT) };

/** One choice among a few `options`, each `{ value, label }`. With large text the segments wrap. */
export function SegmentedControl({ label, options, value, onChange }) {
  const styles = useStyles();
  // The widths total less than 100%, so that a rounding error cannot wrap the last segment.
  const segmentWidth = { minWidth: `${99 / options.length}%` };

  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      <View style={styles.segments}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              hitSlop={HIT_SLOP}
              onPress={() => onChange(option.value)}
              style={[styles.segment, segmentWidth, isSelected && styles.selected]}
            >
              <AppText variant="bodyStrong" color={isSelected ? 'onAccent' : 'textSecondary'}>
                {option.label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    padding: SPACING.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Yoga wraps by a percentage `minWidth` of the row's outer width, so the row has no padding.
  segments: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: {
    flexGrow: 1,
    minHeight: SEGMENT_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.sheet - SPACING.xs,
  },
  selected: { backgroundColor: colors.accent },
}));

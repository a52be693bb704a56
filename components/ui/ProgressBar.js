import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS } from '../../theme/tokens';

function toPercentage(fraction) {
  return `${Math.min(1, fraction) * 100}%`;
}

/**
 * Fills `fraction` of its width with `color`, then `secondaryFraction` more at a lower opacity.
 * It is hidden from screen readers: the figures belong in text beside it.
 */
export function ProgressBar({ fraction, secondaryFraction = 0, color, style }) {
  const styles = useStyles();
  const getFillStyle = (width) => [
    styles.fill,
    { width: toPercentage(width), backgroundColor: color },
  ];

  return (
    <View aria-hidden style={[styles.track, style]}>
      {secondaryFraction > 0 && (
        <View style={[getFillStyle(fraction + secondaryFraction), styles.secondaryFill]} />
      )}
      <View style={getFillStyle(fraction)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  fill: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill },
  secondaryFill: { opacity: 0.35 },
}));

import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { RADIUS } from '../../theme/tokens';

function toPercentage(fraction) {
  return `${Math.min(1, fraction) * 100}%`;
}

/**
 * Fills `fraction` of its width with `color`, then `paleFraction` more with a paler shade. It is
 * hidden from screen readers: the figures belong in text beside it.
 */
export function ProgressBar({ fraction, paleFraction = 0, color, style }) {
  const styles = useStyles();
  const getFillStyle = (width) => [
    styles.fill,
    { width: toPercentage(width), backgroundColor: color },
  ];

  return (
    <View aria-hidden style={[styles.track, style]}>
      {paleFraction > 0 && <View style={[getFillStyle(fraction + paleFraction), styles.pale]} />}
      <View style={getFillStyle(fraction)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  track: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  fill: { position: 'absolute', height: '100%', borderRadius: RADIUS.pill },
  pale: { opacity: 0.35 },
}));

import { StyleSheet } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from './AppText';

/** A short status in one of the theme's tones, or on the solid `fillColor`. */
export function Badge({ label, tone = 'neutral', fillColor, style }) {
  const { colors, tones } = useTheme();
  const { foreground, background } = fillColor
    ? { foreground: colors.onFill, background: fillColor }
    : tones[tone];

  return (
    <AppText
      variant="label"
      isCentered
      style={[styles.badge, { color: foreground, backgroundColor: background }, style]}
    >
      {label}
    </AppText>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACING.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.pill,
  },
});

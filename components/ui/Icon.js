import { StyleSheet, Text } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { FONTS } from '../../theme/tokens';

/** Draws an `icon` of theme/icons, hidden from screen readers. `color` is a theme colour or a hex. */
export function Icon({ icon, color = 'text', size = 20, style }) {
  const { colors } = useTheme();
  const glyphStyle = { color: colors[color] ?? color, fontSize: size, lineHeight: size };

  return (
    <Text
      aria-hidden
      accessible={false}
      allowFontScaling={false}
      style={[styles.icon, glyphStyle, style]}
    >
      {icon}
    </Text>
  );
}

const styles = StyleSheet.create({
  icon: { fontFamily: FONTS.icon, includeFontPadding: false, textAlign: 'center' },
});

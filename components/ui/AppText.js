import { StyleSheet, Text } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { FONTS, TYPOGRAPHY } from '../../theme/tokens';

// Display sizes are already large, so they scale less than body text, as in the system's own apps.
const MAX_FONT_SCALES = { screenTitle: 1.4, title: 1.6, numeral: 1.4, clock: 1 };

// iOS draws Bebas Neue too high in a line that is shorter than the font's own.
const NUMERAL_LINE_HEIGHT_RATIO = 1.2;

/** Sets numerals in a full-height line, with margins that keep `lineHeight` as their layout size. */
function getNumeralLineStyle({ fontSize, lineHeight }) {
  const fontLineHeight = Math.ceil(fontSize * NUMERAL_LINE_HEIGHT_RATIO);
  return { lineHeight: fontLineHeight, marginVertical: (lineHeight - fontLineHeight) / 2 };
}

/** All text. `variant` names a TYPOGRAPHY entry and `color` a theme colour. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const colorStyles = useColorStyles();
  const textStyle = [styles[variant], colorStyles[color], isCentered && styles.centered, style];
  const isNumeral = TYPOGRAPHY[variant].fontFamily === FONTS.numeral;

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[textStyle, isNumeral && getNumeralLineStyle(StyleSheet.flatten(textStyle))]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

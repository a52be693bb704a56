import { StyleSheet, Text } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { TYPOGRAPHY } from '../../theme/tokens';

// Display sizes are already large, so they scale less than body text, as in the system's own apps.
const MAX_FONT_SCALES = { screenTitle: 1.4, title: 1.6, numeral: 1.4, clock: 1 };

/** All text. `variant` names a TYPOGRAPHY entry and `color` a theme colour. */
export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const colorStyles = useColorStyles();

  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[styles[variant], colorStyles[color], isCentered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({ ...TYPOGRAPHY, centered: { textAlign: 'center' } });

const useColorStyles = createStylesHook((colors) =>
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])),
);

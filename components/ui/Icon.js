import { View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';

/** Draws a Lucide `icon`, hidden from screen readers. `color` is a theme colour's name or a hex. */
export function Icon({ icon: LucideIcon, color = 'text', size = 20, strokeWidth = 2 }) {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <LucideIcon color={colors[color] ?? color} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}

import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

/** An icon on a rounded square in one of the theme's tones. */
export function IconTile({ icon, tone = 'accent', size = 32 }) {
  const { foreground, background } = useTheme().tones[tone];
  const tileStyle = {
    width: size,
    height: size,
    borderRadius: size * 0.28,
    backgroundColor: background,
  };

  return (
    <View style={[styles.tile, tileStyle]}>
      <Icon icon={icon} color={foreground} size={Math.max(18, size * 0.46)} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});

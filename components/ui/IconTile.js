import { useTheme } from '../../hooks/useTheme';
import { Icon } from './Icon';

/** An icon on a rounded square in one of the theme's tones. */
export function IconTile({ icon, tone = 'accent', size = 32 }) {
  const { foreground, background } = useTheme().tones[tone];
  const iconSize = Math.max(18, Math.round(size * 0.46));
  const tileStyle = {
    width: size,
    paddingVertical: (size - iconSize) / 2,
    borderRadius: size * 0.28,
    backgroundColor: background,
  };

  return <Icon icon={icon} color={foreground} size={iconSize} style={tileStyle} />;
}

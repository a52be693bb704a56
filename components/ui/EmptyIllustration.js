import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useTheme } from '../../hooks/useTheme';
import { SUBJECT_COLORS } from '../../theme/colors';
import { RADIUS, SPACING } from '../../theme/tokens';
import { Icon } from './Icon';

const [, GREEN, PINK] = SUBJECT_COLORS;

function NoteCard({ colorPair, style }) {
  const styles = useStyles();
  const highlight = { backgroundColor: colorPair[useTheme().name] };

  return (
    <View style={[styles.noteCard, style]}>
      <View style={[styles.dot, highlight]} />
      <View style={styles.line} />
      <View style={[styles.line, styles.shortLine, highlight]} />
      <View style={styles.line} />
    </View>
  );
}

export function EmptyIllustration({ icon, tone }) {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View aria-hidden style={styles.canvas}>
      <NoteCard colorPair={GREEN} style={styles.leftCard} />
      <NoteCard colorPair={PINK} style={styles.rightCard} />
      <View style={[styles.tile, { backgroundColor: colors[tone] }]}>
        <Icon icon={icon} color="onFill" size={36} />
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  canvas: { width: 230, height: 128, marginBottom: SPACING.md },
  noteCard: {
    position: 'absolute',
    width: 122,
    height: 90,
    gap: 9,
    padding: SPACING.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  leftCard: { left: 4, top: 14, transform: [{ rotate: '-9deg' }] },
  rightCard: { right: 4, top: 8, transform: [{ rotate: '8deg' }] },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill },
  line: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.surfaceMuted },
  shortLine: { width: '60%' },
  tile: {
    position: 'absolute',
    left: 75,
    top: 42,
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sheet,
    outlineStyle: 'solid',
    outlineWidth: 6,
    outlineColor: colors.background,
  },
}));

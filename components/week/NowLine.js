import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useNow } from '../../hooks/useNow';
import { toWallClock } from '../../utils/times';
import { getMinuteOffset } from './timetableGeometry';

const LINE_HEIGHT = 4;

/** Marks the current time in today's column, while it is within the hours of `scale`. */
export function NowLine({ scale }) {
  const styles = useStyles();
  const now = useNow();
  if (now.getHours() < scale.startHour || now.getHours() >= scale.endHour) return null;

  const top = getMinuteOffset(toWallClock(now).minuteOfDay, scale) - LINE_HEIGHT / 2;

  return <View testID="nowLine" style={[styles.line, { top }]} />;
}

const useStyles = createStylesHook((colors) => ({
  // The border separates the line from a block beneath it.
  line: {
    position: 'absolute',
    left: -1,
    right: -1,
    height: LINE_HEIGHT,
    borderRadius: LINE_HEIGHT / 2,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));

import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useHasLargeText } from '../../hooks/useHasLargeText';
import { MOTION_DURATION_MS, RADIUS } from '../../theme/tokens';
import { ListRow } from './ListRow';

const TRACK_WIDTH = 50;
const TRACK_PADDING = 3;
const THUMB_SIZE = 24;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;
const THUMB_TIMING = { duration: MOTION_DURATION_MS };

function SwitchMark({ isChecked }) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isChecked ? THUMB_OFFSET : 0, THUMB_TIMING) }],
  }));

  return (
    <View style={[styles.track, isChecked && styles.checkedTrack]}>
      <Animated.View style={[styles.thumb, thumbStyle]} />
    </View>
  );
}

/** A `ListRow` that is one switch as a whole. With large text it omits `leading`. */
export function SwitchRow({ isChecked, leading, onChange, ...rowProps }) {
  const hasLargeText = useHasLargeText();

  return (
    <ListRow
      role="switch"
      aria-checked={isChecked}
      leading={!hasLargeText && leading}
      trailing={<SwitchMark isChecked={isChecked} />}
      onPress={() => onChange(!isChecked)}
      {...rowProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  track: {
    width: TRACK_WIDTH,
    padding: TRACK_PADDING,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
}));

import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { RADIUS } from '../../theme/tokens';
import { listHourMinutes } from '../../utils/timeRanges';
import { MINUTES_PER_HOUR, toWallClock } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { HOUR_LABEL_WIDTH, getMinuteTop } from './timetableGeometry';

const ROW_HEIGHT = 14;
const NOW_DOT_SIZE = 8;

export function HourLines({ scale }) {
  const styles = useStyles();
  const { formatHour } = useFormatter();
  const hourMinutes = listHourMinutes({
    startMinute: scale.startHour * MINUTES_PER_HOUR,
    endMinute: scale.endHour * MINUTES_PER_HOUR,
  });

  return hourMinutes.map((minuteOfDay) => (
    <View key={minuteOfDay} style={[styles.row, { top: getMinuteTop(minuteOfDay, scale) }]}>
      <AppText
        variant="caption"
        color="textSecondary"
        allowFontScaling={false}
        style={styles.hourLabel}
      >
        {formatHour(minuteOfDay)}
      </AppText>
      <View style={styles.hourLine} />
    </View>
  ));
}

/** Marks the current time while it is within the hours of `scale`. */
export function NowLine({ scale }) {
  const styles = useStyles();
  const now = useNow();
  if (now.getHours() < scale.startHour || now.getHours() >= scale.endHour) return null;

  const top = getMinuteTop(toWallClock(now).minuteOfDay, scale);

  return (
    <View testID="nowLine" style={[styles.row, { top }]}>
      <View style={styles.nowDot} />
      <View style={styles.nowLine} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    position: 'absolute',
    left: 0,
    right: 0,
    height: ROW_HEIGHT,
    marginTop: -ROW_HEIGHT / 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  hourLabel: { width: HOUR_LABEL_WIDTH, paddingLeft: 3, fontSize: 10, lineHeight: ROW_HEIGHT },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
  nowDot: {
    width: NOW_DOT_SIZE,
    height: NOW_DOT_SIZE,
    marginLeft: HOUR_LABEL_WIDTH - NOW_DOT_SIZE + 1,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.accent,
  },
  nowLine: { flex: 1, height: 2, backgroundColor: colors.accent },
}));

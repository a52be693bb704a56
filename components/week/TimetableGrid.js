import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { MINUTES_PER_HOUR } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { TimetableColumn } from './TimetableColumn';
import { HOUR_LABEL_WIDTH } from './timetableGeometry';

const HOUR_LABEL_HEIGHT = 14;

// Positioned from the bottom, because exams without a time add rows at the top.
function HourLines({ startHour, endHour, hourHeight }) {
  const styles = useStyles();
  const { formatHour } = useFormatter();
  const hours = Array.from({ length: endHour - startHour + 1 }, (_, index) => startHour + index);

  return hours.map((hour) => (
    <View
      key={hour}
      aria-hidden
      style={[styles.hour, { bottom: (endHour - hour) * hourHeight - HOUR_LABEL_HEIGHT / 2 }]}
    >
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        allowFontScaling={false}
        style={styles.hourLabel}
      >
        {formatHour(hour * MINUTES_PER_HOUR)}
      </AppText>
      <View style={styles.hourLine} />
    </View>
  ));
}

/** The `days` of `buildWeekTimetable` over the lines of the hours. Each column takes `handlers`. */
export function TimetableGrid({ days, scale, ...handlers }) {
  const styles = useStyles();

  return (
    <View style={styles.grid}>
      <HourLines {...scale} />
      {days.map((day, columnIndex) => (
        <TimetableColumn key={columnIndex} day={day} scale={scale} {...handlers} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  grid: { flexDirection: 'row', paddingLeft: HOUR_LABEL_WIDTH },
  hour: { position: 'absolute', left: 0, right: 0, flexDirection: 'row', alignItems: 'center' },
  hourLabel: { width: HOUR_LABEL_WIDTH, fontSize: 11, lineHeight: HOUR_LABEL_HEIGHT },
  hourLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));

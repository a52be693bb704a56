import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { FONTS, SPACING, TYPOGRAPHY } from '../../../theme/tokens';
import { WEEKDAYS } from '../../../utils/dates';
import { listHourMinutes } from '../../../utils/timeRanges';
import { AppText } from '../../ui/AppText';
import { HOUR_LABEL_WIDTH, MAX_LABEL_SCALE, getMinuteOffset } from './gridGeometry';

const LABEL_PROPS = {
  variant: 'label',
  color: 'textSecondary',
  isCentered: true,
  maxFontSizeMultiplier: MAX_LABEL_SCALE,
};

export function WeekdayLabels() {
  const { formatWeekday } = useFormatter();
  const nameWidth = useHasLargeText() ? 'narrow' : 'short';

  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAYS.map((weekday) => (
        <AppText key={weekday} {...LABEL_PROPS} style={styles.weekday}>
          {formatWeekday(weekday, nameWidth)}
        </AppText>
      ))}
    </View>
  );
}

export function HourLabels({ gridRange }) {
  const { formatHour } = useFormatter();

  return (
    <View aria-hidden style={styles.hours}>
      {listHourMinutes(gridRange).map((minuteOfDay) => (
        <AppText
          key={minuteOfDay}
          {...LABEL_PROPS}
          style={[styles.hour, { top: getMinuteOffset(minuteOfDay, gridRange) }]}
        >
          {formatHour(minuteOfDay)}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  weekdays: {
    flexDirection: 'row',
    paddingLeft: HOUR_LABEL_WIDTH,
    paddingTop: SPACING.md,
  },
  weekday: { flex: 1 },
  hours: { width: HOUR_LABEL_WIDTH },
  hour: {
    position: 'absolute',
    width: '100%',
    marginTop: -TYPOGRAPHY.label.lineHeight / 2,
    fontFamily: FONTS.medium,
  },
});

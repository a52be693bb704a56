import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { getDayMenuTitle } from '../../services/dayChanges/dayChangeText';
import { MIN_TOUCH_TARGET, RADIUS } from '../../theme/tokens';
import { getWeekday, splitDateString } from '../../utils/dates';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';
import { HOUR_LABEL_WIDTH, MAX_FONT_SCALE } from './timetableGeometry';

function DayButton({ date, onOpenDayMenu }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatter = useFormatter();
  const today = useToday();
  const isToday = date === today;

  return (
    <Touchable
      label={getDayMenuTitle(date, today, { t, formatter })}
      onPress={() => onOpenDayMenu(date)}
      style={[styles.day, isToday && styles.today]}
    >
      <AppText
        variant="label"
        color={isToday ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatter.formatWeekday(getWeekday(date), 'narrow')}
      </AppText>
      <AppText
        variant="bodyStrong"
        color={isToday ? 'accent' : 'text'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {splitDateString(date).day}
      </AppText>
    </Touchable>
  );
}

/** The heads of the timetable's columns. Each opens its day's menu. */
export function WeekDayButtons({ days, onOpenDayMenu }) {
  const styles = useStyles();

  return (
    <View style={styles.row}>
      {days.map(({ date }, columnIndex) => (
        <DayButton key={columnIndex} date={date} onOpenDayMenu={onOpenDayMenu} />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', paddingLeft: HOUR_LABEL_WIDTH },
  day: {
    flex: 1,
    minHeight: MIN_TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  today: { backgroundColor: colors.accentMuted },
}));

import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { SPACING } from '../../theme/tokens';
import { WEEKDAYS, addMonthsToDate, getMonthStart, listWeekdaysFrom } from '../../utils/dates';
import { AppText } from './AppText';
import { Card } from './Card';
import { IconButton } from './IconButton';

const SWIPE_DISTANCE = 32;
const SCROLL_DISTANCE = 16;

// The library reads its theme once. This one holds no colour, so a theme change needs no remount.
const LIBRARY_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };

// The library's own header has unlabelled arrows.
function EmptyHeader() {
  return null;
}

function WeekdayNames() {
  const { locale, formatWeekday } = useFormatter();

  return (
    <View aria-hidden style={styles.weekdays}>
      {listWeekdaysFrom(locale.firstWeekday).map((weekday) => (
        <AppText key={weekday} variant="label" color="textSecondary" isCentered style={styles.fill}>
          {formatWeekday(weekday, 'narrow')}
        </AppText>
      ))}
    </View>
  );
}

/**
 * The month that contains `visibleDate`, paged by arrows or a swipe. `dayComponent` renders a
 * `CalendarDay`; it and `markedDates`, `minDate` and `maxDate` are react-native-calendars props.
 */
export function MonthCalendar({
  visibleDate,
  onVisibleDateChange,
  onSelect,
  headerAction,
  style,
  ...calendarProps
}) {
  const { t } = useTranslation();
  const { locale, formatMonthAndYear } = useFormatter();
  const { screenReader } = useServices();
  const monthStart = getMonthStart(visibleDate);
  const handleDayPress = (day) => onSelect(day.dateString);

  function changeMonth(delta) {
    const nextMonthStart = addMonthsToDate(monthStart, delta);
    onVisibleDateChange(nextMonthStart);
    screenReader.announce(formatMonthAndYear(nextMonthStart));
  }

  const swipeGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-SWIPE_DISTANCE, SWIPE_DISTANCE])
    .failOffsetY([-SCROLL_DISTANCE, SCROLL_DISTANCE])
    .onEnd((event, isCompleted) => {
      if (isCompleted) changeMonth(event.translationX < 0 ? 1 : -1);
    });

  return (
    <Card style={[styles.card, style]}>
      <View style={styles.header}>
        <AppText role="heading" variant="bodyStrong" style={styles.fill}>
          {formatMonthAndYear(monthStart)}
        </AppText>
        {headerAction}
        <IconButton
          icon={ChevronLeft}
          isRepeatable
          variant="plain"
          label={t('common.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon={ChevronRight}
          isRepeatable
          variant="plain"
          label={t('common.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <WeekdayNames />
      <GestureDetector gesture={swipeGesture}>
        <View collapsable={false}>
          <Calendar
            // Changing `initialDate` instead would render each month twice.
            key={monthStart}
            current={monthStart}
            // The library counts Sunday as 0.
            firstDay={locale.firstWeekday % WEEKDAYS.length}
            theme={LIBRARY_THEME}
            customHeader={EmptyHeader}
            hideExtraDays
            disableMonthChange
            onDayPress={handleDayPress}
            {...calendarProps}
          />
        </View>
      </GestureDetector>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingTop: 2, paddingBottom: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: SPACING.md },
  // Matches the library's horizontal padding.
  weekdays: { flexDirection: 'row', paddingHorizontal: 5, paddingBottom: SPACING.xs },
  fill: { flex: 1 },
});

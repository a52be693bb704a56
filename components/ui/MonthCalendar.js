import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { useFormatter } from '../../hooks/useFormatter';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { WEEKDAYS, addMonthsToDate, getMonthStart, listWeekdaysFrom } from '../../utils/dates';
import { AppText } from './AppText';
import { Card } from './Card';
import { PagerHeader } from './PagerHeader';
import { SwipePager } from './SwipePager';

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

  return (
    <Card style={[styles.card, style]}>
      <PagerHeader
        title={formatMonthAndYear(monthStart)}
        action={headerAction}
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        onPage={changeMonth}
      />
      <WeekdayNames />
      <SwipePager onPage={changeMonth}>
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
      </SwipePager>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: SPACING.xs, paddingTop: 2, paddingBottom: SPACING.sm },
  // Matches the library's horizontal padding.
  weekdays: { flexDirection: 'row', paddingHorizontal: 5, paddingBottom: SPACING.xs },
  fill: { flex: 1 },
});

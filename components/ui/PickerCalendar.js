import { useState } from 'react';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { getMonthRange, containsDate } from '../../utils/dateRanges';
import { listDates } from '../../utils/dates';
import { CalendarDay } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';

function getMarking(date, { selectedRange, selectedDates = [], daysOff = [], minDate, maxDate }) {
  const isInRange = Boolean(selectedRange) && containsDate(selectedRange, date);
  return {
    selected: isInRange || selectedDates.includes(date),
    isInterior: isInRange && selectedRange.startDate < date && date < selectedRange.endDate,
    isDayOff: daysOff.includes(date),
    // The calendar's own `state` is never 'disabled' for today.
    isOutOfRange: date < minDate || date > maxDate,
  };
}

function markVisibleDates(visibleDate, marks) {
  const { startDate, endDate } = getMonthRange(visibleDate);
  return Object.fromEntries(
    listDates(startDate, endDate).map((date) => [date, getMarking(date, marks)]),
  );
}

function PickerDay({ date, marking = {}, onPress }) {
  const { t } = useTranslation();
  const { formatLongDate } = useFormatter();
  const styles = useStyles();
  const { selected = false, isInterior = false, isDayOff = false, isOutOfRange } = marking;
  const dateText = formatLongDate(date.dateString);

  return (
    <CalendarDay
      date={date.dateString}
      label={isDayOff ? t('availability.daysOff.alreadyOff', { date: dateText }) : dateText}
      isSelected={selected && !isInterior}
      aria-selected={selected}
      disabled={isOutOfRange}
      onPress={() => onPress(date)}
      style={[isDayOff && styles.dayOff, isInterior && styles.interiorDay]}
    >
      {isDayOff && <View style={styles.strikeLine} />}
    </CalendarDay>
  );
}

/**
 * A `MonthCalendar` that shows `selectedRange` or the separate `selectedDates`, and strikes out
 * `daysOff`. With no selection it opens at `initialDate`.
 */
export function PickerCalendar({
  selectedRange,
  selectedDates,
  daysOff,
  initialDate,
  minDate,
  maxDate,
  ...calendarProps
}) {
  const styles = useStyles();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(
    selectedRange?.startDate ?? selectedDates?.[0] ?? initialDate ?? today,
  );
  const marks = { selectedRange, selectedDates, daysOff, minDate, maxDate };

  return (
    <MonthCalendar
      visibleDate={visibleDate}
      onVisibleDateChange={setVisibleDate}
      markedDates={markVisibleDates(visibleDate, marks)}
      minDate={minDate}
      maxDate={maxDate}
      dayComponent={PickerDay}
      style={styles.calendar}
      {...calendarProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  // The height of a six-week month, so that the arrows do not move between months.
  calendar: { minHeight: 344 },
  interiorDay: { backgroundColor: colors.accentMuted },
  dayOff: { backgroundColor: colors.surfaceMuted },
  strikeLine: {
    position: 'absolute',
    width: 26,
    height: 1.5,
    backgroundColor: colors.textSecondary,
  },
}));

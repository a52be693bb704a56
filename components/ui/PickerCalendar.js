import { useState } from 'react';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { getMonthRange, containsDate } from '../../utils/dateRanges';
import { listDates } from '../../utils/dates';
import { CalendarDay } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';

function markVisibleDates(selectedRange, visibleDate) {
  const month = getMonthRange(visibleDate);
  const { startDate, endDate } = selectedRange;
  return Object.fromEntries(
    listDates(month.startDate, month.endDate)
      .filter((date) => containsDate(selectedRange, date))
      .map((date) => [date, { selected: true, isInterior: startDate < date && date < endDate }]),
  );
}

function PickerDay({ date, state, marking = {}, onPress }) {
  const { formatLongDate } = useFormatter();
  const styles = useStyles();
  const { selected = false, isInterior = false } = marking;

  return (
    <CalendarDay
      date={date.dateString}
      label={formatLongDate(date.dateString)}
      isSelected={selected && !isInterior}
      aria-selected={selected}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={isInterior && styles.interiorDay}
    />
  );
}

/** A `MonthCalendar` that shows `selectedRange`. While that is null it opens at `initialDate`. */
export function PickerCalendar({ selectedRange, initialDate, ...calendarProps }) {
  const styles = useStyles();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(selectedRange?.startDate ?? initialDate ?? today);

  return (
    <MonthCalendar
      visibleDate={visibleDate}
      onVisibleDateChange={setVisibleDate}
      markedDates={selectedRange ? markVisibleDates(selectedRange, visibleDate) : undefined}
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
}));

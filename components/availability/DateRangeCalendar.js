import { useState } from 'react';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { containsDate, selectRangeDate } from '../../services/availability/dateRanges';
import { addMonthsToDate, getMonthStart, listDates } from '../../utils/dates';
import { CalendarDay } from '../ui/CalendarDay';
import { MonthCalendar } from '../ui/MonthCalendar';

function markVisibleDates(dateRange, visibleDate) {
  const monthStart = getMonthStart(visibleDate);
  const selectedDates = listDates(monthStart, addMonthsToDate(monthStart, 1)).filter((date) =>
    containsDate(dateRange, date),
  );
  return Object.fromEntries(
    selectedDates.map((date) => [
      date,
      { selected: true, isInterior: dateRange.startDate < date && date < dateRange.endDate },
    ]),
  );
}

function RangeDay({ date, state, marking, onPress }) {
  const { formatLongDate } = useFormatter();
  const styles = useStyles();

  return (
    <CalendarDay
      date={date.dateString}
      label={formatLongDate(date.dateString)}
      isSelected={Boolean(marking?.selected) && !marking.isInterior}
      aria-selected={Boolean(marking?.selected)}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
      style={marking?.isInterior && styles.interiorDay}
    />
  );
}

/** Picks `dateRange`, which may be null, from today on: the first day, then optionally the last. */
export function DateRangeCalendar({ dateRange, onChange }) {
  const styles = useStyles();
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(dateRange?.startDate ?? today);

  return (
    <MonthCalendar
      visibleDate={visibleDate}
      onVisibleDateChange={setVisibleDate}
      markedDates={dateRange ? markVisibleDates(dateRange, visibleDate) : undefined}
      minDate={today}
      dayComponent={RangeDay}
      onSelect={(date) => onChange(selectRangeDate(dateRange, date))}
      style={styles.calendar}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  // The height of a six-week month, so that the arrows do not move between months.
  calendar: { minHeight: 350 },
  interiorDay: { backgroundColor: colors.accentMuted },
}));

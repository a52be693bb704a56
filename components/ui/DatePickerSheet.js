import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { BottomSheet } from './BottomSheet';
import { CalendarDay } from './CalendarDay';
import { MonthCalendar } from './MonthCalendar';

function PickerDay({ date, state, marking, onPress }) {
  const { formatLongDate } = useFormatter();

  return (
    <CalendarDay
      date={date.dateString}
      label={formatLongDate(date.dateString)}
      isSelected={Boolean(marking?.selected)}
      disabled={state === 'disabled'}
      onPress={() => onPress(date)}
    />
  );
}

/** A calendar in a sheet. Tapping a day calls `onSelect` with its date string and closes it. */
export function DatePickerSheet({ sheet, title, value, initialDate, minDate, maxDate, onSelect }) {
  const today = useToday();
  const [visibleDate, setVisibleDate] = useState(value ?? initialDate ?? today);

  function selectDate(date) {
    onSelect(date);
    sheet.close();
  }

  return (
    <BottomSheet sheet={sheet} title={title}>
      <MonthCalendar
        visibleDate={visibleDate}
        onVisibleDateChange={setVisibleDate}
        markedDates={value ? { [value]: { selected: true } } : undefined}
        minDate={minDate}
        maxDate={maxDate}
        dayComponent={PickerDay}
        onSelect={selectDate}
        style={styles.calendar}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  // The height of a six-week month, so that the arrows do not move between months.
  calendar: { minHeight: 350 },
});

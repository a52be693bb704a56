import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useNow';
import { buildAgendaItems } from '../../services/sessions/agenda';
import { buildMonthMarkings } from '../../services/sessions/buildMonthMarkings';
import { SCREEN_CONTENT_PADDING, SPACING } from '../../theme/tokens';
import { getMonthStart } from '../../utils/dates';
import { DayHeader } from '../sessions/DayHeader';
import { TodayButton } from '../sessions/TodayButton';
import { MonthCalendar } from '../ui/MonthCalendar';
import { AgendaRow } from './AgendaRow';
import { PlanDay } from './PlanDay';

/** The month view, with the chosen day beneath it. */
export function PlanCalendar({
  notices,
  footer,
  selectedDate,
  onSelectDate,
  onAddSession,
  onEditSession,
  onOpenDayMenu,
}) {
  const today = useToday();
  const subjects = useAppStore((state) => state.subjects);
  const sessions = useAppStore((state) => state.sessions);
  const exams = useAppStore((state) => state.exams);
  const exceptions = useAppStore((state) => state.availabilityExceptions);

  const monthStart = getMonthStart(selectedDate);
  const markings = buildMonthMarkings({ visibleDate: monthStart, subjects, sessions, exams });
  const [dayHeader, ...dayRows] = buildAgendaItems({
    dates: [selectedDate],
    sessions,
    exams,
    exceptions,
  });

  function selectMonth(nextMonthStart) {
    onSelectDate(nextMonthStart === getMonthStart(today) ? today : nextMonthStart);
  }

  return (
    <ScrollView contentContainerStyle={styles.content}>
      {notices}
      <MonthCalendar
        visibleDate={monthStart}
        onVisibleDateChange={selectMonth}
        markedDates={{ ...markings, [selectedDate]: { ...markings[selectedDate], selected: true } }}
        dayComponent={PlanDay}
        onSelect={onSelectDate}
        headerAction={selectedDate !== today && <TodayButton onSelectDate={onSelectDate} />}
      />
      <DayHeader
        date={selectedDate}
        summary={dayHeader.summary}
        onOpenDayMenu={onOpenDayMenu}
        onAddSession={onAddSession}
      />
      <View>
        {dayRows.map((item) => (
          <AgendaRow key={item.key} item={item} onEditSession={onEditSession} />
        ))}
      </View>
      {footer}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, ...SCREEN_CONTENT_PADDING },
});

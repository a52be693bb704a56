import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useNow';
import { buildAgendaItems } from '../../services/sessions/agenda';
import { buildMonthMarkings } from '../../services/sessions/buildMonthMarkings';
import { SPACING } from '../../theme/tokens';
import { getMonthStart } from '../../utils/dates';
import { DayHeader } from '../sessions/DayHeader';
import { MonthCalendar } from '../ui/MonthCalendar';
import { SCREEN_CONTENT_PADDING } from '../ui/Screen';
import { TextButton } from '../ui/TextButton';
import { AgendaRow } from './AgendaRow';
import { PlanDay } from './PlanDay';
import { PlanNotices } from './PlanNotices';
import { SeasonFinishedCard } from './SeasonFinishedCard';

/** The month view, with the chosen day beneath it. */
export function PlanCalendar({
  onRegenerate,
  selectedDate,
  visibleDate,
  onSelectDate,
  onVisibleDateChange,
  onAddSession,
  onEditSession,
}) {
  const { t } = useTranslation();
  const today = useToday();
  const subjects = useAppStore((state) => state.subjects);
  const sessions = useAppStore((state) => state.sessions);
  const exams = useAppStore((state) => state.exams);

  const markings = buildMonthMarkings({ visibleDate, subjects, sessions, exams });
  const [dayHeader, ...dayRows] = buildAgendaItems({ dates: [selectedDate], sessions, exams });
  const isShowingToday =
    selectedDate === today && getMonthStart(visibleDate) === getMonthStart(today);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <PlanNotices onRegenerate={onRegenerate} />
      <MonthCalendar
        visibleDate={visibleDate}
        onVisibleDateChange={onVisibleDateChange}
        markedDates={{ ...markings, [selectedDate]: { ...markings[selectedDate], selected: true } }}
        dayComponent={PlanDay}
        onSelect={onSelectDate}
        headerAction={
          !isShowingToday && (
            <TextButton
              label={t('format.today')}
              accessibilityLabel={t('plan.backToToday')}
              onPress={() => onSelectDate(today)}
              style={styles.todayButton}
            />
          )
        }
      />
      <DayHeader date={selectedDate} summary={dayHeader.summary} onAddSession={onAddSession} />
      <View>
        {dayRows.map((item) => (
          <AgendaRow key={item.key} item={item} onEditSession={onEditSession} />
        ))}
      </View>
      <SeasonFinishedCard />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, ...SCREEN_CONTENT_PADDING },
  todayButton: { marginHorizontal: SPACING.sm },
});

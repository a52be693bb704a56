import { ScrollView, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import { buildWeekTimetable } from '../../services/week/buildWeekTimetable';
import { selectPlanRecords } from '../../store/selectPlanInput';
import { SCREEN_CONTENT_PADDING, SPACING } from '../../theme/tokens';
import { containsDate, getWeekRange } from '../../utils/dateRanges';
import { WEEKDAYS, addDaysToDate } from '../../utils/dates';
import { TodayButton } from '../sessions/TodayButton';
import { AppText } from '../ui/AppText';
import { CardSegment } from '../ui/Card';
import { PagerHeader } from '../ui/PagerHeader';
import { SwipePager } from '../ui/SwipePager';
import { createScale } from './timetableGeometry';
import { TimetableGrid } from './TimetableGrid';
import { WeekDayButtons } from './WeekDayButtons';

/** The timetable of the week that contains `selectedDate`, between `notices` and `footer`. */
export function WeekView({
  notices,
  footer,
  selectedDate,
  onSelectDate,
  onAddSession,
  onEditSession,
  onOpenDayMenu,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { locale, formatDateRange, formatDuration } = useFormatter();
  const { screenReader } = useServices();
  const today = useToday();
  const records = useAppStore(useShallow(selectPlanRecords));

  const weekRange = getWeekRange(selectedDate, locale.firstWeekday);
  const timetable = buildWeekTimetable(weekRange, records);
  const isCurrentWeek = containsDate(weekRange, today);
  const isEmpty = timetable.totalMinutes === 0;

  function changeWeek(delta) {
    const date = addDaysToDate(selectedDate, delta * WEEKDAYS.length);
    const { startDate, endDate } = getWeekRange(date, locale.firstWeekday);
    onSelectDate(date);
    screenReader.announce(formatDateRange(startDate, endDate));
  }

  return (
    <ScrollView stickyHeaderIndices={[1]} contentContainerStyle={styles.content}>
      <View style={styles.cards}>
        {notices}
        {/* An empty view adds a gap beside a card, and none when there is no card. */}
        <View />
      </View>
      <View style={styles.stickyHeader}>
        <CardSegment isFirst style={styles.header}>
          <PagerHeader
            title={formatDateRange(weekRange.startDate, weekRange.endDate)}
            detail={!isEmpty && formatDuration(timetable.totalMinutes)}
            action={!isCurrentWeek && <TodayButton onSelectDate={onSelectDate} />}
            previousLabel={t('week.previous')}
            nextLabel={t('week.next')}
            onPage={changeWeek}
          />
          <WeekDayButtons days={timetable.days} onOpenDayMenu={onOpenDayMenu} />
        </CardSegment>
      </View>
      <CardSegment isLast style={styles.body}>
        {isEmpty && (
          <AppText variant="caption" color="textSecondary" isCentered style={styles.emptyText}>
            {t('week.empty')}
          </AppText>
        )}
        <SwipePager onPage={changeWeek} style={styles.pager}>
          <TimetableGrid
            days={timetable.days}
            scale={createScale(timetable)}
            isCurrentWeek={isCurrentWeek}
            onAddSession={onAddSession}
            onEditSession={onEditSession}
            onOpenDayMenu={onOpenDayMenu}
          />
        </SwipePager>
      </CardSegment>
      <View style={styles.cards}>
        <View />
        {footer}
      </View>
    </ScrollView>
  );
}

const useStyles = createStylesHook((colors) => ({
  content: { flexGrow: 1, ...SCREEN_CONTENT_PADDING },
  cards: { gap: SPACING.md },
  stickyHeader: { backgroundColor: colors.background },
  // The header is sticky, so it draws the divider.
  header: { borderBottomWidth: 1, gap: 2, padding: SPACING.xs, paddingTop: 6 },
  body: {
    borderTopWidth: 0,
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  pager: { flexGrow: 1 },
  emptyText: { paddingHorizontal: SPACING.md },
}));

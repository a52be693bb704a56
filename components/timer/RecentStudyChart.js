import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { SPACING } from '../../theme/tokens';
import { getWeekday } from '../../utils/dates';
import { MINUTES_PER_HOUR } from '../../utils/times';
import { AppText } from '../ui/AppText';

const BAR_HEIGHT = 64;
const MIN_SEGMENT_HEIGHT = 4;
const SEGMENT_GAP = 2;

// Seven columns leave no room for larger letters.
const MAX_FONT_SCALE = 1.5;

function DayColumn({ day, scaleMinutes, isToday }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getSubjectColor } = useTheme();
  const { formatDuration, formatList, formatWeekday } = useFormatter();
  const weekday = getWeekday(day.date);
  const totalsText = formatList(
    day.subjectTotals.map(({ subject, minutes }) => `${subject.name} ${formatDuration(minutes)}`),
  );

  const getSegmentStyle = ({ subject, minutes }) => ({
    height: Math.max(MIN_SEGMENT_HEIGHT, (minutes / scaleMinutes) * BAR_HEIGHT - SEGMENT_GAP),
    backgroundColor: getSubjectColor(subject.colour),
  });

  return (
    <View
      accessible
      role="img"
      aria-label={`${formatWeekday(weekday)}, ${totalsText || t('timer.recent.noStudy')}`}
      style={styles.column}
    >
      <View style={styles.bar}>
        {day.subjectTotals.map((total) => (
          <View key={total.subject.id} style={[styles.segment, getSegmentStyle(total)]} />
        ))}
        {day.minutes === 0 && <View style={[styles.segment, styles.emptySegment]} />}
      </View>
      <AppText
        variant="label"
        color={isToday ? 'accent' : 'textSecondary'}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {formatWeekday(weekday, 'narrow')}
      </AppText>
    </View>
  );
}

/** One bar for each of `days`, stacked by subject. `days` come from `listRecentDays`. */
export function RecentStudyChart({ days }) {
  const styles = useStyles();
  const scaleMinutes = Math.max(MINUTES_PER_HOUR, ...days.map((day) => day.minutes));

  return (
    <View style={styles.chart}>
      {days.map((day) => (
        <DayColumn
          key={day.date}
          day={day}
          scaleMinutes={scaleMinutes}
          isToday={day === days.at(-1)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  chart: { flexGrow: 3, flexBasis: 120, flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, alignItems: 'center', gap: SPACING.xs },
  bar: { minHeight: BAR_HEIGHT, flexDirection: 'column-reverse', gap: SEGMENT_GAP },
  segment: { width: 14, borderRadius: 4 },
  emptySegment: { height: MIN_SEGMENT_HEIGHT, backgroundColor: colors.border },
}));

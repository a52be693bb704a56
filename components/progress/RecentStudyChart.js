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

// Larger letters would overflow the seven columns.
const MAX_FONT_SCALE = 1.5;

function DayColumn({ day, scaleMinutes, isToday }) {
  const styles = useStyles();
  const { getSubjectColor } = useTheme();
  const { formatWeekday } = useFormatter();
  const weekday = getWeekday(day.date);

  const getSegmentStyle = ({ subject, studiedMinutes }) => ({
    height: Math.max(
      MIN_SEGMENT_HEIGHT,
      (studiedMinutes / scaleMinutes) * BAR_HEIGHT - SEGMENT_GAP,
    ),
    backgroundColor: getSubjectColor(subject.colour),
  });

  return (
    <View style={styles.column}>
      <View style={styles.bar}>
        {day.subjectRows.map((row) => (
          <View key={row.subject.id} style={[styles.segment, getSegmentStyle(row)]} />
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

/** One bar for each of `days`, stacked by subject. `describeRecentDay` gives their text. */
export function RecentStudyChart({ days }) {
  const styles = useStyles();
  const scaleMinutes = Math.max(MINUTES_PER_HOUR, ...days.map((day) => day.minutes));

  return (
    <View aria-hidden style={styles.chart}>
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

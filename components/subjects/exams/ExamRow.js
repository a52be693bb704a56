import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToday } from '../../../hooks/useNow';
import { SPACING } from '../../../theme/tokens';
import { splitDateString } from '../../../utils/dates';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

function DateTile({ date }) {
  const { formatMonthName } = useFormatter();
  const today = useToday();
  const { year, day } = splitDateString(date);

  return (
    <View style={styles.dateTile}>
      <AppText variant="numeral" color={date < today ? 'textSecondary' : 'text'} style={styles.day}>
        {day}
      </AppText>
      <AppText variant="overline" color="textSecondary">
        {formatMonthName(date, 'short')}
      </AppText>
      {year !== splitDateString(today).year && (
        <AppText variant="label" color="textSecondary">
          {year}
        </AppText>
      )}
    </View>
  );
}

/**
 * An exam's date, title, time, duration and location, as one button. `children` are further lines,
 * and `extraLabels` their texts for the accessible name.
 */
export function ExamRow({ exam, extraLabels = [], onPress, children }) {
  const { formatDetails, formatDuration, formatLongDate, formatTime } = useFormatter();
  const isCompactLayout = useIsCompactLayout();
  const details = formatDetails([
    exam.startTime && formatTime(exam.startTime),
    exam.durationMin && formatDuration(exam.durationMin),
    exam.location,
  ]);
  const labelParts = [exam.title, formatLongDate(exam.date), details, ...extraLabels];

  return (
    <Touchable label={labelParts.filter(Boolean).join(', ')} onPress={onPress} style={styles.row}>
      <DateTile date={exam.date} />
      <View style={styles.text}>
        <AppText variant="bodyStrong">{exam.title}</AppText>
        {Boolean(details) && (
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        )}
        {children}
      </View>
      {!isCompactLayout && <Icon icon={ChevronRight} color="textSecondary" size={18} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.card,
    paddingVertical: 10,
  },
  dateTile: { minWidth: 40, alignItems: 'center' },
  day: { fontSize: 26, lineHeight: 28 },
  text: { flex: 1, gap: 2 },
});

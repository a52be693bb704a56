import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { DateTile } from '../../ui/DateTile';
import { Icon } from '../../ui/Icon';
import { Touchable } from '../../ui/Touchable';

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
  text: { flex: 1, gap: 2 },
});

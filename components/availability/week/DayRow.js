import { View } from 'react-native';

import { createStylesHook } from '../../../hooks/createStylesHook';
import { useFormatter } from '../../../hooks/useFormatter';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeRange, describeSelection } from '../../../services/availability/availabilityText';
import * as icons from '../../../theme/icons';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { Chip, ChipGroup } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { TextButton } from '../../ui/TextButton';

const MAX_INLINE_RANGE_COUNT = 2;

function RangeChips({ weekday, ranges, onEdit }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();

  if (ranges.length === 0) {
    return <AppText color="textSecondary">{t('availability.list.emptyDay')}</AppText>;
  }

  return (
    <ChipGroup>
      {ranges.map((range) => (
        <Chip
          key={range.startMinute}
          label={describeRange(range, formatter)}
          accessibilityLabel={describeSelection({ weekdays: [weekday], range }, formatter)}
          onPress={() => onEdit(range)}
          style={styles.range}
        />
      ))}
    </ChipGroup>
  );
}

/** One day of the List view: its `ranges`, each a button, and the buttons to copy and add. */
export function DayRow({ weekday, ranges, onAdd, onEdit, onCopy }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFormatter();
  const styles = useStyles();
  const isStacked = useIsCompactLayout() || ranges.length > MAX_INLINE_RANGE_COUNT;
  const day = formatWeekday(weekday);
  const rangeChips = <RangeChips weekday={weekday} ranges={ranges} onEdit={onEdit} />;

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        <AppText role="heading" aria-label={day} variant="bodyStrong" style={styles.dayName}>
          {formatWeekday(weekday, 'short')}
        </AppText>
        <View style={styles.inlineRanges}>{!isStacked && rangeChips}</View>
        {ranges.length > 0 && (
          <TextButton
            label={t('availability.copy.shortTitle')}
            accessibilityLabel={t('availability.copy.open', { day })}
            onPress={onCopy}
          />
        )}
        <IconButton
          icon={icons.plus}
          variant="plain"
          color="accent"
          label={t('availability.list.add', { day })}
          onPress={onAdd}
        />
      </View>
      {isStacked && <View style={styles.stackedRanges}>{rangeChips}</View>}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  container: { padding: SPACING.xs, paddingLeft: SPACING.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  dayName: { minWidth: 40 },
  inlineRanges: { flex: 1, paddingVertical: 6 },
  stackedRanges: { paddingBottom: SPACING.sm },
  range: { borderColor: colors.accentMuted, backgroundColor: colors.accentMuted },
}));

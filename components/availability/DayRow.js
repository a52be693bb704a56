import Copy from 'lucide-react-native/icons/copy';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { describeRange, describeSelection } from '../../services/availability/availabilityText';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Chip, ChipGroup } from '../ui/Chip';
import { IconButton } from '../ui/IconButton';

/** One day of the List view: its `ranges`, each a button, and the buttons to copy and add. */
export function DayRow({ weekday, ranges, onAdd, onEdit, onCopy }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const styles = useStyles();
  const isCompactLayout = useIsCompactLayout();
  const day = formatter.formatWeekday(weekday);
  const hasRanges = ranges.length > 0;

  return (
    <View style={styles.row}>
      <View style={isCompactLayout ? styles.stackedContent : styles.content}>
        <AppText role="heading" aria-label={day} variant="bodyStrong" style={styles.dayName}>
          {isCompactLayout ? day : formatter.formatWeekday(weekday, 'short')}
        </AppText>
        {hasRanges ? (
          <ChipGroup style={styles.ranges}>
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
        ) : (
          <AppText color="textSecondary">{t('availability.list.emptyDay')}</AppText>
        )}
      </View>
      {hasRanges && (
        <IconButton
          icon={Copy}
          variant="plain"
          label={t('availability.copy.open', { day })}
          onPress={onCopy}
        />
      )}
      <IconButton
        icon={Plus}
        variant="plain"
        color="accent"
        label={t('availability.list.add', { day })}
        onPress={onAdd}
      />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.card,
    paddingRight: SPACING.xs,
  },
  content: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stackedContent: { flex: 1, gap: SPACING.xs },
  dayName: { minWidth: 40 },
  ranges: { flexShrink: 1 },
  range: { borderColor: colors.accentMuted, backgroundColor: colors.accentMuted },
}));

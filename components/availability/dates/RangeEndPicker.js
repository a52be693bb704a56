import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { SPACING } from '../../../theme/tokens';
import { AppText } from '../../ui/AppText';
import { RadioCard } from '../../ui/RadioCard';

const END_NAMES = ['startDate', 'endDate'];

/** Shows both ends of `dateRange`, which may be null, and picks the one that a calendar moves. */
export function RangeEndPicker({ dateRange, activeEnd, onChange }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();

  return (
    <View role="radiogroup" aria-label={t('availability.daysOff.activeEnd')} style={styles.row}>
      {END_NAMES.map((endName) => {
        const label = t(`availability.dateRanges.${endName}`);
        const dateText = dateRange
          ? formatDate(dateRange[endName])
          : t('availability.dateRanges.placeholder');
        return (
          <RadioCard
            key={endName}
            label={`${label}, ${dateText}`}
            isSelected={endName === activeEnd}
            onPress={() => onChange(endName)}
            style={styles.card}
          >
            <AppText variant="caption" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="bodyStrong" color={dateRange ? 'text' : 'textSecondary'}>
              {dateText}
            </AppText>
          </RadioCard>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  card: { flex: 1, gap: 0 },
});

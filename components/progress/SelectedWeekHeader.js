import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { describeStudiedTime } from '../../services/progress/progressText';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';

/** The dates and total of the selected one of `weeks`, with buttons for its neighbours. */
export function SelectedWeekHeader({ weeks, selectedIndex, onSelect }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const week = weeks[selectedIndex];

  return (
    <View style={styles.header}>
      <View style={styles.text}>
        <AppText role="heading" variant="heading">
          {formatter.formatDateRange(week.startDate, week.endDate)}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {describeStudiedTime(week, { t, formatter })}
        </AppText>
      </View>
      <IconButton
        isRepeatable
        icon={icons.chevronLeft}
        label={t('progress.season.previousWeek')}
        disabled={selectedIndex === 0}
        onPress={() => onSelect(selectedIndex - 1)}
      />
      <IconButton
        isRepeatable
        icon={icons.chevronRight}
        label={t('progress.season.nextWeek')}
        disabled={selectedIndex === weeks.length - 1}
        onPress={() => onSelect(selectedIndex + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  text: { flex: 1 },
});

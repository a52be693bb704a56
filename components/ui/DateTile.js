import { StyleSheet, View } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { splitDateString } from '../../utils/dates';
import { AppText } from './AppText';

/** The day of `date` above its month, and its year when that is not the current one. */
export function DateTile({ date }) {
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

const styles = StyleSheet.create({
  dateTile: { minWidth: 40, alignItems: 'center' },
  day: { fontSize: 26, lineHeight: 28 },
});

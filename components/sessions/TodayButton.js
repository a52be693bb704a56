import { StyleSheet } from 'react-native';

import { useToday } from '../../hooks/useNow';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { TextButton } from '../ui/TextButton';

/** The action of a `PagerHeader` that calls `onSelectDate` with today's date. */
export function TodayButton({ onSelectDate }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <TextButton
      label={t('format.today')}
      accessibilityLabel={t('plan.backToToday')}
      onPress={() => onSelectDate(today)}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginHorizontal: SPACING.sm },
});

import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { describeWeeklyTotal } from '../../../services/availability/availabilityText';
import { isWeekEmpty } from '../../../services/availability/week';
import { Badge } from '../../ui/Badge';

/** The free hours in the `week` field of the enclosing form. */
export function WeeklyTotalBadge() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const week = useWatch({ name: 'week' });

  return (
    <Badge
      label={describeWeeklyTotal(week, { t, formatter })}
      tone={isWeekEmpty(week) ? 'neutral' : 'accent'}
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  // With large text the badge wraps, so that the screen's title keeps its width.
  badge: { maxWidth: '45%' },
});

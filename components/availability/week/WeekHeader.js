import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { describeWeeklyTotal } from '../../../services/availability/availabilityText';
import { isWeekEmpty } from '../../../services/availability/week';
import { SPACING } from '../../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { StackHeader } from '../../ui/ScreenHeader';

// The window width, at a font scale of 1, below which the title and the total cannot share a row.
const MIN_SINGLE_ROW_WIDTH = 300;

/** A screen's `title`, with the free hours in the `week` field of the enclosing form. */
export function WeekHeader({ title }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const week = useWatch({ name: 'week' });
  const isStacked = width / fontScale < MIN_SINGLE_ROW_WIDTH;

  const totalBadge = (
    <Badge
      label={describeWeeklyTotal(week, { t, formatter })}
      tone={isWeekEmpty(week) ? 'neutral' : 'accent'}
      style={isStacked ? styles.stackedBadge : styles.inlineBadge}
    />
  );

  return (
    <>
      <StackHeader title={title}>{!isStacked && totalBadge}</StackHeader>
      {isStacked && totalBadge}
    </>
  );
}

const styles = StyleSheet.create({
  inlineBadge: { maxWidth: '45%' },
  stackedBadge: {
    flexShrink: 0,
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.sm,
  },
});

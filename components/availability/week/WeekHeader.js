import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../../hooks/useFormatter';
import { useHasLargeText } from '../../../hooks/useHasLargeText';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeWeeklyTotal } from '../../../services/availability/availabilityText';
import { isWeekEmpty } from '../../../services/availability/week';
import { SPACING } from '../../../theme/tokens';
import { Badge } from '../../ui/Badge';
import { StackHeader } from '../../ui/ScreenHeader';

/** A screen's `title`, with the free hours in the `week` field of the enclosing form. */
export function WeekHeader({ title }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const week = useWatch({ name: 'week' });
  const isStacked = useHasLargeText();
  const isCompactLayout = useIsCompactLayout();

  const totalBadge = (
    <Badge
      label={describeWeeklyTotal(week, { t, formatter })}
      tone={isWeekEmpty(week) ? 'neutral' : 'accent'}
      style={isStacked ? styles.stackedBadge : isCompactLayout && styles.compactBadge}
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
  // At 320 pt a wider badge would break the title within a word.
  compactBadge: { maxWidth: 96 },
  stackedBadge: {
    flexShrink: 0,
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.gutter,
    marginBottom: SPACING.sm,
  },
});

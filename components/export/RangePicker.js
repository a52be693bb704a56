import { StyleSheet } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useTranslation } from '../../hooks/useTranslation';
import { SPACING } from '../../theme/tokens';
import { moveRangeStart } from '../../utils/dateRanges';
import { Chip, ChipGroup } from '../ui/Chip';
import { Columns } from '../ui/Columns';
import { DateField } from '../ui/form/DateField';
import { Field } from '../ui/form/Field';

const RANGE_NAMES = ['thisWeek', 'thisMonth', 'wholePlan', 'custom'];

/**
 * Picks the dates to export. `range` holds the dates of `rangeName`, from which a custom range
 * starts. `onChange` receives `{ rangeName, customRange }` or `{ customRange }`.
 */
export function RangePicker({ rangeName, range, onChange }) {
  const { t } = useTranslation();
  const isCompactLayout = useIsCompactLayout();

  return (
    <>
      <Field label={t('export.dates')}>
        <ChipGroup role="radiogroup" aria-label={t('export.dates')}>
          {RANGE_NAMES.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`export.ranges.${name}`)}
              isSelected={name === rangeName}
              onPress={() => onChange({ rangeName: name, customRange: range })}
              style={[styles.chip, isCompactLayout && styles.compactChip]}
            />
          ))}
        </ChipGroup>
      </Field>
      {rangeName === 'custom' && (
        <Columns>
          <DateField
            label={t('export.startDate')}
            value={range.startDate}
            onChange={(startDate) => onChange({ customRange: moveRangeStart(range, startDate) })}
          />
          <DateField
            label={t('export.endDate')}
            value={range.endDate}
            minDate={range.startDate}
            onChange={(endDate) => onChange({ customRange: { ...range, endDate } })}
          />
        </Columns>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: SPACING.xs },
  compactChip: { flexBasis: '48%', paddingHorizontal: SPACING.md },
});

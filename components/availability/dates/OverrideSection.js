import { router } from 'expo-router';
import { useController } from 'react-hook-form';

import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitReporter } from '../../../hooks/useLimitReporter';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeWeeklyTotal } from '../../../services/availability/availabilityText';
import { validateOverrideCount } from '../../../services/availability/availabilityValidation';
import * as icons from '../../../theme/icons';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { DateRangeRow } from './DateRangeRow';
import { DateRangeSection } from './DateRangeSection';

const OVERRIDE_PATH = '/availability/override';

/** "Different hours": lists the `overrides` of the enclosing form and opens their editor. */
export function OverrideSection() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { screenReader } = useServices();
  const reportLimit = useLimitReporter();
  const removeSheet = useSheet();
  const { field } = useController({ name: 'overrides' });
  const overrides = field.value;

  function addOverride() {
    const error = validateOverrideCount(overrides, { t });
    if (error) reportLimit(error);
    else router.navigate(OVERRIDE_PATH);
  }

  function removeOverride() {
    field.onChange(overrides.filter(({ id }) => id !== removeSheet.payload.overrideId));
    screenReader.announce(t('availability.dateRanges.removed'));
  }

  const formatDates = ({ startDate, endDate }) => formatter.formatDateRange(startDate, endDate);

  const renderRow = (override) => (
    <DateRangeRow
      key={override.id}
      title={formatter.formatDetails([override.name, formatDates(override)])}
      endDate={override.endDate}
      icon={icons.calendarClock}
      details={[
        describeWeeklyTotal(override.week, { t, formatter }),
        t('availability.dailyMaximum', {
          duration: formatter.formatDuration(override.maxDailyMin),
        }),
      ]}
      removeLabel={t('availability.overrides.remove')}
      onEdit={() =>
        router.navigate({ pathname: OVERRIDE_PATH, params: { overrideId: override.id } })
      }
      onRemove={() => removeSheet.open({ overrideId: override.id })}
    />
  );

  return (
    <>
      <DateRangeSection
        title={t('availability.overrides.title')}
        dateRanges={overrides}
        renderRow={renderRow}
        addLabel={t('availability.overrides.add')}
        addHint={t('availability.overrides.addHint')}
        onAdd={addOverride}
      />
      <ConfirmSheet
        sheet={removeSheet}
        title={t('availability.overrides.removeTitle')}
        message={t('availability.overrides.removeMessage')}
        confirmLabel={t('availability.overrides.remove')}
        onConfirm={removeOverride}
      />
    </>
  );
}

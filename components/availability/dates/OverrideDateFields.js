import { useWatch } from 'react-hook-form';

import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeNesting } from '../../../services/availability/availabilityText';
import { validateOverrideDates } from '../../../services/availability/availabilityValidation';
import { AppText } from '../../ui/AppText';
import { Columns } from '../../ui/Columns';
import { DateField } from '../../ui/form/DateField';
import { Field } from '../../ui/form/Field';
import { FormField } from '../../ui/form/FormField';

function OverrideDateField({ name, ...dateFieldProps }) {
  const { t } = useTranslation();

  return (
    <FormField
      name={name}
      render={({ value, onChange, error }) => (
        <DateField
          label={t(`availability.dateRanges.${name}`)}
          placeholder={t('availability.dateRanges.placeholder')}
          value={value}
          // The error of a date that is set is `rangeError`.
          error={value ? undefined : error}
          onChange={onChange}
          {...dateFieldProps}
        />
      )}
    />
  );
}

/** Edits the first and last day in the enclosing form. They may nest with `overrides`. */
export function OverrideDateFields({ overrides }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [id, startDate, endDate] = useWatch({ name: ['id', 'startDate', 'endDate'] });
  const override = { id, startDate, endDate };
  // This error concerns both fields, so it spans them and shows as soon as either causes it.
  const rangeError = validateOverrideDates(override, overrides, { t, formatter });
  const isValid = Boolean(startDate && endDate && !rangeError);
  const nestingNote = isValid && describeNesting(override, overrides, { t, formatter });

  return (
    <Field error={rangeError}>
      <Columns>
        <OverrideDateField name="startDate" minDate={today} />
        <OverrideDateField name="endDate" initialDate={startDate} minDate={startDate ?? today} />
      </Columns>
      {nestingNote && (
        <AppText variant="caption" color="textSecondary">
          {nestingNote}
        </AppText>
      )}
    </Field>
  );
}

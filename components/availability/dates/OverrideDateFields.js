import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { validateOverrideDates } from '../../../services/availability/availabilityValidation';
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
          label={t(`availability.overrides.${name}`)}
          placeholder={t('availability.overrides.datePlaceholder')}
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

/** Edits the first and last day in the enclosing form. They may overlap none of `overrides`. */
export function OverrideDateFields({ overrides }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const [id, startDate, endDate] = useWatch({ name: ['id', 'startDate', 'endDate'] });
  // This error concerns both fields, so it spans them and shows as soon as either causes it.
  const rangeError = validateOverrideDates({ id, startDate, endDate }, overrides, { t, formatter });

  return (
    <Field error={rangeError}>
      <Columns>
        <OverrideDateField name="startDate" minDate={today} />
        <OverrideDateField name="endDate" initialDate={startDate} minDate={startDate ?? today} />
      </Columns>
    </Field>
  );
}

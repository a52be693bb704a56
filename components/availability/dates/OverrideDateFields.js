import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { validateOverrideDates } from '../../../services/availability/availabilityValidation';
import { Columns } from '../../ui/Columns';
import { DateField } from '../../ui/form/DateField';
import { Field } from '../../ui/form/Field';

function getRequiredError({ error }) {
  return error?.type === 'required' ? error.message : undefined;
}

/** Edits the first and last day in the enclosing form. They may overlap none of `overrides`. */
export function OverrideDateFields({ overrides }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const validateDates = (override) => validateOverrideDates(override, overrides, { t, formatter });
  const start = useController({
    name: 'startDate',
    rules: { required: t('availability.errors.startDateRequired') },
  });
  const end = useController({
    name: 'endDate',
    rules: {
      required: t('availability.errors.endDateRequired'),
      validate: (_endDate, override) => validateDates(override),
    },
  });
  // This error concerns both fields, so it spans them and shows as soon as either causes it.
  const rangeError = useWatch({ compute: validateDates });

  return (
    <Field error={rangeError}>
      <Columns>
        <DateField
          label={t('availability.overrides.startDate')}
          placeholder={t('availability.overrides.datePlaceholder')}
          value={start.field.value}
          minDate={today}
          error={getRequiredError(start.fieldState)}
          onChange={start.field.onChange}
        />
        <DateField
          label={t('availability.overrides.endDate')}
          placeholder={t('availability.overrides.datePlaceholder')}
          value={end.field.value}
          initialDate={start.field.value}
          minDate={start.field.value ?? today}
          error={getRequiredError(end.fieldState)}
          onChange={end.field.onChange}
        />
      </Columns>
    </Field>
  );
}

import { useState } from 'react';
import { FormProvider, useFormContext, useFormState, useWatch } from 'react-hook-form';

import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitReporter } from '../../../hooks/useLimitReporter';
import { useTranslation } from '../../../hooks/useTranslation';
import { createOverrideDraft } from '../../../services/availability/availabilityDraft';
import {
  validateOverrideCount,
  validateOverrideForm,
} from '../../../services/availability/availabilityValidation';
import { OVERRIDE_PRESETS } from '../../../services/availability/presets';
import { findById, upsertRecord } from '../../../utils/records';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { FormTextField } from '../../ui/form/FormField';
import { FormScreen } from '../../ui/form/FormScreen';
import { useValidatedForm } from '../../ui/form/useValidatedForm';
import { DailyMaximumStepper } from '../DailyMaximumStepper';
import { useEdgeOnlyBackSwipe } from '../useEdgeOnlyBackSwipe';
import { WeekField } from '../week/WeekField';
import { WeekHeader } from '../week/WeekHeader';
import { OverrideDateFields } from './OverrideDateFields';

/**
 * Edits the override with `overrideId`, or a new one, in a form of its own. Done copies it into the
 * availability draft; nothing is stored until that is saved.
 */
export function OverrideEditor({ overrideId }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const reportLimit = useLimitReporter();
  const availabilityForm = useFormContext();
  const overrides = useWatch({ name: 'overrides' });
  const [defaultValues] = useState(
    () => findById(overrides, overrideId) ?? createOverrideDraft(availabilityForm.getValues()),
  );
  const overrideForm = useValidatedForm({
    defaultValues,
    validate: (override) => validateOverrideForm(override, overrides, { t, formatter }),
  });
  const { isDirty } = useFormState({ control: overrideForm.control });
  const { discardSheet, commitAndLeave } = useDiscardGuard(isDirty);
  useEdgeOnlyBackSwipe();

  function submitOverride(override) {
    // A link can open this screen when the list is already full.
    const otherOverrides = overrides.filter(({ id }) => id !== override.id);
    const error = validateOverrideCount(otherOverrides, { t });
    if (error) {
      reportLimit(error);
      return;
    }
    const nextOverrides = upsertRecord(overrides, { ...override, name: override.name.trim() });
    commitAndLeave(() =>
      availabilityForm.setValue('overrides', nextOverrides, { shouldDirty: true }),
    );
  }

  return (
    <FormProvider {...overrideForm}>
      <FormScreen
        header={<WeekHeader title={t('availability.overrides.title')} />}
        footer={
          <Button label={t('common.done')} onPress={overrideForm.handleSubmit(submitOverride)} />
        }
      >
        <FormTextField
          name="name"
          label={t('availability.overrides.name')}
          placeholder={t('availability.overrides.namePlaceholder')}
        />
        <OverrideDateFields overrides={overrides} />
        <Card>
          <DailyMaximumStepper />
        </Card>
        <WeekField presets={OVERRIDE_PRESETS} />
        <DiscardSheet sheet={discardSheet} />
      </FormScreen>
    </FormProvider>
  );
}

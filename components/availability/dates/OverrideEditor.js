import { useState } from 'react';
import { FormProvider, useForm, useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useDiscardGuard } from '../../../hooks/useDiscardGuard';
import { createOverrideDraft } from '../../../services/availability/availabilityDraft';
import { validateOverrideCount } from '../../../services/availability/availabilityValidation';
import { findById, upsertRecord } from '../../../utils/records';
import { Button } from '../../ui/Button';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { Screen } from '../../ui/Screen';
import { StackHeader } from '../../ui/ScreenHeader';
import { DailyMaximumStepper } from '../DailyMaximumStepper';
import { useEdgeOnlyBackSwipe } from '../useEdgeOnlyBackSwipe';
import { useScrollToOffset } from '../useScrollToOffset';
import { WeekField } from '../week/WeekField';
import { WeeklyTotalBadge } from '../week/WeeklyTotalBadge';
import { OverrideDateFields } from './OverrideDateFields';

// The header, the dates, the daily maximum, the controls and the footer.
const RESERVED_HEIGHT = 484;

/**
 * Edits the override with `overrideId`, or a new one, in a form of its own. Done copies it into the
 * availability draft; nothing is stored until that is saved.
 */
export function OverrideEditor({ overrideId }) {
  const { t } = useTranslation();
  const showToast = useAppStore((state) => state.showToast);
  const availabilityForm = useFormContext();
  const draft = availabilityForm.getValues();
  const [defaultValues] = useState(
    () => findById(draft.overrides, overrideId) ?? createOverrideDraft(draft),
  );
  const overrideForm = useForm({ defaultValues });
  const { discardSheet, commitAndLeave } = useDiscardGuard(overrideForm.formState.isDirty);
  const { scrollViewRef, scrollToOffset } = useScrollToOffset();
  useEdgeOnlyBackSwipe();

  function submitOverride(override) {
    // A link can open this screen when the list is already full.
    const otherOverrides = draft.overrides.filter(({ id }) => id !== override.id);
    const error = validateOverrideCount(otherOverrides, { t });
    if (error) {
      showToast(error);
      return;
    }
    const overrides = upsertRecord(draft.overrides, override);
    commitAndLeave(() => availabilityForm.setValue('overrides', overrides, { shouldDirty: true }));
  }

  const revealDateErrors = () => scrollToOffset(0);

  return (
    <FormProvider {...overrideForm}>
      <Screen
        hasFooterBar
        scrollViewProps={{ ref: scrollViewRef }}
        header={
          <StackHeader title={t('availability.overrides.title')}>
            <WeeklyTotalBadge />
          </StackHeader>
        }
        footer={
          <Button
            label={t('common.done')}
            onPress={overrideForm.handleSubmit(submitOverride, revealDateErrors)}
          />
        }
      >
        <OverrideDateFields overrides={draft.overrides} />
        <DailyMaximumStepper />
        <WeekField reservedHeight={RESERVED_HEIGHT} />
        <DiscardSheet sheet={discardSheet} />
      </Screen>
    </FormProvider>
  );
}

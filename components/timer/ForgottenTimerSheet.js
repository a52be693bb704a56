import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { LOG_MINUTES_RANGE } from '../../services/limits';
import {
  parseDurationInput,
  toDurationInput,
  validateDurationInput,
} from '../../services/timer/logForm';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { useValidatedForm } from '../ui/form/useValidatedForm';
import { DurationField } from './DurationField';

function ForgottenTimerSheetContent({ sheet, suggestedMinutes, onConfirm }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const discardTimer = useAppStore((state) => state.discardTimer);

  const { elapsedMinutes } = sheet.payload;
  const duration = formatter.formatDuration(elapsedMinutes);
  const maxMinutes = Math.min(elapsedMinutes, LOG_MINUTES_RANGE.max);
  const defaultMinutes = Math.min(suggestedMinutes, maxMinutes);
  const presets = [
    { minutes: defaultMinutes },
    { minutes: elapsedMinutes, label: t('timer.forgotten.countedTime', { duration }) },
  ].filter(({ minutes }) => minutes <= maxMinutes);

  const form = useValidatedForm({
    defaultValues: { duration: toDurationInput(defaultMinutes) },
    validate: (values) => ({
      duration: validateDurationInput(values.duration, { maxMinutes, t, formatter }),
    }),
  });

  const confirmDuration = form.handleSubmit((values) => {
    sheet.close(() => onConfirm(parseDurationInput(values.duration)));
  });

  return (
    <FormProvider {...form}>
      {' '}
      <BottomSheet
        sheet={sheet}
        title={t('timer.forgotten.title')}
        footer={
          <>
            <Button label={t('timer.forgotten.save')} onPress={confirmDuration} />
            <Button
              variant="secondary"
              label={t('timer.forgotten.discard')}
              onPress={() => sheet.close(discardTimer)}
            />
          </>
        }
      >
        <AppText color="textSecondary">{t('timer.forgotten.message', { duration })}</AppText>
        <DurationField presets={presets} />
      </BottomSheet>
    </FormProvider>
  );
}

/**
 * Asks how long the learner really studied, and passes the minutes to `onConfirm`. Open `sheet`
 * with `{ elapsedMinutes }`. Dismissing it leaves the timer as it was.
 */
export const ForgottenTimerSheet = createSheetComponent(ForgottenTimerSheetContent);

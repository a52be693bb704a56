import { FormProvider } from 'react-hook-form';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { LOG_MINUTES_RANGE } from '../../services/limits';
import { parseDurationInput, toDurationInput } from '../../services/history/durationInput';
import { validateConfirmedDuration } from '../../services/history/logForm';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { useValidatedForm } from '../ui/form/useValidatedForm';
import { DurationField } from './DurationField';

function RealTimeSheetContent({ sheet, timer, suggestedMinutes, onConfirm }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const discardTimer = useAppStore((state) => state.discardTimer);

  const { outcome, minutes: elapsedMinutes } = sheet.payload;
  const duration = formatter.formatDuration(elapsedMinutes);
  const maxMinutes = Math.min(
    outcome === 'overrun' ? elapsedMinutes : Infinity,
    LOG_MINUTES_RANGE.max,
  );
  const defaultMinutes = Math.min(suggestedMinutes, maxMinutes);
  const presets = [
    { minutes: defaultMinutes },
    { minutes: elapsedMinutes, label: t('timer.realTime.countedTime', { duration }) },
  ].filter(({ minutes }) => minutes > 0 && minutes <= maxMinutes);

  const form = useValidatedForm({
    defaultValues: { duration: toDurationInput(defaultMinutes) },
    validate: (values) => ({
      duration: validateConfirmedDuration(values.duration, {
        timer,
        sessions,
        logs,
        maxMinutes,
        now: new Date(),
        t,
        formatter,
      }),
    }),
  });

  const confirmDuration = form.handleSubmit((values) => {
    sheet.close(() => onConfirm(parseDurationInput(values.duration)));
  });

  return (
    <FormProvider {...form}>
      <BottomSheet
        sheet={sheet}
        title={t('timer.realTime.title')}
        footer={
          <>
            <Button label={t('timer.realTime.save')} onPress={confirmDuration} />
            <Button
              variant="secondary"
              label={t('timer.realTime.discard')}
              onPress={() => sheet.close(discardTimer)}
            />
          </>
        }
      >
        <AppText color="textSecondary">{t(`timer.realTime.${outcome}`, { duration })}</AppText>
        <DurationField presets={presets} />
      </BottomSheet>
    </FormProvider>
  );
}

/**
 * Asks how long the learner really studied, and passes the minutes to `onConfirm`. Open `sheet`
 * with the result of `stopTimer`. Dismissing it leaves the timer as it was.
 */
export const RealTimeSheet = createSheetComponent(RealTimeSheetContent);

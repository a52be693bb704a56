import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useToday } from '../../../hooks/useNow';
import { LOG_MINUTES_RANGE } from '../../../services/limits';
import { validateLogStart } from '../../../services/timer/logForm';
import { SubjectField } from '../../subjects/SubjectField';
import { Columns } from '../../ui/Columns';
import { DateField } from '../../ui/form/DateField';
import { TimeField } from '../../ui/form/TimeField';
import { DurationField } from '../DurationField';

const DURATION_PRESETS = [15, 30, 45, 60].map((minutes) => ({ minutes }));

/** The fields of the form whose values come from `toLogFormValues`. */
export function LogFields({ control }) {
  const { t } = useTranslation();
  const today = useToday();

  return (
    <>
      <Controller
        control={control}
        name="subjectId"
        render={({ field }) => <SubjectField value={field.value} onChange={field.onChange} />}
      />
      <Columns>
        <Controller
          control={control}
          name="date"
          rules={{ deps: ['startTime'] }}
          render={({ field }) => (
            <DateField
              label={t('history.form.date')}
              value={field.value}
              maxDate={today}
              onChange={field.onChange}
            />
          )}
        />
        <Controller
          control={control}
          name="startTime"
          rules={{ validate: (_, values) => validateLogStart(values, { now: new Date(), t }) }}
          render={({ field, fieldState }) => (
            <TimeField
              label={t('history.form.startTime')}
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </Columns>
      <DurationField
        control={control}
        maxMinutes={LOG_MINUTES_RANGE.max}
        presets={DURATION_PRESETS}
      />
    </>
  );
}

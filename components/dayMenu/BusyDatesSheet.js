import { FormProvider, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { describeTimes } from '../../services/availability/availabilityText';
import { listDaysOff } from '../../services/availability/exceptions';
import {
  createBusyTimeValues,
  validateBusyDatesForm,
} from '../../services/dayChanges/busyTimeForm';
import { toWallClock } from '../../utils/times';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { Field, FieldError } from '../ui/form/Field';
import { FormField } from '../ui/form/FormField';
import { FormSheet } from '../ui/form/FormSheet';
import { TimeRangeFields } from '../ui/form/TimeRangeFields';
import { useValidatedForm } from '../ui/form/useValidatedForm';
import { PickerCalendar } from '../ui/PickerCalendar';

function toggleDate(dates, date) {
  return dates.includes(date) ? dates.filter((other) => other !== date) : [...dates, date];
}

function BusyDatesSheetContent({ sheet, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const input = usePlanInput();
  const blockTime = useAppStore((state) => state.blockTime);
  const exceptions = input.availabilityExceptions;
  const wallClock = toWallClock(input.now);
  const today = wallClock.date;
  const form = useValidatedForm({
    defaultValues: createBusyTimeValues(sheet.payload, input, wallClock),
    validate: (values) => validateBusyDatesForm(values, exceptions, { t, today }),
  });
  const { isDirty, errors } = useFormState({ control: form.control });
  const dateCount = useWatch({ control: form.control, name: 'dates' }).length;

  function commitBusyTime({ dates, ...times }) {
    const changeText = t('dayMenu.busy.added', {
      count: dates.length,
      date: formatter.formatDate(dates[0]),
      timeRange: describeTimes(times, formatter),
    });
    onChange(blockTime({ dates, times }), changeText);
  }

  const renderCalendar = (field) => (
    <Field label={t('dayMenu.busy.dates')}>
      <PickerCalendar
        selectedDates={field.value}
        daysOff={listDaysOff(exceptions)}
        minDate={today}
        onSelect={(date) => field.onChange(toggleDate(field.value, date))}
      />
    </Field>
  );

  return (
    <FormProvider {...form}>
      <FormSheet
        sheet={sheet}
        hasChanges={isDirty}
        title={t('dayMenu.busy.sheetTitle')}
        footer={
          <>
            {errors.dates && <FieldError message={errors.dates.message} />}
            <Button
              label={t('dayMenu.busy.confirm', { count: dateCount })}
              onPress={form.handleSubmit((values) => sheet.close(() => commitBusyTime(values)))}
            />
          </>
        }
      >
        <TimeRangeFields />
        <FormField name="dates" render={renderCalendar} />
      </FormSheet>
    </FormProvider>
  );
}

/**
 * Blocks the same hours on one or more dates. Open `sheet` with the first date. `onChange` receives
 * the result of `blockTime` and a sentence that describes the change.
 */
export const BusyDatesSheet = createSheetComponent(BusyDatesSheetContent);

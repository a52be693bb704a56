import { FormProvider, useController, useFormState } from 'react-hook-form';

import { useToday } from '../../../hooks/useNow';
import { useTranslation } from '../../../hooks/useTranslation';
import { validateBusyTimeForm } from '../../../services/availability/availabilityValidation';
import { toggleDate } from '../../../services/availability/dateRanges';
import { addExceptions, listDaysOff } from '../../../services/availability/exceptions';
import { Button } from '../../ui/Button';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { Field, FieldError } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { TimeRangeFields } from '../../ui/form/TimeRangeFields';
import { useValidatedForm } from '../../ui/form/useValidatedForm';
import { PickerCalendar } from '../../ui/PickerCalendar';

const NEW_BUSY_TIME_VALUES = { dates: [], startTime: '09:00', endTime: '17:00' };

function BusyTimeSheetContent({ sheet, onSubmit }) {
  const { t } = useTranslation();
  const today = useToday();
  const { editedBusyTime, otherExceptions, newValues = NEW_BUSY_TIME_VALUES } = sheet.payload;
  const form = useValidatedForm({
    defaultValues: editedBusyTime
      ? { dates: [editedBusyTime.startDate], ...editedBusyTime.times }
      : newValues,
    validate: (values) => validateBusyTimeForm(values, otherExceptions, { t }),
  });
  const { isDirty } = useFormState({ control: form.control });
  const { field, fieldState } = useController({ control: form.control, name: 'dates' });
  const minDate = editedBusyTime?.startDate < today ? editedBusyTime.startDate : today;

  function submitBusyTime({ dates, ...times }) {
    const exceptions = addExceptions(otherExceptions, { dates, times });
    if (editedBusyTime && !isDirty) sheet.close();
    else onSubmit(exceptions, { dates, times });
  }

  return (
    <FormProvider {...form}>
      <FormSheet
        sheet={sheet}
        hasChanges={isDirty}
        title={editedBusyTime ? t('availability.busyTimes.edit') : t('availability.busyTimes.add')}
        footer={
          <>
            {fieldState.error && <FieldError message={fieldState.error.message} />}
            <Button
              label={t('availability.busyTimes.confirm', { count: field.value.length })}
              disabled={field.value.length === 0}
              onPress={form.handleSubmit(submitBusyTime)}
            />
          </>
        }
      >
        <TimeRangeFields />
        <Field label={t('availability.busyTimes.pickHint')}>
          <PickerCalendar
            selectedDates={field.value}
            daysOff={listDaysOff(otherExceptions)}
            minDate={minDate}
            onSelect={(date) => field.onChange(toggleDate(field.value, date))}
          />
        </Field>
      </FormSheet>
    </FormProvider>
  );
}

/**
 * Picks the times and days of a busy time. Open `sheet` with `{ editedBusyTime, otherExceptions }`;
 * `editedBusyTime` is null for a new one, whose form may start from `newValues`. `onSubmit`
 * receives `otherExceptions` with the result, and its `{ dates, times }`. It must close `sheet`.
 */
export const BusyTimeSheet = createSheetComponent(BusyTimeSheetContent);

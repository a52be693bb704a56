import { FormProvider, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { validateTimeRangeForm } from '../../../services/availability/availabilityValidation';
import { suggestRange } from '../../../services/availability/suggestRange';
import { addRange, subtractRange, toRange, toTimes } from '../../../utils/timeRanges';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormField } from '../../ui/form/FormField';
import { FormSheet } from '../../ui/form/FormSheet';
import { TimeField } from '../../ui/form/TimeField';
import { useValidatedForm } from '../../ui/form/useValidatedForm';

function TimeRangeSheetContent({ sheet, onChangeDays }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { weekday, ranges, editedRange } = sheet.payload;
  const form = useValidatedForm({
    defaultValues: toTimes(editedRange ?? suggestRange(ranges)),
    validate: (times) => validateTimeRangeForm(times, { t, formatter }),
  });
  const { isDirty } = useFormState({ control: form.control });
  const day = formatter.formatWeekday(weekday);
  const otherRanges = editedRange ? subtractRange(ranges, editedRange) : ranges;

  function submitRanges(nextRanges) {
    onChangeDays([weekday], nextRanges);
    sheet.close();
  }

  return (
    <FormProvider {...form}>
      {' '}
      <FormSheet
        sheet={sheet}
        hasChanges={isDirty}
        title={editedRange ? day : t('availability.list.add', { day })}
        headerAction={
          editedRange && (
            <DeleteButton
              label={t('availability.list.remove')}
              onPress={() => submitRanges(otherRanges)}
            />
          )
        }
        footer={
          <Button
            label={editedRange ? t('common.done') : t('availability.list.confirmAdd')}
            onPress={form.handleSubmit((times) =>
              submitRanges(addRange(otherRanges, toRange(times))),
            )}
          />
        }
      >
        <Columns>
          <FormField
            name="startTime"
            dependentNames={['endTime']}
            render={(fieldProps) => (
              <TimeField label={t('availability.list.from')} {...fieldProps} />
            )}
          />
          <FormField
            name="endTime"
            render={(fieldProps) => <TimeField label={t('availability.list.to')} {...fieldProps} />}
          />
        </Columns>
      </FormSheet>
    </FormProvider>
  );
}

/**
 * Adds, changes or removes one range of a day. Open `sheet` with `{ weekday, ranges, editedRange }`;
 * `editedRange` is null for a new range.
 */
export const TimeRangeSheet = createSheetComponent(TimeRangeSheetContent);

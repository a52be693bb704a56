import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import {
  validateGridTime,
  validateRangeLength,
} from '../../../services/availability/availabilityValidation';
import { suggestRange } from '../../../services/availability/suggestRange';
import { addRange, subtractRange, toRange, toTimes } from '../../../utils/timeRanges';
import { Button } from '../../ui/Button';
import { Columns } from '../../ui/Columns';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormSheet } from '../../ui/form/FormSheet';
import { TimeField } from '../../ui/form/TimeField';

function RangeTimeField({ label, ...controllerProps }) {
  const { field, fieldState } = useController(controllerProps);

  return (
    <TimeField
      label={label}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

/**
 * Adds, changes or removes one range of a day. Open `sheet` with `{ weekday, ranges, editedRange }`;
 * `editedRange` is null for a new range.
 */
export function TimeRangeSheet({ sheet, onChangeDays }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { weekday, ranges, editedRange } = sheet.payload;
  const { control, formState, handleSubmit } = useForm({
    defaultValues: toTimes(editedRange ?? suggestRange(ranges)),
  });
  const day = formatter.formatWeekday(weekday);
  const otherRanges = editedRange ? subtractRange(ranges, editedRange) : ranges;

  const validateTime = (time) => validateGridTime(time, { t, formatter });
  const validateEndTime = (time, times) => validateTime(time) ?? validateRangeLength(times, { t });

  function submitRanges(nextRanges) {
    onChangeDays([weekday], nextRanges);
    sheet.close();
  }

  return (
    <FormSheet
      sheet={sheet}
      hasChanges={formState.isDirty}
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
          onPress={handleSubmit((times) => submitRanges(addRange(otherRanges, toRange(times))))}
        />
      }
    >
      <Columns>
        <RangeTimeField
          control={control}
          name="startTime"
          label={t('availability.list.from')}
          rules={{ validate: validateTime, deps: formState.isSubmitted ? ['endTime'] : undefined }}
        />
        <RangeTimeField
          control={control}
          name="endTime"
          label={t('availability.list.to')}
          rules={{ validate: validateEndTime }}
        />
      </Columns>
    </FormSheet>
  );
}

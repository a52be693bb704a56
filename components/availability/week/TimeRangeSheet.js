import { FormProvider, useFormState } from 'react-hook-form';

import { useFormatter } from '../../../hooks/useFormatter';
import { useTranslation } from '../../../hooks/useTranslation';
import { validateTimeRangeForm } from '../../../services/availability/availabilityValidation';
import { suggestRange } from '../../../services/availability/suggestRange';
import { addTimes, getDayRanges, removeSelection } from '../../../services/availability/week';
import { toTimes } from '../../../utils/timeRanges';
import { Button } from '../../ui/Button';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { DeleteButton } from '../../ui/DeleteButton';
import { FormSheet } from '../../ui/form/FormSheet';
import { TimeRangeFields } from '../../ui/form/TimeRangeFields';
import { useValidatedForm } from '../../ui/form/useValidatedForm';

function TimeRangeSheetContent({ sheet, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { week, weekday, editedRange } = sheet.payload;
  const form = useValidatedForm({
    defaultValues: toTimes(editedRange ?? suggestRange(getDayRanges(week, weekday))),
    validate: (times) => validateTimeRangeForm(times, { t }),
  });
  const { isDirty } = useFormState({ control: form.control });
  const day = formatter.formatWeekday(weekday);
  const remainingWeek = editedRange
    ? removeSelection(week, { weekdays: [weekday], range: editedRange })
    : week;

  function submitWeek(nextWeek) {
    onChange(nextWeek);
    sheet.close();
  }

  return (
    <FormProvider {...form}>
      <FormSheet
        sheet={sheet}
        hasChanges={isDirty}
        title={editedRange ? day : t('availability.list.add', { day })}
        headerAction={
          editedRange && (
            <DeleteButton
              label={t('availability.list.remove')}
              onPress={() => submitWeek(remainingWeek)}
            />
          )
        }
        footer={
          <Button
            label={editedRange ? t('common.done') : t('availability.list.confirmAdd')}
            onPress={form.handleSubmit((times) =>
              submitWeek(addTimes(remainingWeek, weekday, times)),
            )}
          />
        }
      >
        <TimeRangeFields />
      </FormSheet>
    </FormProvider>
  );
}

/**
 * Adds, changes or removes one range of a day. Open `sheet` with `{ week, weekday, editedRange }`;
 * `editedRange` is null for a new range. `onChange` receives the new week.
 */
export const TimeRangeSheet = createSheetComponent(TimeRangeSheetContent);

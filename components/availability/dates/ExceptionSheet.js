import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { validateExceptionCount } from '../../../services/availability/availabilityValidation';
import { selectRangeDate, addDateRange } from '../../../services/availability/dateRanges';
import { countDays } from '../../../utils/dateRanges';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { FieldError } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { PickerCalendar } from '../../ui/PickerCalendar';

function ExceptionSheetContent({ sheet, onChange }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const { editedRange, otherDates } = sheet.payload;
  const [dateRange, setDateRange] = useState(editedRange);
  const dayCount = dateRange ? countDays(dateRange) : 0;
  const dates = dateRange && formatDateRange(dateRange.startDate, dateRange.endDate);
  const error = dateRange && validateExceptionCount(otherDates, dateRange, { t });
  useAnnouncement(dates);

  function submitDates() {
    onChange(addDateRange(otherDates, dateRange));
    sheet.close();
  }

  return (
    <FormSheet
      sheet={sheet}
      hasChanges={dateRange !== editedRange}
      title={t('availability.exceptions.add')}
      footer={
        <>
          {Boolean(error) && <FieldError message={error} />}
          <Button
            label={t('availability.exceptions.confirm', { count: dayCount, dates })}
            disabled={dayCount === 0 || Boolean(error)}
            onPress={submitDates}
          />
        </>
      }
    >
      <AppText color="textSecondary">{t('availability.exceptions.pickHint')}</AppText>
      <PickerCalendar
        selectedRange={dateRange}
        minDate={today}
        onSelect={(date) => setDateRange(selectRangeDate(dateRange, date))}
      />
    </FormSheet>
  );
}

/**
 * Picks one day off or a range. Open `sheet` with `{ editedRange, otherDates }`; `editedRange` is
 * null for a new one. `onChange` receives `otherDates` with the picked days.
 */
export const ExceptionSheet = createSheetComponent(ExceptionSheetContent);

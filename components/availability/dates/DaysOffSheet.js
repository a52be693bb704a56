import { useState } from 'react';

import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useNow';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { validateExceptionCount } from '../../../services/availability/availabilityValidation';
import { moveRangeEnd } from '../../../services/availability/dateRanges';
import { addExceptions, listDaysOff } from '../../../services/availability/exceptions';
import { listDates } from '../../../utils/dates';
import { Button } from '../../ui/Button';
import { createSheetComponent } from '../../ui/createSheetComponent';
import { FieldError } from '../../ui/form/Field';
import { FormSheet } from '../../ui/form/FormSheet';
import { PickerCalendar } from '../../ui/PickerCalendar';
import { RangeEndPicker } from './RangeEndPicker';

function areRangesEqual(first, second) {
  return first?.startDate === second?.startDate && first?.endDate === second?.endDate;
}

function DaysOffSheetContent({ sheet, onSubmit }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const today = useToday();
  const { editedRange, otherExceptions, newRange = null } = sheet.payload;
  const initialRange = editedRange ?? newRange;
  const [dateRange, setDateRange] = useState(initialRange);
  const [activeEnd, setActiveEnd] = useState(dateRange ? 'endDate' : 'startDate');
  const dates = dateRange ? listDates(dateRange.startDate, dateRange.endDate) : [];
  const datesText = dateRange && formatDateRange(dateRange.startDate, dateRange.endDate);
  const hasChanges = !areRangesEqual(dateRange, initialRange);
  const exceptions = addExceptions(otherExceptions, { dates, times: null });
  const error = validateExceptionCount(exceptions, { t });
  useAnnouncement(datesText);

  function selectDate(date) {
    setDateRange(moveRangeEnd(dateRange, activeEnd, date));
    setActiveEnd('endDate');
  }

  function submitDates() {
    if (editedRange && !hasChanges) sheet.close();
    else onSubmit(exceptions, dateRange);
  }

  return (
    <FormSheet
      sheet={sheet}
      hasChanges={hasChanges}
      title={t('availability.daysOff.title')}
      footer={
        <>
          {Boolean(error) && <FieldError message={error} />}
          <Button
            label={t('availability.daysOff.confirm', { count: dates.length, dates: datesText })}
            disabled={dates.length === 0 || Boolean(error)}
            onPress={submitDates}
          />
        </>
      }
    >
      <RangeEndPicker dateRange={dateRange} activeEnd={activeEnd} onChange={setActiveEnd} />
      <PickerCalendar
        selectedRange={dateRange}
        daysOff={listDaysOff(otherExceptions)}
        minDate={today}
        onSelect={selectDate}
      />
    </FormSheet>
  );
}

/**
 * Picks one day off or a run of them. Open `sheet` with `{ editedRange, otherExceptions }`;
 * `editedRange` is null for a new one, which may start from `newRange`. `onSubmit` receives
 * `otherExceptions` with the picked days, and their range. It must close `sheet`.
 */
export const DaysOffSheet = createSheetComponent(DaysOffSheetContent);

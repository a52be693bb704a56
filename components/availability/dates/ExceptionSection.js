import CalendarOff from 'lucide-react-native/icons/calendar-off';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import { groupConsecutiveDates, removeDateRange } from '../../../services/availability/dateRanges';
import { countDays } from '../../../utils/dateRanges';
import { DateRangeRow } from './DateRangeRow';
import { DateRangeSection } from './DateRangeSection';
import { ExceptionSheet } from './ExceptionSheet';

/** "Days off": edits `exceptionDates` in the enclosing form. Consecutive days show as one row. */
export function ExceptionSection() {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const sheet = useSheet();
  const { field } = useController({ name: 'exceptionDates' });
  const dates = field.value;
  const dateRanges = groupConsecutiveDates(dates);

  function removeDays(dateRange) {
    field.onChange(removeDateRange(dates, dateRange));
    screenReader.announce(t('availability.dateRanges.removed'));
  }

  const renderRow = (dateRange) => (
    <DateRangeRow
      key={dateRange.startDate}
      dateRange={dateRange}
      icon={CalendarOff}
      details={[t('availability.exceptions.row', { count: countDays(dateRange) })]}
      removeLabel={t('availability.exceptions.remove')}
      onEdit={() =>
        sheet.open({ editedRange: dateRange, otherDates: removeDateRange(dates, dateRange) })
      }
      onRemove={() => removeDays(dateRange)}
    />
  );

  return (
    <>
      <DateRangeSection
        title={t('availability.exceptions.title')}
        dateRanges={dateRanges}
        renderRow={renderRow}
        addLabel={t('availability.exceptions.add')}
        addHint={t('availability.exceptions.addHint')}
        onAdd={() => sheet.open({ editedRange: null, otherDates: dates })}
      />
      <ExceptionSheet sheet={sheet} onChange={field.onChange} />
    </>
  );
}

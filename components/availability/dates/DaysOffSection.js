import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { groupConsecutiveDates } from '../../../services/availability/dateRanges';
import { listDaysOff, removeDaysOff } from '../../../services/availability/exceptions';
import * as icons from '../../../theme/icons';
import { countDays } from '../../../utils/dateRanges';
import { DateRangeRow } from './DateRangeRow';
import { DateRangeSection } from './DateRangeSection';
import { DaysOffSheet } from './DaysOffSheet';

/** Lists the days off in `exceptions`, with consecutive days as one row. */
export function DaysOffSection({ exceptions, onChange, onRemove }) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormatter();
  const sheet = useSheet();
  const dateRanges = groupConsecutiveDates(listDaysOff(exceptions)).map((dateRange) => ({
    id: `${dateRange.startDate}/${dateRange.endDate}`,
    ...dateRange,
  }));

  const renderRow = (dateRange) => (
    <DateRangeRow
      key={dateRange.id}
      title={formatDateRange(dateRange.startDate, dateRange.endDate)}
      endDate={dateRange.endDate}
      icon={icons.calendarOff}
      details={[t('availability.daysOff.row', { count: countDays(dateRange) })]}
      removeLabel={t('availability.daysOff.remove')}
      onEdit={() =>
        sheet.open({
          editedRange: dateRange,
          otherExceptions: removeDaysOff(exceptions, dateRange),
        })
      }
      onRemove={() => onRemove(removeDaysOff(exceptions, dateRange))}
    />
  );

  return (
    <>
      <DateRangeSection
        title={t('availability.daysOff.title')}
        dateRanges={dateRanges}
        renderRow={renderRow}
        addLabel={t('availability.daysOff.add')}
        addHint={t('availability.daysOff.addHint')}
        onAdd={() => sheet.open({ editedRange: null, otherExceptions: exceptions })}
      />
      <DaysOffSheet
        sheet={sheet}
        onSubmit={(nextExceptions) => sheet.close(() => onChange(nextExceptions))}
      />
    </>
  );
}

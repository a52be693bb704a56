import { useFormatter } from '../../../hooks/useFormatter';
import { useSheet } from '../../../hooks/useSheet';
import { useTranslation } from '../../../hooks/useTranslation';
import { describeTimes } from '../../../services/availability/availabilityText';
import { listBusyTimes, removeBusyTime } from '../../../services/availability/exceptions';
import * as icons from '../../../theme/icons';
import { BusyTimeSheet } from './BusyTimeSheet';
import { DateRangeRow } from './DateRangeRow';
import { DateRangeSection } from './DateRangeSection';

/** Lists the busy times in `exceptions`, with an overnight one as one row. */
export function BusyTimeSection({ exceptions, onChange, onRemove }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const sheet = useSheet();

  function renderRow(busyTime) {
    const times = describeTimes(busyTime.times, formatter);
    return (
      <DateRangeRow
        key={busyTime.id}
        title={formatter.formatDate(busyTime.startDate)}
        endDate={busyTime.endDate}
        icon={icons.briefcase}
        details={[t('availability.busyTimes.row', { times })]}
        removeLabel={t('availability.busyTimes.remove', { times })}
        onEdit={() =>
          sheet.open({
            editedBusyTime: busyTime,
            otherExceptions: removeBusyTime(exceptions, busyTime),
          })
        }
        onRemove={() => onRemove(removeBusyTime(exceptions, busyTime))}
      />
    );
  }

  return (
    <>
      <DateRangeSection
        title={t('availability.busyTimes.title')}
        dateRanges={listBusyTimes(exceptions)}
        renderRow={renderRow}
        addLabel={t('availability.busyTimes.add')}
        addHint={t('availability.busyTimes.addHint')}
        onAdd={() => sheet.open({ editedBusyTime: null, otherExceptions: exceptions })}
      />
      <BusyTimeSheet
        sheet={sheet}
        onSubmit={(nextExceptions) => sheet.close(() => onChange(nextExceptions))}
      />
    </>
  );
}

import { useFormatter } from '../../hooks/useFormatter';
import { useTranslation } from '../../hooks/useTranslation';
import { describeRange } from '../../services/availability/availabilityText';
import * as icons from '../../theme/icons';
import { toRange } from '../../utils/timeRanges';
import { IconTile } from '../ui/IconTile';
import { ListRow } from '../ui/ListRow';

/** An `exception` that has times, among the day's sessions. */
export function BusyRow({ exception }) {
  const { t } = useTranslation();
  const formatter = useFormatter();

  return (
    <ListRow
      title={t('plan.busy')}
      subtitle={describeRange(toRange(exception), formatter)}
      leading={<IconTile icon={icons.calendarClock} tone="neutral" size={40} />}
    />
  );
}

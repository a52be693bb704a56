import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { describeRange } from '../../services/availability/availabilityText';
import { sortByStart } from '../../utils/records';
import { toRange } from '../../utils/timeRanges';

/** Returns the menu items that add and remove busy time and a day off, none for a past `date`. */
export function useExceptionItems(date, { onAddBusyTime, onReplan }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const allExceptions = useAppStore((state) => state.availabilityExceptions);
  const blockTime = useAppStore((state) => state.blockTime);
  const unblockTime = useAppStore((state) => state.unblockTime);
  if (date < today) return [];

  function showReport(report, messageKey, values) {
    const message = t(messageKey, { date: formatter.formatDate(date), ...values });
    if (report) onReplan({ ...report, message });
  }

  function createRemovalItem(exception, textKey, values) {
    return {
      icon: Undo2,
      title: t(`${textKey}.remove`, values),
      subtitle: t(`${textKey}.removeHint`),
      onSelect: () => showReport(unblockTime(exception.id), `${textKey}.removed`, values),
    };
  }

  const exceptions = sortByStart(allExceptions.filter((exception) => exception.date === date));
  const dayOff = exceptions.find((exception) => !exception.startTime);
  if (dayOff) return [createRemovalItem(dayOff, 'dayMenu.dayOff')];

  return [
    ...exceptions.map((exception) =>
      createRemovalItem(exception, 'dayMenu.busy', {
        timeRange: describeRange(toRange(exception), formatter),
      }),
    ),
    {
      icon: CalendarClock,
      title: t('dayMenu.busy.title'),
      subtitle: t('dayMenu.busy.hint'),
      onSelect: () => onAddBusyTime(date),
    },
    {
      icon: Coffee,
      title: t('dayMenu.dayOff.title'),
      subtitle: t('dayMenu.dayOff.hint'),
      onSelect: () => showReport(blockTime({ dates: [date], times: null }), 'dayMenu.dayOff.added'),
    },
  ];
}

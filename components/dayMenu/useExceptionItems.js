import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useNow';
import { describeTimes } from '../../services/availability/availabilityText';
import {
  listBusyTimes,
  listDaysOff,
  removeBusyTime,
  removeDaysOff,
} from '../../services/availability/exceptions';
import { containsDate } from '../../utils/dateRanges';

/** Returns the menu items that add and remove busy time and a day off, none for a past `date`. */
export function useExceptionItems(date, { onAddBusyTime, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const exceptions = useAppStore((state) => state.availabilityExceptions);
  const blockTime = useAppStore((state) => state.blockTime);
  const replan = useAppStore((state) => state.replan);
  if (date < today) return [];

  const dateText = formatter.formatDate(date);

  function createRemovalItem(textKey, availabilityExceptions, timeRange) {
    const changeText = t(`${textKey}.removed`, { date: dateText, timeRange });
    return {
      icon: Undo2,
      title: t(`${textKey}.remove`, { timeRange }),
      subtitle: t(`${textKey}.removeHint`),
      onSelect: () => onChange(replan({ availabilityExceptions }), changeText),
    };
  }

  function takeDayOff() {
    const report = blockTime({ dates: [date], times: null });
    onChange(report, t('dayMenu.dayOff.added', { date: dateText }));
  }

  if (listDaysOff(exceptions).includes(date)) {
    const otherExceptions = removeDaysOff(exceptions, { startDate: date, endDate: date });
    return [createRemovalItem('dayMenu.dayOff', otherExceptions)];
  }

  const busyTimes = listBusyTimes(exceptions).filter((busyTime) => containsDate(busyTime, date));
  return [
    ...busyTimes.map((busyTime) =>
      createRemovalItem(
        'dayMenu.busy',
        removeBusyTime(exceptions, busyTime),
        describeTimes(busyTime.times, formatter),
      ),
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
      onSelect: takeDayOff,
    },
  ];
}

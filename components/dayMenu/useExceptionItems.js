import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Coffee from 'lucide-react-native/icons/coffee';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import {
  addExceptions,
  listBusyTimes,
  listDaysOff,
  removeBusyTime,
  removeDaysOff,
} from '../../services/availability/exceptions';
import { createBusyTimeValues } from '../../services/dayChanges/createBusyTimeValues';
import { describeTimes } from '../../services/dayChanges/dayChangeText';
import { containsDate } from '../../utils/dateRanges';
import { toWallClock } from '../../utils/times';

/** Returns the menu items that add and remove busy time and a day off, none for a past `date`. */
export function useExceptionItems(date, { onAddBusyTime, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const input = usePlanInput();
  const wallClock = toWallClock(input.now);
  if (date < wallClock.date) return [];

  const exceptions = input.availabilityExceptions;
  const dateText = formatter.formatDate(date);

  function createRemovalItem(textKey, otherExceptions, values) {
    const changeText = t(`${textKey}.removed`, values);
    return {
      icon: Undo2,
      title: t(`${textKey}.remove`, values),
      subtitle: t(`${textKey}.removeHint`, values),
      onSelect: () => onChange(otherExceptions, changeText),
    };
  }

  function addBusyTime() {
    onAddBusyTime({
      editedBusyTime: null,
      otherExceptions: exceptions,
      newValues: createBusyTimeValues(date, input, wallClock),
    });
  }

  function takeDayOff() {
    const nextExceptions = addExceptions(
      exceptions,
      { dates: [date], times: null },
      wallClock.date,
    );
    onChange(nextExceptions, t('dayMenu.dayOff.added', { date: dateText }));
  }

  if (listDaysOff(exceptions).includes(date)) {
    const otherExceptions = removeDaysOff(exceptions, { startDate: date, endDate: date });
    return [createRemovalItem('dayMenu.dayOff', otherExceptions, { date: dateText })];
  }

  const busyTimes = listBusyTimes(exceptions).filter((busyTime) => containsDate(busyTime, date));
  return [
    ...busyTimes.map((busyTime) =>
      createRemovalItem('dayMenu.busy', removeBusyTime(exceptions, busyTime), {
        date: formatter.formatDate(busyTime.startDate),
        timeRange: describeTimes(busyTime.times, formatter),
      }),
    ),
    {
      icon: CalendarClock,
      title: t('dayMenu.busy.title'),
      subtitle: t('dayMenu.busy.hint'),
      onSelect: addBusyTime,
    },
    {
      icon: Coffee,
      title: t('dayMenu.dayOff.title'),
      subtitle: t('dayMenu.dayOff.hint'),
      onSelect: takeDayOff,
    },
  ];
}

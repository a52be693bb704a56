import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useTranslation } from '../../hooks/useTranslation';
import { describeTimes } from '../../services/availability/availabilityText';
import {
  addExceptions,
  listBusyTimes,
  listDaysOff,
  removeBusyTime,
  removeDaysOff,
} from '../../services/availability/exceptions';
import { createBusyTimeValues } from '../../services/dayChanges/createBusyTimeValues';
import { describeDaysOff } from '../../services/dayChanges/dayChangeText';
import * as icons from '../../theme/icons';
import { containsDate } from '../../utils/dateRanges';
import { toWallClock } from '../../utils/times';

/** Returns the menu items that add and remove busy time and days off, none for a past `date`. */
export function useExceptionItems(date, { onAddBusyTime, onAddDaysOff, onChange }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const input = usePlanInput();
  const wallClock = toWallClock(input.now);
  if (date < wallClock.date) return [];

  const exceptions = input.availabilityExceptions;
  const dateRange = { startDate: date, endDate: date };

  function createRemovalItem(textKey, otherExceptions, values) {
    const changeText = t(`${textKey}.removed`, values);
    return {
      icon: icons.undo2,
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
    const nextExceptions = addExceptions(exceptions, { dates: [date], times: null });
    onChange(nextExceptions, describeDaysOff(dateRange, { t, formatter }));
  }

  function addDaysOff() {
    onAddDaysOff({ editedRange: null, otherExceptions: exceptions, newRange: dateRange });
  }

  if (listDaysOff(exceptions).includes(date)) {
    const otherExceptions = removeDaysOff(exceptions, dateRange);
    const values = { date: formatter.formatDate(date) };
    return [createRemovalItem('dayMenu.dayOff', otherExceptions, values)];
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
      icon: icons.calendarClock,
      title: t('dayMenu.busy.title'),
      subtitle: t('dayMenu.busy.hint'),
      onSelect: addBusyTime,
    },
    {
      icon: icons.coffee,
      title: t('dayMenu.dayOff.title'),
      subtitle: t('dayMenu.dayOff.hint'),
      onSelect: takeDayOff,
    },
    {
      icon: icons.calendarOff,
      title: t('dayMenu.daysOff.title'),
      subtitle: t('dayMenu.daysOff.hint'),
      onSelect: addDaysOff,
    },
  ];
}

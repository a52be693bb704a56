import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useLimitReporter } from '../../hooks/useLimitReporter';
import { useTranslation } from '../../hooks/useTranslation';
import { validateExceptionCount } from '../../services/availability/availabilityValidation';
import {
  describeBusyDates,
  describeDaysOff,
  describeStudyTimeChange,
} from '../../services/dayChanges/dayChangeText';
import { BusyTimeSheet } from '../availability/dates/BusyTimeSheet';
import { DaysOffSheet } from '../availability/dates/DaysOffSheet';
import { DayMenuSheet } from './DayMenuSheet';

/**
 * The quick changes to one day. Open `sheet` with its date. `onReplan` receives the report of a
 * change that replanned. It and `onAddSession` must open a sheet of the same `SheetGroup`.
 */
export function DayMenu({ sheet, busyTimeSheet, daysOffSheet, onAddSession, onReplan }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const replanWithExceptions = useAppStore((state) => state.replanWithExceptions);
  const reportLimit = useLimitReporter();

  function changeExceptions(exceptions, changeText) {
    const limitMessage = validateExceptionCount(exceptions, { t });
    if (limitMessage) {
      reportLimit(limitMessage);
      return;
    }
    const report = replanWithExceptions(exceptions);
    if (!report) return;
    const studyTimeText = describeStudyTimeChange(report.summary.changeMinutes, { t, formatter });
    onReplan({ ...report, message: `${changeText} ${studyTimeText}` });
  }

  return (
    <>
      <DayMenuSheet
        sheet={sheet}
        onAddSession={onAddSession}
        onAddBusyTime={busyTimeSheet.open}
        onAddDaysOff={daysOffSheet.open}
        onChange={changeExceptions}
      />
      <BusyTimeSheet
        sheet={busyTimeSheet}
        onSubmit={(exceptions, busyDates) =>
          busyTimeSheet.replace(() =>
            changeExceptions(exceptions, describeBusyDates(busyDates, { t, formatter })),
          )
        }
      />
      <DaysOffSheet
        sheet={daysOffSheet}
        onSubmit={(exceptions, dateRange) =>
          daysOffSheet.replace(() =>
            changeExceptions(exceptions, describeDaysOff(dateRange, { t, formatter })),
          )
        }
      />
    </>
  );
}

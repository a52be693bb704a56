import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useLimitReporter } from '../../hooks/useLimitReporter';
import { useSheet } from '../../hooks/useSheet';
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
 * change that replanned, for the summary sheet.
 */
export function DayMenu({ sheet, onAddSession, onReplan }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const replanWithExceptions = useAppStore((state) => state.replanWithExceptions);
  const reportLimit = useLimitReporter();
  const busyTimeSheet = useSheet();
  const daysOffSheet = useSheet();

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
        onChange={(exceptions, busyDates) =>
          changeExceptions(exceptions, describeBusyDates(busyDates, { t, formatter }))
        }
      />
      <DaysOffSheet
        sheet={daysOffSheet}
        onChange={(exceptions, dateRange) =>
          changeExceptions(exceptions, describeDaysOff(dateRange, { t, formatter }))
        }
      />
    </>
  );
}

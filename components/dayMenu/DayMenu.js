import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../hooks/useFormatter';
import { useSheet } from '../../hooks/useSheet';
import { describeStudyTimeChange } from '../../services/dayChanges/dayChangeText';
import { BusyDatesSheet } from './BusyDatesSheet';
import { DayMenuSheet } from './DayMenuSheet';

/**
 * The quick changes to one day. Open `sheet` with its date. `onReplan` receives the report of a
 * change that replanned, for the summary sheet.
 */
export function DayMenu({ sheet, onAddSession, onReplan }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const busyDatesSheet = useSheet();

  function reportChange(report, changeText) {
    if (!report) return;
    const studyTimeText = describeStudyTimeChange(report.summary.changeMinutes, { t, formatter });
    onReplan({ ...report, message: `${changeText} ${studyTimeText}` });
  }

  return (
    <>
      <DayMenuSheet
        sheet={sheet}
        onAddSession={onAddSession}
        onAddBusyTime={busyDatesSheet.open}
        onChange={reportChange}
      />
      <BusyDatesSheet sheet={busyDatesSheet} onChange={reportChange} />
    </>
  );
}

import { useSheet } from '../../hooks/useSheet';
import { BusyTimeSheet } from './BusyTimeSheet';
import { DayMenuSheet } from './DayMenuSheet';

/** A `DayMenuSheet`, and the form for busy time that follows it. */
export function DayMenu({ sheet, onAddSession, onReplan }) {
  const busyTimeSheet = useSheet();

  return (
    <>
      <DayMenuSheet
        sheet={sheet}
        onAddSession={onAddSession}
        onAddBusyTime={busyTimeSheet.open}
        onReplan={onReplan}
      />
      <BusyTimeSheet sheet={busyTimeSheet} onReplan={onReplan} />
    </>
  );
}

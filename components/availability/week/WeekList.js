import { useSheet } from '../../../hooks/useSheet';
import { getDayRanges, setDayRanges } from '../../../services/availability/week';
import { WEEKDAYS } from '../../../utils/dates';
import { CardList } from '../../ui/Card';
import { CopyDaySheet } from './CopyDaySheet';
import { DayRow } from './DayRow';
import { TimeRangeSheet } from './TimeRangeSheet';

/** Edits `week` as from–to ranges per day, with labelled controls only. */
export function WeekList({ week, onChange }) {
  const rangeSheet = useSheet();
  const copySheet = useSheet();

  function changeDays(weekdays, ranges) {
    onChange(setDayRanges(week, weekdays, ranges));
  }

  return (
    <>
      <CardList>
        {WEEKDAYS.map((weekday) => {
          const ranges = getDayRanges(week, weekday);
          return (
            <DayRow
              key={weekday}
              weekday={weekday}
              ranges={ranges}
              onAdd={() => rangeSheet.open({ week, weekday, editedRange: null })}
              onEdit={(editedRange) => rangeSheet.open({ week, weekday, editedRange })}
              onCopy={() => copySheet.open({ weekday, ranges })}
            />
          );
        })}
      </CardList>
      <TimeRangeSheet sheet={rangeSheet} onChange={onChange} />
      <CopyDaySheet sheet={copySheet} onChangeDays={changeDays} />
    </>
  );
}

import { isSameDay } from '../values/parseDateCell';
import { readCell } from './createColumns';

/** Returns the `record` of a grid's cell for one of the exams that `splitGridCell` finds in it. */
export function applyGridEntry(record, { title, code, date, startTime, duration, location }) {
  return {
    ...record,
    title,
    code: code || record.code,
    // Two dates in one text are unclear, so a cell that contradicts its grid is ignored.
    date: date && !isSameDay(date, record.date) ? `${record.date} ${date}`.trim() : record.date,
    startTime: startTime || record.startTime,
    endTime: startTime ? '' : record.endTime,
    duration: duration || record.duration,
    location: location || record.location,
  };
}

/** Returns true for the later parts of a cell that is merged over several times of one day. */
export function continuesMergedCell({ rows, hasHeaderDates }, rowIndex, group, previousGroup) {
  const text = readCell(rows[rowIndex], group.anchor);
  const continuesAbove =
    hasHeaderDates &&
    !group.anchor.time &&
    rowIndex > 0 &&
    text === readCell(rows[rowIndex - 1], group.anchor);
  const continuesLeft =
    previousGroup?.anchor.date === group.anchor.date &&
    rows[rowIndex].cells
      .slice(previousGroup.anchor.index, group.anchor.index)
      .every((cell) => cell === text);
  return continuesAbove || continuesLeft;
}

import { WEEKDAYS } from '../../utils/dates';
import { containsRange, toRange } from '../../utils/timeRanges';
import { addSelection, containsSelection, removeSelection } from './week';

// A "cell" is `{ weekday, startMinute }`.

export const CELL_MINUTES = 30;
export const GRID_RANGE = toRange({ startTime: '06:00', endTime: '23:00' });
export const NIGHT_GRID_RANGE = toRange({ startTime: '00:00', endTime: '24:00' });

/** Returns true when `week` has time outside GRID_RANGE. */
export function hasNightHours(week) {
  return week.flat().some((range) => !containsRange(GRID_RANGE, range));
}

/** Returns the selection whose opposite corners are the two cells. */
export function selectCells(firstCell, secondCell) {
  const firstWeekday = Math.min(firstCell.weekday, secondCell.weekday);
  const lastWeekday = Math.max(firstCell.weekday, secondCell.weekday);
  return {
    weekdays: WEEKDAYS.filter((weekday) => weekday >= firstWeekday && weekday <= lastWeekday),
    range: {
      startMinute: Math.min(firstCell.startMinute, secondCell.startMinute),
      endMinute: Math.max(firstCell.startMinute, secondCell.startMinute) + CELL_MINUTES,
    },
  };
}

/**
 * Paints the rectangle from `startCell` to `endCell`, or erases it when `startCell` is available.
 * A tap is a stroke that ends in its start cell.
 */
export function applyStroke(week, { startCell, endCell }) {
  const isErasing = containsSelection(week, selectCells(startCell, startCell));
  const selection = selectCells(startCell, endCell);
  return isErasing ? removeSelection(week, selection) : addSelection(week, selection);
}

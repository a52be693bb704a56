import { WEEKDAYS } from '../../utils/dates';
import { toRange } from '../../utils/timeRanges';
import { addSelection, containsSelection, removeSelection } from './week';

// A "cell" is `{ weekday, startMinute }`.

export const CELL_MINUTES = 30;
export const GRID_TIMES = { startTime: '06:00', endTime: '23:00' };
export const GRID_RANGE = toRange(GRID_TIMES);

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

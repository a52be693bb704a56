import { CELL_MINUTES, GRID_RANGE } from '../../../services/availability/gridCells';
import { getDayRanges, isWeekEmpty } from '../../../services/availability/week';
import { clampNumber } from '../../../utils/clampNumber';
import { WEEKDAYS } from '../../../utils/dates';
import { getRangeMinutes, toRange } from '../../../utils/timeRanges';
import { MINUTES_PER_HOUR, toMinuteOfDay } from '../../../utils/times';

// `gridRange` is the hours that the grid has, and `visibleRange` those that are scrolled into view.

export const ROW_HEIGHT = 24;

/** The space between a drawn cell or block and the edges of its rows and column. */
export const CELL_INSET = 1.5;
export const HOUR_LABEL_WIDTH = 50;

/** Larger labels do not fit seven columns. The List view scales without a limit. */
export const MAX_LABEL_SCALE = 1.2;

/** The padding above and beneath the cells, for the first and last hour labels. */
export const GRID_PADDING = 12;

const MIN_VISIBLE_MINUTES = 9 * CELL_MINUTES;
const EMPTY_WEEK_LAST_MINUTE = toMinuteOfDay('20:00');
const EARLY_NIGHT_RANGE = toRange({ startTime: '04:00', endTime: '06:00' });
const LATE_NIGHT_RANGE = toRange({ startTime: '23:00', endTime: '24:00' });

export function getRangeHeight(range) {
  return (getRangeMinutes(range) / CELL_MINUTES) * ROW_HEIGHT;
}

/** Returns the distance of `minuteOfDay` from the top of the grid. */
export function getMinuteOffset(minuteOfDay, gridRange) {
  return getRangeHeight({ startMinute: gridRange.startMinute, endMinute: minuteOfDay });
}

/** Returns the start of the row whose top is nearest to `offset`. */
export function getMinuteAtOffset(offset, gridRange) {
  return gridRange.startMinute + Math.round(offset / ROW_HEIGHT) * CELL_MINUTES;
}

/** Returns the cell nearest to a point, which is measured from the top left of the cells. */
export function getCellAtPoint({ x, y }, gridWidth, { startMinute, endMinute }) {
  const columnIndex = Math.floor((x / gridWidth) * WEEKDAYS.length);
  const cellMinute = startMinute + Math.floor(y / ROW_HEIGHT) * CELL_MINUTES;
  return {
    weekday: WEEKDAYS[clampNumber(columnIndex, 0, WEEKDAYS.length - 1)],
    startMinute: clampNumber(cellMinute, startMinute, endMinute - CELL_MINUTES),
  };
}

/** Returns the minutes, in whole rows, that fit a viewport of at most `availableHeight`. */
export function getVisibleMinutes(availableHeight) {
  const rowCount = Math.floor((availableHeight - 2 * GRID_PADDING) / ROW_HEIGHT);
  return clampNumber(rowCount * CELL_MINUTES, MIN_VISIBLE_MINUTES, getRangeMinutes(GRID_RANGE));
}

/** Returns the `visibleMinutes` from `topMinute`, moved to lie within `gridRange`. */
export function getVisibleRange(topMinute, visibleMinutes, gridRange) {
  const maxMinute = gridRange.endMinute - visibleMinutes;
  const startMinute = clampNumber(topMinute, gridRange.startMinute, maxMinute);
  return { startMinute, endMinute: startMinute + visibleMinutes };
}

/** Returns the top minute: an hour before the first of `week`, or later to show its last. */
export function getInitialTopMinute(week, visibleMinutes) {
  if (isWeekEmpty(week)) return EMPTY_WEEK_LAST_MINUTE - visibleMinutes;
  const firstMinute = Math.min(...week.flat().map((range) => range.startMinute));
  const lastMinute = Math.max(...week.flat().map((range) => range.endMinute));
  return Math.max(firstMinute - MINUTES_PER_HOUR, lastMinute - visibleMinutes);
}

/** Returns the top minute nearest to that of `visibleRange` that shows `range`, or its start. */
export function getRevealingTopMinute(range, visibleRange) {
  const minMinute = range.endMinute - getRangeMinutes(visibleRange);
  return clampNumber(visibleRange.startMinute, minMinute, range.startMinute);
}

/** Returns the night hours beyond the end of GRID_RANGE that `visibleRange` is nearer to. */
export function getNearestNightRange({ startMinute, endMinute }) {
  const isNearTop = startMinute - GRID_RANGE.startMinute < GRID_RANGE.endMinute - endMinute;
  return isNearTop ? EARLY_NIGHT_RANGE : LATE_NIGHT_RANGE;
}

/** Returns the weekdays of `week` with any time `earlier` or `later` than `visibleRange`. */
export function findHiddenWeekdays(week, visibleRange) {
  const listWeekdays = (isHidden) =>
    WEEKDAYS.filter((weekday) => getDayRanges(week, weekday).some(isHidden));
  return {
    earlier: listWeekdays((range) => range.startMinute < visibleRange.startMinute),
    later: listWeekdays((range) => range.endMinute > visibleRange.endMinute),
  };
}

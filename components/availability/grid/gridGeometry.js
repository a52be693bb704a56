import { CELL_MINUTES, GRID_RANGE } from '../../../services/availability/gridCells';
import { isWeekEmpty } from '../../../services/availability/week';
import { WEEKDAYS } from '../../../utils/dates';
import { getRangeMinutes } from '../../../utils/timeRanges';
import { toMinuteOfDay } from '../../../utils/times';

export const ROW_COUNT = getRangeMinutes(GRID_RANGE) / CELL_MINUTES;
export const ROW_HEIGHT = 24;
export const GRID_HEIGHT = ROW_COUNT * ROW_HEIGHT;

/** The space between a drawn cell or block and the edges of its rows and column. */
export const CELL_INSET = 1.5;
export const HOUR_LABEL_WIDTH = 50;

/** Seven columns leave no room for larger labels. The List view scales without a limit. */
export const MAX_LABEL_SCALE = 1.2;

/** Room above and beneath the cells, for the first and last hour labels. */
export const GRID_PADDING = 12;

const CONTENT_HEIGHT = GRID_HEIGHT + 2 * GRID_PADDING;
const MIN_VIEWPORT_HEIGHT = 10 * ROW_HEIGHT;
const EMPTY_WEEK_LAST_MINUTE = toMinuteOfDay('20:00');

function clampValue(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Returns the distance of `minuteOfDay` from the top of the grid, kept within the grid. */
export function getMinuteOffset(minuteOfDay) {
  const rowCount = (minuteOfDay - GRID_RANGE.startMinute) / CELL_MINUTES;
  return clampValue(rowCount * ROW_HEIGHT, 0, GRID_HEIGHT);
}

/** Returns the cell nearest to a point, which is measured from the top left of the cells. */
export function getCellAtPoint({ x, y }, gridWidth) {
  const columnIndex = Math.floor((x / gridWidth) * WEEKDAYS.length);
  const rowIndex = Math.floor(y / ROW_HEIGHT);
  return {
    weekday: WEEKDAYS[clampValue(columnIndex, 0, WEEKDAYS.length - 1)],
    startMinute: GRID_RANGE.startMinute + clampValue(rowIndex, 0, ROW_COUNT - 1) * CELL_MINUTES,
  };
}

/** Returns the height, in whole rows, at which the scrolling hours fit `availableHeight`. */
export function getViewportHeight(availableHeight) {
  const rowCount = Math.floor(availableHeight / ROW_HEIGHT);
  return clampValue(rowCount * ROW_HEIGHT, MIN_VIEWPORT_HEIGHT, CONTENT_HEIGHT);
}

function getScrollOffsetEndingAt(minuteOfDay, viewportHeight) {
  return Math.max(0, getMinuteOffset(minuteOfDay) + 2 * GRID_PADDING - viewportHeight);
}

/** Returns the scroll offset that shows the latest hours of `week` and all that fit before them. */
export function getInitialScrollOffset(week, viewportHeight) {
  const lastMinute = isWeekEmpty(week)
    ? EMPTY_WEEK_LAST_MINUTE
    : Math.max(...week.flat().map((range) => range.endMinute));
  return getScrollOffsetEndingAt(lastMinute, viewportHeight);
}

/** Returns the scroll offset nearest to `scrollOffset` that shows `range`. */
export function getRevealingScrollOffset(range, scrollOffset, viewportHeight) {
  const minOffset = getScrollOffsetEndingAt(range.endMinute, viewportHeight);
  return clampValue(scrollOffset, minOffset, getMinuteOffset(range.startMinute));
}

import { toRange } from '../../../utils/timeRanges';
import { toMinuteOfDay } from '../../../utils/times';
import { GRID_HEIGHT, ROW_HEIGHT, getCellAtPoint, getRevealingScrollOffset } from './gridGeometry';

const GRID_WIDTH = 280;
const VIEWPORT_HEIGHT = 10 * ROW_HEIGHT;

it.each([
  ['inside the grid', { x: 45, y: 3 * ROW_HEIGHT }, 2, '07:30'],
  ['beyond the top left', { x: -20, y: -20 }, 1, '06:00'],
  ['beyond the bottom right', { x: GRID_WIDTH, y: GRID_HEIGHT }, 7, '22:30'],
])('finds the cell nearest to a point %s', (_description, point, weekday, time) => {
  expect(getCellAtPoint(point, GRID_WIDTH)).toEqual({ weekday, startMinute: toMinuteOfDay(time) });
});

it.each([
  ['stays when the range is visible', 6, 6],
  ['scrolls up to a range above', 20, 8],
  ['scrolls down to a range beneath', 0, 5],
])('%s', (_description, rowOffset, expectedRowOffset) => {
  const range = toRange({ startTime: '10:00', endTime: '13:00' });

  const offset = getRevealingScrollOffset(range, rowOffset * ROW_HEIGHT, VIEWPORT_HEIGHT);

  expect(offset).toBe(expectedRowOffset * ROW_HEIGHT);
});

import { GRID_RANGE, NIGHT_GRID_RANGE } from '../../../services/availability/gridCells';
import { toWeek } from '../../../services/availability/week';
import { buildSlot } from '../../../test/builders/records';
import { toRange } from '../../../utils/timeRanges';
import { toMinuteOfDay } from '../../../utils/times';
import {
  ROW_HEIGHT,
  findHiddenWeekdays,
  getCellAtPoint,
  getRevealingTopMinute,
} from './gridGeometry';

const GRID_WIDTH = 280;

function buildRange(startTime, endTime) {
  return toRange({ startTime, endTime });
}

it.each([
  ['inside the grid', { x: 45, y: 3 * ROW_HEIGHT }, GRID_RANGE, 2, '07:30'],
  ['beyond the top left', { x: -20, y: -20 }, GRID_RANGE, 1, '06:00'],
  ['beyond the bottom right', { x: GRID_WIDTH, y: 2000 }, GRID_RANGE, 7, '22:30'],
  ['in the night hours', { x: 45, y: 3 * ROW_HEIGHT }, NIGHT_GRID_RANGE, 2, '01:30'],
  ['beyond the night hours', { x: 45, y: 2000 }, NIGHT_GRID_RANGE, 2, '23:30'],
])('finds the cell nearest to a point %s', (_description, point, gridRange, weekday, time) => {
  expect(getCellAtPoint(point, GRID_WIDTH, gridRange)).toEqual({
    weekday,
    startMinute: toMinuteOfDay(time),
  });
});

it.each([
  ['stays when the range is visible', buildRange('09:00', '14:00'), '09:00'],
  ['scrolls up to a range above', buildRange('16:00', '21:00'), '10:00'],
  ['scrolls down to a range beneath', buildRange('06:00', '11:00'), '08:00'],
])('%s', (_description, visibleRange, expectedTime) => {
  const topMinute = getRevealingTopMinute(buildRange('10:00', '13:00'), visibleRange);

  expect(topMinute).toBe(toMinuteOfDay(expectedTime));
});

it('finds the days with any time out of view', () => {
  const week = toWeek([
    buildSlot({ weekday: 1, startTime: '11:00', endTime: '13:00' }),
    buildSlot({ weekday: 2, startTime: '20:00', endTime: '21:00' }),
    buildSlot({ weekday: 3, startTime: '12:00', endTime: '20:00' }),
    buildSlot({ weekday: 6, startTime: '09:00', endTime: '12:00' }),
  ]);

  expect(findHiddenWeekdays(week, buildRange('12:00', '20:00'))).toEqual({
    earlier: [1, 6],
    later: [2],
  });
});

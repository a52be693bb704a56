import { toRange } from '../../utils/timeRanges';
import { createScale, getTappedRange, getTouchRange } from './timetableGeometry';

function buildTimetable(sessionMinutes) {
  const range = { startMinute: 600, endMinute: 600 + sessionMinutes };
  return { startHour: 9, endHour: 19, days: [{ blocks: [{ type: 'session', range }] }] };
}

it.each([
  [45, 36],
  [15, 96],
])('with a session of %i minutes makes an hour at least %i points tall', (minutes, expected) => {
  expect(createScale(buildTimetable(minutes)).minHourHeight).toBe(expected);
});

it.each([
  [0, '16:55'],
  [0.4, '17:30'],
  [1, '18:30'],
])('starts a tap %d of the way through 16:55–19:10 at %s', (fraction, startTime) => {
  const range = toRange({ startTime: '16:55', endTime: '19:10' });

  expect(getTappedRange(range, fraction)).toEqual(toRange({ startTime, endTime: '19:10' }));
});

describe('getTouchRange', () => {
  const scale = { startHour: 9, endHour: 19 };
  const buildBlock = (startTime, endTime) => ({ range: toRange({ startTime, endTime }) });

  it('extends a single block by half an hour at each end', () => {
    const block = buildBlock('12:00', '12:45');

    expect(getTouchRange(block, [block], scale)).toEqual(buildBlock('11:30', '13:15').range);
  });

  it('ends halfway to each neighbour', () => {
    const block = buildBlock('12:00', '12:45');
    const blocks = [buildBlock('11:00', '12:00'), block, buildBlock('12:55', '13:40')];

    expect(getTouchRange(block, blocks, scale)).toEqual(buildBlock('12:00', '12:50').range);
  });

  it('stays within the hours of the grid', () => {
    const block = buildBlock('09:10', '18:50');

    expect(getTouchRange(block, [block], scale)).toEqual(buildBlock('09:00', '19:00').range);
  });
});

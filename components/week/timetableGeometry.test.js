import { toRange } from '../../utils/timeRanges';
import { createScale, getTappedRange } from './timetableGeometry';

function buildTimetable(sessionMinutes) {
  const range = { startMinute: 600, endMinute: 600 + sessionMinutes };
  return { startHour: 9, endHour: 19, days: [{ blocks: [{ type: 'session', range }] }] };
}

it.each([
  [45, 36],
  [15, 88],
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

import { toRange } from '../../utils/timeRanges';
import { fitScale, getTappedRange } from './timetableGeometry';

function buildTimetable(sessionMinutes) {
  const range = { startMinute: 600, endMinute: 600 + sessionMinutes };
  return { startHour: 9, endHour: 19, days: [{ blocks: [{ type: 'session', range }] }] };
}

describe('fitScale', () => {
  it('fills the available height', () => {
    expect(fitScale(buildTimetable(45), 500).hourHeight).toBe(50);
  });

  it('exceeds it to keep the shortest session readable', () => {
    expect(fitScale(buildTimetable(15), 500).hourHeight).toBe(88);
  });
});

it.each([
  [0, '16:55'],
  [50, '17:30'],
  [130, '18:30'],
])('starts a tap %i points into 16:55–19:10 at %s', (offset, startTime) => {
  const range = toRange({ startTime: '16:55', endTime: '19:10' });

  expect(getTappedRange(range, offset, { hourHeight: 60 })).toEqual(
    toRange({ startTime, endTime: '19:10' }),
  );
});

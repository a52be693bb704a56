import { toRange, toTimes } from '../../utils/timeRanges';
import { suggestRange } from './suggestRange';

function suggestTimesBeside(startTime, endTime) {
  return toTimes(suggestRange([toRange({ startTime, endTime })]));
}

it('suggests an hour after the last range', () => {
  expect(suggestTimesBeside('10:00', '13:00')).toEqual({ startTime: '14:00', endTime: '15:00' });
});

it('suggests an hour before the first range when the evening is full', () => {
  expect(suggestTimesBeside('18:00', '22:00')).toEqual({ startTime: '16:00', endTime: '17:00' });
});

it('stays within the grid when the whole day is full', () => {
  expect(suggestTimesBeside('06:00', '23:00')).toEqual({ startTime: '17:00', endTime: '19:00' });
});

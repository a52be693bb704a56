import { moveStartTime, toRange, toTimes } from './timeRanges';

it('keeps an end time of 24:00', () => {
  const times = { startTime: '23:30', endTime: '24:00' };

  expect(toTimes(toRange(times))).toEqual(times);
});

describe('moveStartTime', () => {
  it.each([
    ['keeps an end that is still later', '18:00', '19:00'],
    ['moves an end that it passes', '20:00', '22:00'],
    ['moves the end to 24:00', '22:00', '24:00'],
    ['moves the end past midnight', '23:30', '01:30'],
  ])('%s', (_description, startTime, endTime) => {
    const times = { startTime: '17:00', endTime: '19:00' };

    expect(moveStartTime(times, startTime)).toEqual({ startTime, endTime });
  });

  it('keeps an end that is on the next day', () => {
    expect(moveStartTime({ startTime: '17:00', endTime: '02:00' }, '22:00').endTime).toBe('02:00');
  });
});

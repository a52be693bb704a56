import { formatElapsedTime } from './formatElapsedTime';

it.each([
  [999, '00:00'],
  [444_000, '07:24'],
  [3_599_999, '59:59'],
  [3_600_000, '1:00:00'],
  [90_061_000, '25:01:01'],
])('formats %i ms as %s', (elapsedMs, expectedText) => {
  expect(formatElapsedTime(elapsedMs)).toBe(expectedText);
});

import { formatter, t } from '../../test/textContext';
import { describeDayTotals } from './sessionText';

it.each([
  [false, '1 of 3 · 1 h 30 min left'],
  [true, '1 of 3 done'],
])('describes a partly done day whose isPast is %s', (isPast, expectedText) => {
  const summary = { sessionCount: 3, doneCount: 1, totalMinutes: 135, remainingMinutes: 90 };

  expect(describeDayTotals(summary, { isPast, t, formatter })).toBe(expectedText);
});

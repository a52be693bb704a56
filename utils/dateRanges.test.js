import { getMonthRange, getWeekRange, moveRangeStart } from './dateRanges';

it.each([
  ['2027-04-13', 1, '2027-04-12', '2027-04-18'],
  ['2027-04-18', 1, '2027-04-12', '2027-04-18'],
  ['2027-04-18', 7, '2027-04-18', '2027-04-24'],
  ['2027-01-01', 6, '2026-12-26', '2027-01-01'],
])('finds the week of %s that starts on weekday %i', (date, firstWeekday, startDate, endDate) => {
  expect(getWeekRange(date, firstWeekday)).toEqual({ startDate, endDate });
});

it.each([
  ['2027-04-13', '2027-04-01', '2027-04-30'],
  ['2027-12-31', '2027-12-01', '2027-12-31'],
  ['2028-02-01', '2028-02-01', '2028-02-29'],
])('finds the month of %s', (date, startDate, endDate) => {
  expect(getMonthRange(date)).toEqual({ startDate, endDate });
});

describe('moveRangeStart', () => {
  const dateRange = { startDate: '2027-04-12', endDate: '2027-04-18' };

  it('keeps an end that follows the new start', () => {
    expect(moveRangeStart(dateRange, '2027-04-15').endDate).toBe(dateRange.endDate);
  });

  it('moves an end that would precede the new start', () => {
    expect(moveRangeStart(dateRange, '2027-04-20').endDate).toBe('2027-04-20');
  });
});

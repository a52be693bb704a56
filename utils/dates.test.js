import { countDaysBetween, isValidDateString, listDates, listWeekdaysFrom } from './dates';

it.each([
  ['2028-02-29', true],
  ['2027-02-29', false],
  ['2027-4-1', false],
])('validates %s as %s', (text, expected) => {
  expect(isValidDateString(text)).toBe(expected);
});

it('counts whole days across the start of daylight saving', () => {
  expect(countDaysBetween('2027-03-27', '2027-03-29')).toBe(2);
});

it('lists each date once across the end of daylight saving', () => {
  expect(listDates('2027-10-30', '2027-11-01')).toEqual(['2027-10-30', '2027-10-31', '2027-11-01']);
});

it('lists no date when the end is before the start', () => {
  expect(listDates('2027-04-13', '2027-04-01')).toEqual([]);
});

it('orders the weekdays from a first weekday of Sunday', () => {
  expect(listWeekdaysFrom(7)).toEqual([7, 1, 2, 3, 4, 5, 6]);
});

import { TODAY } from '../../test/builders/records';
import {
  addDateRange,
  groupConsecutiveDates,
  removeDateRange,
  selectRangeDate,
  sortUpcomingFirst,
} from './dateRanges';

function buildRange(startDate, endDate = startDate) {
  return { startDate, endDate };
}

it('groups consecutive dates across a clock change and the end of a month', () => {
  const dates = ['2027-10-28', '2027-10-30', '2027-10-31', '2027-11-01'];

  expect(groupConsecutiveDates(dates)).toEqual([
    buildRange('2027-10-28'),
    buildRange('2027-10-30', '2027-11-01'),
  ]);
});

it('adds each day of a range once', () => {
  const dates = addDateRange(['2027-04-21'], buildRange('2027-04-20', '2027-04-22'));

  expect(dates).toEqual(['2027-04-20', '2027-04-21', '2027-04-22']);
});

it('removes both ends of a range', () => {
  const dates = ['2027-04-20', '2027-04-21', '2027-04-22'];

  expect(removeDateRange(dates, buildRange('2027-04-20', '2027-04-21'))).toEqual(['2027-04-22']);
});

it('sorts ranges that have ended last', () => {
  const past = buildRange('2027-04-01');
  const current = buildRange('2027-04-10', TODAY);
  const future = buildRange('2027-05-01');

  expect(sortUpcomingFirst([future, past, current], TODAY)).toEqual([current, future, past]);
});

describe('selectRangeDate', () => {
  it('ends a range at a later day', () => {
    expect(selectRangeDate(buildRange('2027-04-20'), '2027-04-23')).toEqual(
      buildRange('2027-04-20', '2027-04-23'),
    );
  });

  it.each([
    ['nothing is selected', null],
    ['the selected day is later', buildRange('2027-04-25')],
    ['a range is complete', buildRange('2027-04-14', '2027-04-16')],
  ])('selects one day when %s', (_description, dateRange) => {
    expect(selectRangeDate(dateRange, '2027-04-20')).toEqual(buildRange('2027-04-20'));
  });
});

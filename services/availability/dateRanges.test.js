import { TODAY } from '../../test/builders/records';
import { groupConsecutiveDates, moveRangeEnd, sortUpcomingFirst } from './dateRanges';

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

it('sorts ranges that have ended last', () => {
  const past = buildRange('2027-04-01');
  const current = buildRange('2027-04-10', TODAY);
  const future = buildRange('2027-05-01');

  expect(sortUpcomingFirst([future, past, current], TODAY)).toEqual([current, future, past]);
});

describe('moveRangeEnd', () => {
  const dateRange = buildRange('2027-01-07', '2027-01-12');

  it.each([
    ['extends the end', 'endDate', '2027-01-14', buildRange('2027-01-07', '2027-01-14')],
    ['shortens the end', 'endDate', '2027-01-08', buildRange('2027-01-07', '2027-01-08')],
    ['extends back from the end', 'endDate', '2027-01-05', buildRange('2027-01-05', '2027-01-12')],
    ['shortens the start', 'startDate', '2027-01-11', buildRange('2027-01-11', '2027-01-12')],
    ['starts again after the end', 'startDate', '2027-01-14', buildRange('2027-01-14')],
  ])('%s', (_description, endName, date, expectedRange) => {
    expect(moveRangeEnd(dateRange, endName, date)).toEqual(expectedRange);
  });

  it('selects one day when nothing is selected', () => {
    expect(moveRangeEnd(null, 'startDate', TODAY)).toEqual(buildRange(TODAY));
  });
});

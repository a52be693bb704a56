import { SIX_WEEK_MONTH, buildSelection } from '../../../test/builders/export';
import { buildSession } from '../../../test/builders/records';
import { listCalendarPages } from './listCalendarPages';

const MONDAY = 1;
const WEDNESDAY = 3;

/** Lists the pages of a range that has a session on its first and last day. */
function listPages(startDate, endDate) {
  const sessions = [buildSession({ date: startDate }), buildSession({ date: endDate })];
  return listCalendarPages(buildSelection({ range: { startDate, endDate }, sessions }), MONDAY);
}

it('gives each month a page with its part of the range', () => {
  expect(listPages('2027-04-13', '2027-05-20').map((page) => page.range)).toEqual([
    { startDate: '2027-04-13', endDate: '2027-04-30' },
    { startDate: '2027-05-01', endDate: '2027-05-20' },
  ]);
});

it('omits a month with no session or exam', () => {
  expect(listPages('2027-04-13', '2027-06-20')).toHaveLength(2);
});

it('pads a month to whole weeks', () => {
  const [{ weeks }] = listPages(SIX_WEEK_MONTH.startDate, SIX_WEEK_MONTH.endDate);

  expect([weeks[0][0].date, weeks[5][6].date]).toEqual(['2027-04-26', '2027-06-06']);
});

it('keeps a week that spans two months on one page', () => {
  expect(listPages('2027-04-26', '2027-05-02')).toHaveLength(1);
});

it('puts seven days from a Wednesday in one row', () => {
  expect(listPages('2027-04-14', '2027-04-20')[0].weeks).toHaveLength(1);
});

it('starts a range of seven days on its own first weekday', () => {
  expect(listPages('2027-04-14', '2027-04-20')[0].firstWeekday).toBe(WEDNESDAY);
});

it('starts a shorter range on the first weekday of the locale', () => {
  expect(listPages('2027-04-14', '2027-04-16')[0].firstWeekday).toBe(MONDAY);
});

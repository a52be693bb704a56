import { NOW, buildExam } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { toWallClock } from '../../utils/times';
import { buildExamListItems } from './buildExamListItems';

function buildItemsForDates(dates) {
  const exams = dates.map((date) => buildExam({ date, startTime: '09:00' }));
  return buildExamListItems(exams, { wallClock: toWallClock(NOW), t, formatter });
}

it('lists upcoming exams by month, then finished exams', () => {
  const items = buildItemsForDates(['2027-05-11', '2027-04-27', '2027-04-01', '2027-04-22']);

  expect(items.map((item) => item.title ?? item.exam.date)).toEqual([
    'April 2027',
    '2027-04-22',
    '2027-04-27',
    'May 2027',
    '2027-05-11',
    'Finished',
    '2027-04-01',
  ]);
});

it.each([
  ['2027-04-27', 1],
  ['2027-04-01', 0],
])('gives simultaneous exams on %s an overlap count of %i', (date, expected) => {
  const [, firstRow] = buildItemsForDates([date, date]);

  expect(firstRow.overlappingExams).toHaveLength(expected);
});

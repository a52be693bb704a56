import { NOW, buildExam } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { toWallClock } from '../../utils/times';
import { describeSubjectExams } from './describeSubjectExams';

it.each([
  [[], 'No exam – not planned'],
  [['2027-04-01'], 'Exams finished'],
  [['2027-04-27'], '1 exam · next 27 Apr'],
  [['2027-05-11', '2027-04-01', '2027-04-22'], '3 exams · next 22 Apr'],
  [['2028-01-12'], '1 exam · next 12 Jan 2028'],
])('describes exams on %j as %j', (dates, expected) => {
  const exams = dates.map((date) => buildExam({ date }));

  expect(describeSubjectExams(exams, { wallClock: toWallClock(NOW), t, formatter })).toBe(expected);
});

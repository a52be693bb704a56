import { TODAY, buildExam } from '../../test/builders/records';
import { t } from '../../test/textContext';
import { describeExamCountdown } from './examText';

it.each([
  ['2027-04-13', 'Maths Paper 1 today'],
  ['2027-04-14', 'Maths Paper 1 tomorrow'],
  ['2027-04-22', 'Maths Paper 1 in 9 days'],
])('describes an exam on %s as %j', (date, expected) => {
  expect(describeExamCountdown(buildExam({ date }), TODAY, t)).toBe(expected);
});

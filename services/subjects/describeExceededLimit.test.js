import { t } from '../../test/textContext';
import { describeExceededLimit } from './describeExceededLimit';

it.each([
  [{ subjectCount: 50, examCount: 500 }, null],
  [{ subjectCount: 51 }, 'You can have up to 50 subjects. Delete one to add another.'],
  [{ examCount: 501 }, 'You can have up to 500 exams. Delete one to add another.'],
])('describes %j as %j', (totals, expected) => {
  expect(describeExceededLimit(totals, t)).toBe(expected);
});

import { buildSelection } from '../../test/builders/export';
import { TODAY, buildExam, buildSession, buildSubject } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import { describeExamSubjectFirst, describeSelection, describeStudyTime } from './descriptions';

it('counts skipped sessions apart from the others', () => {
  const selection = buildSelection({
    exams: [buildExam({ date: TODAY })],
    sessions: ['planned', 'done', 'skipped'].map((status) => buildSession({ status })),
  });

  expect(describeSelection(selection, { t, formatter })).toBe(
    '12 Apr – 18 Apr · 2 sessions · 1 skipped · 1 exam',
  );
});

it('omits a count of zero', () => {
  const selection = buildSelection({ sessions: [buildSession()] });

  expect(describeSelection(selection, { t, formatter })).toBe('12 Apr – 18 Apr · 1 session');
});

it('excludes skipped sessions from the study time', () => {
  const sessions = ['planned', 'done', 'skipped'].map((status) =>
    buildSession({ status, minutes: 30 }),
  );

  expect(describeStudyTime(sessions, formatter)).toBe('1 h');
});

it.each([
  ['Paper 1', 'Maths Paper 1'],
  ['Higher Tier Maths', 'Maths: Higher Tier Maths'],
  ['MATHS Paper 1', 'MATHS Paper 1'],
])('starts the name of the exam "%s" with its subject', (title, expected) => {
  expect(describeExamSubjectFirst({ title, subject: buildSubject() })).toBe(expected);
});

import { TODAY, buildExam, buildSubject } from '../../test/builders/records';
import { formatter, t } from '../../test/textContext';
import {
  describeExamCountdown,
  describeExamHours,
  describeShortExamCountdown,
  getExamName,
  getShortExamTitle,
  getVisibleExamCode,
  listExamLabels,
} from './examText';

it.each([
  ['2027-04-13', 'Maths Paper 1 today'],
  ['2027-04-14', 'Maths Paper 1 tomorrow'],
  ['2027-04-22', 'Maths Paper 1 in 9 days'],
])('describes an exam on %s as %j', (date, expected) => {
  expect(describeExamCountdown(buildExam({ date }), TODAY, t)).toBe(expected);
});

it.each([
  ['Paper 1', 'PE', 'PE Paper 1'],
  ['Part 1', 'Art', 'Art Part 1'],
  ['GCSE biology: Paper 1', 'Biology', 'GCSE biology: Paper 1'],
  ['Final (C++)', 'C++', 'Final (C++)'],
])('names %j of %s as %j', (title, name, expected) => {
  expect(getExamName({ title }, { name })).toBe(expected);
});

it('names the subject in a countdown', () => {
  const exam = buildExam({ title: 'Paper 1', date: TODAY });

  expect(describeExamCountdown(exam, TODAY, t, { name: 'PE' })).toBe('PE Paper 1 today');
});

it.each([
  ['Art: Paper 1', 'Paper 1'],
  ['Art exam', 'Art exam'],
  ['Artists Today', 'Artists Today'],
])('shortens %j of Art to %j', (title, expected) => {
  expect(getShortExamTitle({ title }, { name: 'Art' })).toBe(expected);
});

it('labels exams of the same title with their dates', () => {
  const exams = [buildExam(), buildExam({ date: '2027-05-11' })];

  expect(listExamLabels(exams, buildSubject(), formatter)).toEqual([
    'Paper 1 · 27 Apr',
    'Paper 1 · 11 May',
  ]);
});

it.each([
  ['Paper 1', '8461/1H'],
  ['8461/1h Paper 1', null],
])('shows the code of %j as %j', (title, expected) => {
  expect(getVisibleExamCode({ title, code: '8461/1H' })).toBe(expected);
});

it.each([
  [660, 1020, '11 h of 17 h studied'],
  [660, 0, '11 h studied'],
  [0, 360, '6 h planned'],
  [0, 0, null],
])(
  'describes %i minutes studied and %i planned as %j',
  (studiedMinutes, plannedMinutes, expected) => {
    expect(describeExamHours({ studiedMinutes, plannedMinutes }, { t, formatter })).toBe(expected);
  },
);

it.each([
  ['Optics Paper 1', 'Paper 1 today'],
  ['Optics', 'Exam today'],
])('does not repeat the subject in the short countdown to %s', (title, expected) => {
  const exam = buildExam({ title, date: TODAY });

  expect(describeShortExamCountdown(exam, TODAY, t, { name: 'Optics' })).toBe(expected);
});

import { buildPreview, buildPreviewRows } from '../../../test/builders/import';
import { buildExam } from '../../../test/builders/records';
import { formatter, t } from '../../../test/textContext';
import { describeRow } from './describeRow';

function describeFileExam(fileExam, exams = []) {
  return describeRow(buildPreviewRows([fileExam], { exams })[0], [], { t, formatter });
}

it('names the saved exam that a duplicate matches', () => {
  expect(describeFileExam({}, [buildExam()]).warnings).toEqual([
    'Matches “Maths Paper 1” on 27 Apr',
  ]);
});

it('names the subject of the matching exam when the row has another', () => {
  expect(describeFileExam({ subjectName: 'Algebra' }, [buildExam()]).warnings).toEqual([
    'Matches “Maths Paper 1” in Maths on 27 Apr',
  ]);
});

it('names the saved exam that either of two rows may replace', () => {
  const fileExams = [{ date: '2027-04-29' }, { date: '2027-05-06' }];
  const [row] = buildPreviewRows(fileExams, { exams: [buildExam()] });

  expect(describeRow(row, [], { t, formatter }).warnings).toEqual([
    'You also have “Maths Paper 1” on 27 Apr',
  ]);
});

it('lists the old and new values of a changed exam', () => {
  const { changes } = describeFileExam({ date: '2027-04-29', location: 'Gym' }, [buildExam()]);

  expect(changes).toEqual([
    { fieldName: 'Date', oldValue: 'Tue 27 Apr', newValue: 'Thu 29 Apr' },
    { fieldName: 'Location', oldValue: 'not set', newValue: 'Gym' },
  ]);
});

describe('a moved exam whose file says only "AM"', () => {
  const fileExam = { date: '2027-04-29', period: 'am', startTime: '09:00' };
  const [row] = buildPreviewRows([fileExam], { exams: [buildExam({ startTime: '08:00' })] });

  it.each([
    ['update', '08:00'],
    ['add', '09:00'],
  ])('shows the start time that %s saves', (action, expectedDetails) => {
    expect(describeRow({ ...row, action }, [], { t, formatter }).details).toBe(expectedDetails);
  });
});

it('names the subject of an exam that can be removed', () => {
  const savedExam = { ...buildExam({ title: 'Paper 1' }), subjectName: 'Maths' };
  const row = { ...savedExam, status: 'missing', savedExam };

  expect(describeRow(row, [], { t, formatter }).details).toBe('Maths · Tue 27 Apr');
});

it.each([
  [{ isYearAssumed: true }, '2027 is assumed'],
  [{ notice: 'postponed' }, 'postponed'],
  [{ notice: 'withdrawn' }, 'withdrawn'],
  [{ isDateInherited: true }, 'the row above'],
  [{ isRepeating: true }, 'Only this date'],
  [{ unresolvedTimeZone: 'Campus Time' }, 'time zone “Campus Time”'],
  [{ unreadValues: [{ field: 'startTime', text: 'TBC' }] }, 'the time “TBC”'],
  [{ unreadValues: [{ field: 'durationMin', text: 'varies' }] }, 'the duration “varies”'],
])('warns about %j', (fileExam, expectedText) => {
  expect(describeFileExam(fileExam).warnings).toEqual([expect.stringContaining(expectedText)]);
});

it('omits a warning that is in sharedWarnings', () => {
  const { rows, sharedWarnings } = buildPreview([{ isYearAssumed: true }, { isYearAssumed: true }]);

  expect(describeRow(rows[0], sharedWarnings, { t, formatter }).warnings).toEqual([]);
});

it.each([
  ['Algebra', 'MA101 · Tue 27 Apr'],
  ['MA 101 Algebra', 'Tue 27 Apr'],
])('shows the code of "%s" once', (title, expectedDetails) => {
  expect(describeFileExam({ title, code: 'MA101' }).details).toBe(expectedDetails);
});

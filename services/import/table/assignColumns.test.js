import { parseLines } from '../../../test/parseTimetable';

function parseExam(headerLine, rowLine) {
  return parseLines([headerLine, rowLine]).exams[0];
}

describe('date column', () => {
  it.each([
    'DATE',
    ' exam_date ',
    'Date of Examination',
    'Date (yyyy-mm-dd)',
    'Prüfungsdatum',
    'When',
  ])('can be named %j', (header) => {
    expect(parseExam(`Title,${header}`, 'Maths,2027-05-13').date).toBe('2027-05-13');
  });

  it.each([
    'Results date,Date',
    'Entry deadline,Date',
    'Date,Exam date',
    'Start date,Final exam',
    'Date,Revised date',
  ])('is the second of %s', (headers) => {
    expect(parseExam(`Title,${headers}`, 'Maths,2027-01-11,2027-05-13').date).toBe('2027-05-13');
  });

  it('is not replaced by another when its cell is blank', () => {
    const lines = ['Title,Start date,Exam date', 'Maths,2027-01-11,2027-05-13', 'Art,2027-01-11,'];

    expect(parseLines(lines).ignoredRows).toMatchObject([{ reasonCode: 'noDate', title: 'Art' }]);
  });

  it('includes a year that an unquoted comma has split off', () => {
    const exam = parseExam('Title,Date,Time', 'Maths,May 13, 2028,09:00');

    expect(exam).toMatchObject({ date: '2028-05-13', startTime: '09:00' });
  });
});

it.each([
  ['Subject,Title', 'Higher Maths,Algebra', 'Algebra', 'Higher Maths'],
  ['Subject,Title', 'Biology Paper 1,Cells', 'Cells', 'Biology'],
  ['Subject,Paper', 'Biology,2', 'Biology Paper 2', 'Biology'],
  ['Subject,Paper', 'Biology,Biology practical', 'Biology practical', 'Biology'],
  ['Subject,Description', 'Biology Paper 1,Bring a ruler', 'Biology Paper 1', 'Biology'],
  ['Course,Title', 'LAW 1010,Contracts', 'Contracts', 'Contracts'],
  ['Course,Title', 'LAW 1010,Final exam', 'Final exam', 'LAW 1010'],
  ['Subject,Course number', 'LAW,1010', 'LAW 1010', 'LAW 1010'],
  ['Module code,Module name', 'LW101,Contracts', 'Contracts', 'Contracts'],
])('names an exam from the columns %s holding %s', (headers, cells, title, subjectName) => {
  expect(parseExam(`${headers},Date`, `${cells},2027-05-13`)).toMatchObject({ title, subjectName });
});

it('joins a building and a room', () => {
  expect(parseExam('Title,Date,Room,Building', 'Maths,2027-05-13,12,Annexe').location).toBe(
    'Annexe 12',
  );
});

it.each([
  ['cancelled', 'Art,2027-05-14,Cancelled'],
  ['noTitle', ',2027-05-14,'],
])('ignores a row as %s', (reasonCode, line) => {
  const { ignoredRows } = parseLines(['Title,Date,Status', 'Maths,2027-05-13,', line]);

  expect(ignoredRows).toMatchObject([{ reasonCode }]);
});

it.each([
  ['Module code,Module title', 'GE204,Methods', 'GE204'],
  ['Course,Title', 'LAW 1010,Contracts', 'LAW 1010'],
  ['Subject,Course,Title', 'LAW,1010,Contracts', 'LAW 1010'],
  ['Title,Room', 'GE204 Methods,B101', 'GE204'],
  ['Title,Room', 'Methods,B101', null],
])('takes the code from the columns %s holding %s', (headers, cells, code) => {
  expect(parseExam(`${headers},Date`, `${cells},2027-05-13`).code).toBe(code);
});

it.each([
  ['a candidate', 'Name,Subject', 'Jo Bloggs'],
  ['a degree', 'Course title,Module', 'BSc Physics'],
  ['a course of several modules', 'Course name,Module', 'Natural Sciences'],
])('does not name an exam after %s', (_, headers, name) => {
  const { exams } = parseLines([
    `${headers},Date`,
    `${name},Optics,2027-05-13`,
    `${name},Waves,2027-05-14`,
  ]);

  expect(exams[0]).toMatchObject({ title: 'Optics', subjectName: 'Optics' });
});

it.each(['Exam centre', 'Location', 'Exam location', 'Campus'])(
  'prefers the room to %s',
  (header) => {
    expect(parseExam(`Title,Date,${header},Room`, 'Maths,2027-05-13,North,B1').location).toBe('B1');
  },
);

it.each([
  ['1,30', 90],
  ['2,0', 120],
  ['1.5,90', 90],
])('reads Hours and Minutes holding %s', (cells, durationMin) => {
  expect(parseExam('Title,Date,Hours,Minutes', `Maths,2027-05-13,${cells}`).durationMin).toBe(
    durationMin,
  );
});

it('does not read a series such as Jun-27 as a date', () => {
  const result = parseLines(['Title,Date,Exam series', 'Maths,2027-05-13,Jun-27']);

  expect(result).toMatchObject({ exams: [{ date: '2027-05-13' }], ignoredRows: [] });
});

it('does not read the candidates of one sitting as titles', () => {
  const lines = ['Name,Subject,Date', 'Jo Bloggs,Maths,2027-05-14', 'Al Khan,Maths,2027-05-14'];

  expect(parseLines(lines).exams).toMatchObject([{ title: 'Maths' }]);
});

it('does not read the meeting days of a class as its title', () => {
  const lines = ['Course,Meets,Final exam date', 'BIO 101,MWF,2027-05-14'];

  expect(parseLines(lines).exams).toMatchObject([{ title: 'BIO 101' }]);
});

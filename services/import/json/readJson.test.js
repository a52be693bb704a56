import { parseJsonValue } from '../../../test/parseTimetable';

const DATE = '2027-05-13';
const ROW = { title: 'Maths', date: DATE };

it.each([
  ['an array', [ROW]],
  ['a single object', ROW],
  ['any key', { version: 2, summer: [ROW] }],
  ['nested objects', { data: { exams: [ROW] } }],
  [
    'exams beside other lists',
    { holidays: [{ name: 'Easter', date: '2027-03-28' }], exams: [ROW] },
  ],
  ['data beside metadata', { meta: { name: 'Export', date: '2027-01-01' }, data: [ROW] }],
  ['an object keyed by id', { exams: { a1: ROW } }],
  ['an object keyed by date', { [DATE]: [{ title: 'Maths' }] }],
  ['titles keyed by date', { [DATE]: 'Maths' }],
  ['a list of days', { days: [{ date: DATE, exams: [{ title: 'Maths' }] }] }],
  [
    'arrays of cells',
    [
      ['Title', 'Date'],
      ['Maths', DATE],
    ],
  ],
  ['a row with a list of its own', [{ ...ROW, topics: [{ name: 'Algebra', date: '2027-04-20' }] }]],
])('finds the exam in %s', (_, value) => {
  expect(parseJsonValue(value).exams).toMatchObject([ROW]);
});

it('gives papers the subject that lists them', () => {
  const { exams } = parseJsonValue({
    subjects: [{ name: 'French', papers: [{ name: 'Listening', date: DATE }] }],
  });

  expect(exams).toMatchObject([{ title: 'Listening', subjectName: 'French' }]);
});

it('gives papers the subject that is their key', () => {
  const { exams } = parseJsonValue({
    Maths: [{ paper: 1, date: DATE }],
    Art: [{ paper: 2, date: DATE }],
  });

  expect(exams).toMatchObject([{ title: 'Maths Paper 1' }, { title: 'Art Paper 2' }]);
});

it('does not take a subject from the title of the file', () => {
  const { exams } = parseJsonValue({
    title: 'My timetable',
    exams: [{ title: 'Paper 1', date: DATE }],
  });

  expect(exams[0].subjectName).toBeNull();
});

it('does not give the date of the file to an undated row', () => {
  const { ignoredRows } = parseJsonValue({ date: '2027-01-01', exams: [ROW, { title: 'Art' }] });

  expect(ignoredRows).toMatchObject([{ reasonCode: 'noDate', title: 'Art' }]);
});

it('does not give the date of the row above to an undated row', () => {
  const { ignoredRows } = parseJsonValue([
    { date: DATE, title: 'Maths' },
    { title: 'Art', time: '09:00' },
  ]);

  expect(ignoredRows).toMatchObject([{ reasonCode: 'noDate', title: 'Art' }]);
});

it('reads start objects with and without a time', () => {
  const { exams } = parseJsonValue([
    { summary: 'Maths', start: { dateTime: `${DATE}T09:00:00+02:00` } },
    { summary: 'Art', start: { date: DATE } },
  ]);

  expect(exams).toMatchObject([
    { date: DATE, startTime: '08:00' },
    { date: DATE, startTime: null },
  ]);
});

it('matches keys whose spelling differs between rows', () => {
  expect(parseJsonValue([ROW, { Title: 'Art', DATE }]).exams).toHaveLength(2);
});

it('joins an array of rooms', () => {
  expect(parseJsonValue([{ ...ROW, rooms: ['A1', 'A2'] }]).exams[0].location).toBe('A1, A2');
});

it('converts a numeric id to text', () => {
  expect(parseJsonValue([{ ...ROW, id: 4107 }]).exams[0].externalRef).toBe('4107');
});

it('reads a title under a different key in each row', () => {
  expect(parseJsonValue([ROW, { name: 'Art', date: DATE }]).exams).toHaveLength(2);
});

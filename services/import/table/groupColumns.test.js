import { parseJsonValue, parseLines } from '../../../test/parseTimetable';

it('gives each paper of a row its own date and time', () => {
  const { exams } = parseLines([
    'Subject,Paper 1 date,Paper 1 time,Paper 2 date,Paper 2 time',
    'Maths,13 May 2027,09:00,20 May 2027,13:30',
  ]);

  expect(exams).toMatchObject([
    { title: 'Maths Paper 1', subjectName: 'Maths', date: '2027-05-13', startTime: '09:00' },
    { title: 'Maths Paper 2', subjectName: 'Maths', date: '2027-05-20', startTime: '13:30' },
  ]);
});

it('reads the midterm and the final of a JSON row', () => {
  const { exams } = parseJsonValue([
    { course: 'Optics', midtermDate: '2027-05-13', finalExamDate: '2027-06-20' },
  ]);

  expect(exams.map(({ date }) => date)).toEqual(['2027-05-13', '2027-06-20']);
});

it('does not count a paper that a subject lacks as an ignored row', () => {
  const result = parseLines([
    'Subject,Midterm date,Final date',
    'Optics,13 May 2027,20 June 2027',
    'Law,,22 June 2027',
  ]);

  expect(result.exams).toHaveLength(3);
  expect(result.ignoredRowCount).toBe(0);
});

it('leaves a table whole when its paper columns hold no dates', () => {
  const { exams } = parseLines(['Subject,Date,Midterm,Final', 'Optics,20 June 2027,40%,60%']);

  expect(exams).toMatchObject([{ title: 'Optics', date: '2027-06-20' }]);
});

it('gives each of a repeated date and time its own sitting', () => {
  const { exams } = parseLines([
    'Subject,Date,Time,Date,Time',
    'Law,13 May 2027,9am,20 May 2027,2pm',
  ]);

  expect(exams).toMatchObject([
    { date: '2027-05-13', startTime: '09:00' },
    { date: '2027-05-20', startTime: '14:00' },
  ]);
});

it('does not give a resit the time of the first sitting', () => {
  const { exams } = parseLines(['Subject,Date,Time,Resit date', 'Law,13 May 2027,9am,20 May 2027']);

  expect(exams[1]).toMatchObject({ title: 'Law Resit', date: '2027-05-20', startTime: null });
});

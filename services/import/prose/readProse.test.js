import { getParseError, listSittings, parseLines } from '../../../test/parseTimetable';

it.each([
  ['• Maths Paper 1: Thursday 13 May, 9.00am', 'Maths Paper 1 2027-05-13 09:00'],
  ['Thu 13th May 1:30pm Maths Paper 1', 'Maths Paper 1 2027-05-13 13:30'],
  ['Maths Paper 1 - 13 May', 'Maths Paper 1 2027-05-13'],
  ['1. Maths – 13/05/2027 – 09:00-11:00', 'Maths 2027-05-13 09:00'],
  ['Maths, Paper 2, May 13, 9am', 'Maths Paper 2 2027-05-13 09:00'],
  ['Your Maths exam is on Thursday 13 May at 9am.', 'Maths exam 2027-05-13 09:00'],
  ['Hi all, the French oral will be on 13 May', 'French oral 2027-05-13'],
  ['Physics I (13 May, 14:00)', 'Physics I 2027-05-13 14:00'],
  ['[02/03/2027, 18:42] Jo: Maths test on 13 May', 'Maths test 2027-05-13'],
  ['02/03/2027, 18:42 - Jo: Maths test on 13 May', 'Maths test 2027-05-13'],
  ['Klausur Analysis am 13.05.2027 um 9:00 Uhr', 'Klausur Analysis 2027-05-13 09:00'],
  ['Examen de Química: jueves 13 de mayo a las 9:00', 'Examen de Química 2027-05-13 09:00'],
  ['➡️ *English* – 13 May – 1pm', 'English 2027-05-13 13:00'],
  ['hey maths test is on the 13th of may at 10', 'Maths test 2027-05-13 10:00'],
  ['Art exam 13 May at 7 in the evening', 'Art exam 2027-05-13 19:00'],
  ['Art exam 13 May, 9 - 11am', 'Art exam 2027-05-13 09:00'],
  ['Arrive at 8:30 for the Art exam at 9:00 on 13 May', 'Art exam 2027-05-13 09:00'],
  ['Midterm 1: May 13, 7-9 PM', 'Midterm 1 2027-05-13 19:00'],
])('reads the line %s', (line, sitting) => {
  expect(listSittings(parseLines([line]))).toEqual([sitting]);
});

it.each([
  'Picnic on 13 May',
  'There is no exam on 31 May',
  'The Art exam is no longer on 12 May',
  'The exam timetable will be published on 15 April',
  'Maths exam at 9am',
  'Sent: Tuesday 2 March 2027 10:32',
  'On 2 March 2027 at 10:32, Jo Bloggs wrote:',
  'Maths exam results are out on 19 August at 8am',
  'The deadline for Maths exam entries is 21 February',
])('finds no exam in the line %s', (line) => {
  expect(getParseError([line])).toMatchObject({ code: 'unreadable', causeCode: 'unknownFormat' });
});

it.each([
  'Art exam 12-14 May',
  'Art exam by 14 May',
  'Art exam in the week beginning 10 May',
  'Art exam on 12 May or 19 May',
  'Art exam is two weeks from 3 May',
  'Is the Art exam on 14 May?',
])('counts the line %s as unclear', (line) => {
  const { ignoredRows } = parseLines(['Maths exam on 13 May', line]);

  expect(ignoredRows).toMatchObject([{ reasonCode: 'invalidDate', title: 'Art exam' }]);
});

it.each([
  ['durationMin', 90],
  ['location', 'Sports Hall'],
])('separates the %s from the title', (field, expected) => {
  const { exams } = parseLines(['Maths on 13 May at 9am (1 hour 30 minutes) in the Sports Hall']);

  expect(exams).toMatchObject([{ title: 'Maths', [field]: expected }]);
});

it('reads two exams in one sentence', () => {
  const result = parseLines(['Maths is on 13 May at 9am and Art is on 14 May at 1pm.']);

  expect(listSittings(result)).toEqual(['Maths 2027-05-13 09:00', 'Art 2027-05-14 13:00']);
});

it('gives a date heading to the lines below it', () => {
  const result = parseLines(['Thursday 13 May', '09:00 Maths', 'Friday 14 May', 'Art, 1pm']);

  expect(listSittings(result)).toEqual(['Maths 2027-05-13 09:00', 'Art 2027-05-14 13:00']);
});

it('gives a date to the name above it when names come first', () => {
  const result = parseLines(['Maths Paper 1', '13 May, 9am', 'Art Paper 1', '14 May', '1pm']);

  expect(listSittings(result)).toEqual([
    'Maths Paper 1 2027-05-13 09:00',
    'Art Paper 1 2027-05-14 13:00',
  ]);
});

it('reads labelled lines', () => {
  const { exams } = parseLines(['Exam: Maths', 'Date: 13 May 2027', 'Time: 9am', 'Room: B12']);

  expect(exams).toMatchObject([
    { subjectName: 'Maths', date: '2027-05-13', startTime: '09:00', location: 'B12' },
  ]);
});

it('does not give the date of a letter to its exams', () => {
  const error = getParseError(['2 March 2027', 'Dear parents,', 'Maths Paper 1 at 9am']);

  expect(error).toMatchObject({ code: 'unreadable' });
});

it('lists an exam that a sentence cancels', () => {
  const result = parseLines(['Maths exam on 13 May', 'The Art exam on 14 May is cancelled.']);

  expect(result.cancelledExams).toMatchObject([{ title: 'Art exam', date: '2027-05-14' }]);
});

it.each([
  'The Art exam has moved from 12 May at 9am to 19 May',
  'The Art exam on 12 May has been moved to 19 May',
  'Art exam postponed to 19 May',
  'Art exam is 19 May not 12 May!',
  'Art exam: 19 May (was 12 May)',
  'Your Art exam originally scheduled for 12 May will now take place on 19 May',
  'The Art exam is no longer on 12 May. It will be on 19 May.',
  'Art exam\nOld date: 12 May\nNew date: 19 May',
])('reads only the new date of %j', (text) => {
  expect(listSittings(parseLines([text]))).toEqual(['Art exam 2027-05-19']);
});

it('does not give the new date of one exam to another', () => {
  const result = parseLines(['Maths exam 12 May, Art exam moved to 19 May']);

  expect(listSittings(result)).toEqual(['Maths exam 2027-05-12', 'Art exam 2027-05-19']);
});

it('gives a leading date to each exam of its line', () => {
  const result = parseLines(['13 May: Maths 9am, Art 1pm', '14 May: Latin 9am, Music 2pm']);

  expect(listSittings(result)).toEqual([
    'Maths 2027-05-13 09:00',
    'Art 2027-05-13 13:00',
    'Latin 2027-05-14 09:00',
    'Music 2027-05-14 14:00',
  ]);
});

it('gives a paper the subject above it', () => {
  const result = parseLines(['Biology', 'Paper 1: 13 May', 'Latin:', 'Paper 1: 14 May']);

  expect(listSittings(result)).toEqual(['Biology Paper 1 2027-05-13', 'Latin Paper 1 2027-05-14']);
});

it('joins the lines of a wrapped email', () => {
  const result = parseLines([
    'This is to confirm that your Contract Law exam will be held on Friday',
    '14 May 2027 at 9.30am in the Main Hall. Your Tort exam will be held on 21',
    'May 2027 at 2pm.',
  ]);

  expect(listSittings(result)).toEqual([
    'Contract Law exam 2027-05-14 09:30',
    'Tort exam 2027-05-21 14:00',
  ]);
});

it('reads "Subject:" and "Date:" above a time as an exam', () => {
  const result = parseLines(['Subject: Chemistry', 'Date: 14 May 2027', 'Time: 09:00']);

  expect(listSittings(result)).toEqual(['Chemistry 2027-05-14 09:00']);
});

it('skips "Subject:" and "Date:" above a message', () => {
  const result = parseLines(['Subject: Art exam', 'Date: 29 March 2027 10:15', 'Art exam 14 May']);

  expect(listSittings(result)).toEqual(['Art exam 2027-05-14']);
});

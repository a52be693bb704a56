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
  ['Examen de Biología, 14 de mayo a las 9:00.', 'Examen de Biología 2027-05-14 09:00'],
  ['El examen de Física es el 17 de mayo a la 1:30 p. m.', 'examen de Física 2027-05-17 13:30'],
])('reads the line %s', (line, sitting) => {
  expect(listSittings(parseLines([line]))).toEqual([sitting]);
});

it.each([
  'Picnic on 13 May',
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
  'The Art exam has moved from 12 May to 19 May',
])('counts the line %s as unclear', (line) => {
  const { ignoredRows } = parseLines(['Maths exam on 13 May', line]);

  expect(ignoredRows).toMatchObject([{ reasonCode: 'invalidDate', title: 'Art exam' }]);
});

it('reads the length and the room', () => {
  const { exams } = parseLines(['Maths on 13 May at 9am (1 hour 30 minutes) in the Sports Hall']);

  expect(exams).toMatchObject([{ title: 'Maths', durationMin: 90, location: 'Sports Hall' }]);
});

it('reads the room of a Spanish sentence', () => {
  const { exams } = parseLines(['Economía será el 13 de mayo a las 9:00 en el aula 5']);

  expect(exams).toMatchObject([{ title: 'Economía', location: 'aula 5' }]);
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

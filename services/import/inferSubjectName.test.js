import { inferSubjectName } from './inferSubjectName';

it.each([
  ['a paper', 'Chemistry Paper 2F', 'Chemistry'],
  ['a short paper number', 'Business P2', 'Business'],
  ['a component and its topic', 'Music Component 3 Appraising', 'Music'],
  ['a leading paper', 'Paper 1: Geology', 'Geology'],
  ['a topic', 'History – The Tudors', 'History'],
  ['a topic after a tag', '[Geography] Rivers', 'Geography'],
  ['a tag that is an exam word', '[Exam] Geography', 'Geography'],
  ['a board and a qualification', 'WJEC A Level Law', 'Law'],
  ['a leading level', 'Advanced Higher Physics', 'Physics'],
  ['a trailing level', 'Economics SL', 'Economics'],
  ['a tier', 'Maths Foundation Non-Calculator', 'Maths'],
  ['a year group', 'Year 10 Mock: Statistics', 'Statistics'],
  ['a language skill', 'German Listening and Reading', 'German'],
  ['a course code', 'BIO-210-001 Genetics', 'Genetics'],
  ['an entry code', '8461/1H Biology', 'Biology'],
  ['an exam word and its preposition', 'Final exam in Thermodynamics', 'Thermodynamics'],
  ['an exam word before a single letter', 'Exam C Programming', 'C Programming'],
  ['a Spanish exam word', 'Examen final de Química', 'Química'],
  ['a Chinese exam word', '线性代数期末考试', '线性代数'],
  ['a time', '09:00 Accounting', 'Accounting'],
  ['a note in brackets', 'Databases (resit)', 'Databases'],
  ['an emoji', '👩‍🔬 Biochemistry', 'Biochemistry'],
])('removes %s', (_, title, expected) => {
  expect(inferSubjectName(title)).toBe(expected);
});

it.each([
  'Further Maths',
  'Calculus III',
  'Mathematics Extension 2',
  'Academic Writing',
  'Oral Pathology',
  'Pulp and Paper Technology',
  'Higher Education Policy',
  'Europe since 1945',
  'C++',
  'الرياضيات',
])('keeps all of %s', (title) => {
  expect(inferSubjectName(title)).toBe(title);
});

it('keeps a word in brackets that tells two subjects apart', () => {
  expect(inferSubjectName('English (Literature) Paper 1')).toBe('English Literature');
});

it('falls back to the course code without its section', () => {
  expect(inferSubjectName('Midterm 2 [CHEM 110-002]')).toBe('CHEM 110');
});

it('falls back to a tag', () => {
  expect(inferSubjectName('Quiz 3 [Astronomy]')).toBe('Astronomy');
});

it.each(['', 'Paper 3', 'Listening', 'Mock exam, room 4', 'GCSE 2027', '12345'])(
  'finds no subject in %j',
  (title) => {
    expect(inferSubjectName(title)).toBeNull();
  },
);

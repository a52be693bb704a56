import { getSubjectInitials } from './getSubjectInitials';

it.each([
  ['Maths', 'Ma'],
  ['further maths', 'FM'],
  ['Art & Design', 'AD'],
  ['Physics 2', 'P2'],
  ['History 1945', 'Hi'],
  ['X', 'X'],
  ['Физика', 'Фи'],
  ['高等数学', '高'],
  ['E\u0301conomie', 'E\u0301c'],
  ['👩‍🔬 Chemistry', '👩‍🔬'],
  ['🇫🇷 French', '🇫🇷'],
])('abbreviates %s to %s', (name, expected) => {
  expect(getSubjectInitials(name, [{ name }])).toBe(expected);
});

function listInitials(names) {
  const subjects = names.map((name) => ({ name }));
  return names.map((name) => getSubjectInitials(name, subjects));
}

it.each([
  [
    ['English Language', 'English Literature'],
    ['La', 'Li'],
  ],
  [
    ['Physics', 'Philosophy'],
    ['Py', 'Pi'],
  ],
  [
    ['English Language', 'English Literature', 'Latin'],
    ['Ea', 'Li', 'La'],
  ],
  [
    ['COMP1001', 'COMP1002'],
    ['C1', 'C2'],
  ],
])('tells %j apart as %j', (names, expected) => {
  expect(listInitials(names)).toEqual(expected);
});

it('gives 50 similar names 50 different initials', () => {
  const names = Array.from({ length: 50 }, (_, index) => `Module ${100 + index}`);

  expect(new Set(listInitials(names)).size).toBe(50);
});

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

import { sampleSubjectIds } from './sampleSubjectIds';

/** Samples one session for each letter of `subjectIds`. */
function sampleLetters(subjectIds, maxCount) {
  const sessions = [...subjectIds].map((subjectId) => ({ subjectId }));
  return sampleSubjectIds(sessions, maxCount).join('');
}

it('keeps every session of a short plan', () => {
  expect(sampleLetters('aab', 4)).toBe('aab');
});

it('keeps the order and proportion of long runs', () => {
  expect(sampleLetters('aaaaaabb', 4)).toBe('aaab');
});

it('shows both of two subjects that alternate', () => {
  expect(sampleLetters('abababab', 4)).toBe('abab');
});

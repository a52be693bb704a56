import { foldText } from '../../../utils/cleanText';

// "+" and "#" are absent because they tell C, C++ and C# apart.
const SEPARATOR_PATTERN = /[\s.,:;*()[\]"'‘’“”_/\-–—]+/g;
const PLAIN_WORDS_PATTERN = /^[a-zA-Z\d]+(?: [a-zA-Z\d]+)*$/;

// Only short forms with one meaning: "Eng" may be Engineering, and "Phys" may be Physiology.
const FULL_NAMES = new Map([
  ['bio', 'biology'],
  ['business', 'business studies'],
  ['comp sci', 'computer science'],
  ['compsci', 'computer science'],
  ['cs', 'computer science'],
  ['d and t', 'design and technology'],
  ['design technology', 'design and technology'],
  ['dt', 'design and technology'],
  ['eng lang', 'english language'],
  ['eng lit', 'english literature'],
  ['p e', 'physical education'],
  ['pe', 'physical education'],
  ['phys ed', 'physical education'],
  ['r e', 'religious education'],
  ['re', 'religious education'],
  ['rs', 'religious studies'],
]);

const FULL_WORDS = new Map([
  ['calc', 'calculus'],
  ['chem', 'chemistry'],
  ['econ', 'economics'],
  ['geog', 'geography'],
  ['hist', 'history'],
  ['lang', 'language'],
  ['lit', 'literature'],
  ['math', 'mathematics'],
  ['maths', 'mathematics'],
  ['psych', 'psychology'],
  ['sci', 'science'],
  ['stats', 'statistics'],
]);

/** Returns the words of `text` in lower case, without accents or punctuation, for comparing. */
export function normalizeText(text) {
  // Most texts need no replacement, and this test is several times faster.
  if (PLAIN_WORDS_PATTERN.test(text)) return text.toLowerCase();
  return foldText(text).replaceAll('&', ' and ').replace(SEPARATOR_PATTERN, ' ').trim();
}

/** Returns a key that is equal for "MA-101", "MA 101" and "ma101". Null stays null. */
export function getCodeKey(code) {
  return code && foldText(code).replace(SEPARATOR_PATTERN, '');
}

/** Returns a key that is equal for all spellings of one subject, such as Maths and MATHEMATICS. */
export function getSubjectKey(name) {
  const normalizedName = normalizeText(name);
  const expandWord = (word) => FULL_WORDS.get(word) ?? word;
  return FULL_NAMES.get(normalizedName) ?? normalizedName.split(' ').map(expandWord).join(' ');
}

/**
 * Returns `resolveSubjectName(name, subjectKey)`, which gives the name of the matching one of
 * `subjects`, else the first spelling of that subject that it was called with. Null stays null.
 * `subjectKey` is `getSubjectKey(name)`.
 */
export function createSubjectNameResolver(subjects) {
  const namesByKey = new Map(subjects.map(({ name }) => [getSubjectKey(name), name]).reverse());
  const namesBySpelling = new Map(subjects.map(({ name }) => [name.toLowerCase(), name]));

  return function resolveSubjectName(name, subjectKey) {
    if (name === null) return null;
    if (!namesByKey.has(subjectKey)) namesByKey.set(subjectKey, name);
    return namesBySpelling.get(name.toLowerCase()) ?? namesByKey.get(subjectKey);
  };
}

/** Returns the text in which `findMatchingIndices` searches for a row. */
export function getSearchText({ titleKey, codeKey, subjectName, location }) {
  return [titleKey, codeKey, normalizeText(subjectName ?? ''), normalizeText(location ?? '')].join(
    ' ',
  );
}

/**
 * Returns the indices of the `rows` whose `searchText` contains every word of `query`, as typed or
 * with its short forms expanded.
 */
export function findMatchingIndices(rows, query) {
  const wordLists = [normalizeText(query).split(' '), getSubjectKey(query).split(' ')];
  const isMatch = (text) => wordLists.some((words) => words.every((word) => text.includes(word)));
  return [...rows.keys()].filter((index) => query === '' || isMatch(rows[index].searchText));
}

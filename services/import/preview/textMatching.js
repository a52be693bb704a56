import { foldText } from '../values/cleanText';

// "+" and "#" are absent because they tell C, C++ and C# apart.
const SEPARATOR_PATTERN = /[\s.,:;()[\]"'‘’“”_/\-–—]+/g;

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
 * Returns `resolveSubjectName(name)`, which gives the name of the matching one of `subjects`, else
 * the first spelling of that subject that it was called with. Null stays null.
 */
export function createSubjectNameResolver(subjects) {
  const namesByKey = new Map(subjects.map(({ name }) => [getSubjectKey(name), name]).reverse());
  const namesBySpelling = new Map(subjects.map(({ name }) => [name.toLowerCase(), name]));

  return function resolveSubjectName(name) {
    if (name === null) return null;
    const spelling = name.toLowerCase();
    if (!namesBySpelling.has(spelling)) {
      const key = getSubjectKey(name);
      if (!namesByKey.has(key)) namesByKey.set(key, name);
      namesBySpelling.set(spelling, namesByKey.get(key));
    }
    return namesBySpelling.get(spelling);
  };
}

/** Returns the searchable text of each of `rows`, in the same order. */
export function createSearchIndex(rows) {
  return rows.map(
    ({ titleKey, codeKey, subjectName, location }) =>
      `${titleKey} ${codeKey ?? ''} ${normalizeText(`${subjectName ?? ''} ${location ?? ''}`)}`,
  );
}

/**
 * Returns the indices in `searchIndex` whose text contains every word of `query`, as typed or with
 * its short forms expanded.
 */
export function findMatchingIndices(searchIndex, query) {
  const wordLists = [normalizeText(query).split(' '), getSubjectKey(query).split(' ')];
  const isMatch = (text) => wordLists.some((words) => words.every((word) => text.includes(word)));
  return [...searchIndex.keys()].filter((index) => isMatch(searchIndex[index]));
}

import { normalizeText } from './normalizeText';
import { getSubjectKey } from './subjectNames';

/** Returns the searchable text of each of `rows`, in the same order. */
export function createSearchIndex(rows) {
  return rows.map(
    ({ titleKey, subjectName, location }) =>
      `${titleKey} ${normalizeText(`${subjectName ?? ''} ${location ?? ''}`)}`,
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

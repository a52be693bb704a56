import { normalizeText } from './normalizeText';

/** Returns the searchable text of each of `rows`, in the same order. */
export function createSearchIndex(rows) {
  return rows.map(
    ({ titleKey, subjectName, location }) =>
      `${titleKey} ${normalizeText(`${subjectName ?? ''} ${location ?? ''}`)}`,
  );
}

/** Returns the indices in `searchIndex` whose text contains every word of `query`. */
export function findMatchingIndices(searchIndex, query) {
  const words = normalizeText(query).split(' ');
  return words.reduce(
    (indices, word) => indices.filter((index) => searchIndex[index].includes(word)),
    searchIndex.map((_, index) => index),
  );
}

import { foldText } from '../values/cleanText';

// "+" and "#" are absent because they tell C, C++ and C# apart.
const SEPARATOR_PATTERN = /[\s.,:;()[\]"'‘’“”_/\-–—]+/g;

/** Returns the words of `text` in lower case, without accents or punctuation, for comparing. */
export function normalizeText(text) {
  return foldText(text).replaceAll('&', ' and ').replace(SEPARATOR_PATTERN, ' ').trim();
}

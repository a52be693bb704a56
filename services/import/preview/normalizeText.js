const NON_ASCII_PATTERN = /[\u0080-\uffff]/;
const ACCENT_PATTERN = /[\u0300-\u036f]/g;
// "+" and "#" are absent because they tell C, C++ and C# apart.
const SEPARATOR_PATTERN = /[\s.,:;()[\]"'‘’“”_/\-–—]+/g;

function removeAccents(text) {
  return NON_ASCII_PATTERN.test(text) ? text.normalize('NFD').replace(ACCENT_PATTERN, '') : text;
}

/** Returns the words of `text` in lower case, without accents or punctuation, for comparing. */
export function normalizeText(text) {
  return removeAccents(text)
    .toLowerCase()
    .replaceAll('&', ' and ')
    .replace(SEPARATOR_PATTERN, ' ')
    .trim();
}

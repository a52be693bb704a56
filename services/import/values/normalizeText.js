const IRREGULAR_SPACE_PATTERN = /[\s\p{Cc}\u200b]{2,}|[^\S ]|[\p{Cc}\u200b]/gu;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

/** Returns `text` on one line, with single spaces and no control characters. */
export function collapseWhitespace(text) {
  return text.replace(IRREGULAR_SPACE_PATTERN, ' ').trim();
}

/** Returns `text` in lower case, without accents and with full-width characters as ASCII. */
export function foldText(text) {
  return text.normalize('NFKD').replace(COMBINING_MARK_PATTERN, '').toLowerCase();
}

const WHITESPACE_PATTERN = /[\s\p{Cc}\u200b]+/gu;
const PRINTABLE_ASCII_PATTERN = /^[ -~]*$/;
const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;
// Arrows, symbols, and the surrogate pairs and joiners of emoji.
const DECORATION_PATTERN = /[*_\u2190-\u2bff\ufe0f\ud83c-\ud83e][\udc00-\udfff]?\u200d?/g;

/** Returns `text` on one line, with single spaces and no control characters. */
export function collapseWhitespace(text) {
  // Most texts need no replacement, and this test is several times faster.
  if (PRINTABLE_ASCII_PATTERN.test(text) && !text.includes('  ')) return text.trim();
  return text.replace(WHITESPACE_PATTERN, ' ').trim();
}

/** Returns `text` in lower case, without accents and with full-width characters as ASCII. */
export function foldText(text) {
  if (PRINTABLE_ASCII_PATTERN.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(COMBINING_MARK_PATTERN, '')
    .replaceAll('ı', 'i')
    .toLowerCase();
}

/** Returns `text` with a space for each emoji, arrow and emphasis mark. */
export function stripDecorations(text) {
  return text.replace(DECORATION_PATTERN, ' ');
}

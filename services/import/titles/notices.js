import { collapseWhitespace } from '../../../utils/cleanText';

const WORDS_BY_NOTICE = {
  cancelled: 'cancell?ed|(?:cancelad|anulad|suspendid)[oa]|cancela|anula|suspende',
  postponed: 'postponed|(?:aplazad|pospuest)[oa]|aplaza',
  withdrawn: 'withdrawn',
};
const CHANGE_WORDS =
  're-?scheduled|reprogramad[oa]|nueva (?:fecha|hora)|cambio de (?:fecha|hora|aula)|moved|updated|revised|amended|changed|(?:new|changed) (?:date|time|room|venue)|(?:date|time|room|venue) changed?|provisional|confirmed|tbc';
const NOTICE_WORDS = Object.values(WORDS_BY_NOTICE).join('|');
const ALL_WORDS = `${NOTICE_WORDS}|${CHANGE_WORDS}`;

/** Matches `words` alone, in brackets, or as a label at either end of a text. */
function createLabelPattern(words) {
  const label = `(?:(?:this )?(?:exam(?:ination|en)?|paper|sitting|entry) (?:is |has been )?)?(?:${words})\\b`;
  const forms = [
    `[[(]${label}[^\\])]*[\\])]`,
    `^\\**${label}(?:[.!]?$| ?[-–—:*,]+| (?:due|by|until|to|from|on|por|\\d+)\\b.*)`,
    `[-–—:*,] ?${label}(?:[*.!]*| (?:due|by|until|to|from)\\b.*)$`,
  ];
  return new RegExp(forms.join('|'), 'i');
}

const ANY_NOTICE_PATTERN = new RegExp(NOTICE_WORDS, 'i');
const ANY_WORD_PATTERN = new RegExp(ALL_WORDS, 'i');
const ANY_LABEL_PATTERN = createLabelPattern(ALL_WORDS);
// A notice, unlike a word such as "revised", ends a text without punctuation too.
const TRAILING_NOTICE_PATTERN = new RegExp(
  `(?<!\\bnot?|\\b(?:if|unless|when|may|can) .{0,60}|[-–—:*,]) (?:is |has been )?(${NOTICE_WORDS}|re-?scheduled)[.!]?$`,
  'i',
);
const LABEL_PATTERNS = Object.entries(WORDS_BY_NOTICE).map(([notice, words]) => ({
  notice,
  pattern: createLabelPattern(words),
}));

function bracketTrailingNotice(text) {
  return text.replace(TRAILING_NOTICE_PATTERN, ' ($1)');
}

/** Returns 'cancelled', 'postponed' or 'withdrawn' when one of `texts` says so, else null. */
export function findNotice(texts) {
  if (!ANY_NOTICE_PATTERN.test(texts.join())) return null;
  const labelledTexts = texts.map(bracketTrailingNotice);
  const match = LABEL_PATTERNS.find(({ pattern }) =>
    labelledTexts.some((text) => pattern.test(text)),
  );
  return match?.notice ?? null;
}

/** Returns `title` without a label such as "(rescheduled)" or "Cancelled:". */
export function stripNotice(title) {
  if (!ANY_WORD_PATTERN.test(title)) return title;
  return collapseWhitespace(bracketTrailingNotice(title).replace(ANY_LABEL_PATTERN, '')) || title;
}

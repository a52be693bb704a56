import { stripCourseCodes } from './courseCodes';
import * as terms from './titleTerms';

const PAPER_LABEL_PATTERN = new RegExp(`(?:^|[ -])${terms.PAPER_LABEL}(?=$|[ ,./'’-])`, 'i');
const LEADING_TERMS_PATTERN = new RegExp(`^(?:${terms.LEADING_TERM}(?:,? |$))+`, 'i');
const TRAILING_TERM_PATTERN = new RegExp(`(?:^| )${terms.TRAILING_TERM}$`, 'i');
const LANGUAGE_PAPER_PATTERN = new RegExp(
  `^(${terms.LANGUAGE}(?: (?!and |& |creative |academic )\\S+){0,2}?) ${terms.LANGUAGE_SKILL}\\b.*`,
  'i',
);
const GENERIC_PHRASE_PATTERN = new RegExp(`^${terms.GENERIC_PHRASE}$`, 'i');
const EDGE_PUNCTUATION_PATTERN = /^[ ,.;/&+#!"“'’-]+|[ ,.;/&!?"”-]+$/g;
const WORD_START_PATTERN = /(?:^| )\p{L}/u;

function stripEdgeTerms(text) {
  const strippedText = stripCourseCodes(
    text
      .replace(EDGE_PUNCTUATION_PATTERN, '')
      .replace(LEADING_TERMS_PATTERN, '')
      .replace(LANGUAGE_PAPER_PATTERN, '$1'),
  ).replace(TRAILING_TERM_PATTERN, '');
  return strippedText === text ? text : stripEdgeTerms(strippedText);
}

/** Returns true when `text` names an exam or a paper, as "Biology Paper 1" does. */
export function hasPaperLabel(text) {
  return PAPER_LABEL_PATTERN.test(text);
}

/** Returns `phrase` without its paper, board, level and course code, or null when that is all. */
export function stripExamTerms(phrase) {
  for (const part of phrase.split(PAPER_LABEL_PATTERN).filter(Boolean)) {
    const name = stripEdgeTerms(part);
    if (WORD_START_PATTERN.test(name) && !GENERIC_PHRASE_PATTERN.test(name)) return name;
  }
  return null;
}

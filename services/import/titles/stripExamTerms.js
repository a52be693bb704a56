import { stripCourseCodes } from './courseCodes';
import * as terms from './titleTerms';

const CONNECTOR = '(?:for|in|of|on|de|di|en|zu|по)';
const PAPER_LABEL = [
  `${terms.EXAM_NOUN}(?:[ -]${terms.PAPER_NUMBER}|\\d)?(?: ${CONNECTOR})?`,
  `${terms.NUMBERED_PART} ${terms.PAPER_NUMBER}`,
  'p\\d[a-z]?',
].join('|');
const LEADING_TERM = `${terms.BOARD}|${terms.QUALIFICATION}|${terms.LEADING_LEVEL}`;
const TRAILING_TERM = `${terms.BOARD}|${terms.QUALIFICATION}|${terms.TRAILING_LEVEL}|${terms.EXAM_MODIFIER}`;

const PAPER_LABEL_PATTERN = new RegExp(`(?:^|[ -])(?:${PAPER_LABEL})(?=$|[ ,./-])`, 'i');
const LEADING_TERMS_PATTERN = new RegExp(`^(?:(?:${LEADING_TERM})(?:,? |$))+`, 'i');
const TRAILING_TERM_PATTERN = new RegExp(`(?:^| )(?:${TRAILING_TERM}|and)$`, 'i');
const LANGUAGE_PAPER_PATTERN = new RegExp(
  `^(${terms.LANGUAGE}\\b.*?) ${terms.LANGUAGE_SKILL}\\b.*`,
  'i',
);
const EDGE_PUNCTUATION_PATTERN = /^[ ,.;/&+#!"“-]+|[ ,.;/&!?"”-]+$/g;
const GENERIC_NAME_PATTERN = new RegExp(
  `^(?:${terms.LANGUAGE_SKILL}|${terms.NUMBERED_PART}|\\d+(?:st|nd|rd|th))$`,
  'i',
);
const LETTER_PATTERN = /\p{L}/u;

function stripEdgeTerms(text) {
  const strippedText = stripCourseCodes(
    text
      .replace(EDGE_PUNCTUATION_PATTERN, '')
      .replace(LEADING_TERMS_PATTERN, '')
      .replace(LANGUAGE_PAPER_PATTERN, '$1'),
  ).replace(TRAILING_TERM_PATTERN, '');
  return strippedText === text ? text : stripEdgeTerms(strippedText);
}

/** Returns `phrase` without its paper, board, level and course code, or null when that is all. */
export function stripExamTerms(phrase) {
  for (const part of phrase.split(PAPER_LABEL_PATTERN)) {
    const name = stripEdgeTerms(part);
    if (LETTER_PATTERN.test(name) && !GENERIC_NAME_PATTERN.test(name)) return name;
  }
  return null;
}

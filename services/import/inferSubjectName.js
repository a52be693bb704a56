import { findCourseCode } from './titles/courseCodes';
import { stripExamTerms } from './titles/stripExamTerms';
import { SUBJECT_VARIANT } from './titles/titleTerms';
import { collapseWhitespace } from './values/normalizeText';

// Bounds the cost of the patterns. A subject's name is near the start of its title.
const MAX_SCANNED_LENGTH = 200;

// Arrows, symbols, and the surrogate pairs and joiners of emoji.
const DECORATION_PATTERN = /[*_\u2190-\u2bff\ufe0f]\u200d?|[\ud83c-\ud83e][\udc00-\udfff]?\u200d?/g;
const VARIANT_PATTERN = new RegExp(`\\((${SUBJECT_VARIANT})\\)`, 'gi');
const BRACKETED_PATTERN = /[([（【][^)\]）】]*[)\]）】]*/g;
const BRACKET_PATTERN = /[()[\]（）【】]/g;
const PHRASE_SEPARATOR_PATTERN = / [-–]+|[-–]+ |[—|：·•@]|:(?!\d\d)/;

function splitPhrases(text) {
  const bracketedTexts = text.match(BRACKETED_PATTERN) ?? [];
  return {
    mainPhrases: text.replace(BRACKETED_PATTERN, ' ').split(PHRASE_SEPARATOR_PATTERN),
    bracketedPhrases: bracketedTexts.map((phrase) => phrase.replace(BRACKET_PATTERN, '')),
  };
}

function findName(phrases) {
  for (const phrase of phrases) {
    const name = stripExamTerms(collapseWhitespace(phrase));
    if (name) return name;
  }
  return null;
}

/**
 * Returns the subject of an exam's `title`, in the title's letter case: "Physics" for
 * "GCSE Physics Paper 2 (OCR)". Falls back to a course code, and returns null when there is neither.
 */
export function inferSubjectName(title) {
  const text = title
    .slice(0, MAX_SCANNED_LENGTH)
    .replace(DECORATION_PATTERN, ' ')
    .replace(VARIANT_PATTERN, ' $1');
  const { mainPhrases, bracketedPhrases } = splitPhrases(text);
  return findName(mainPhrases) ?? findCourseCode(text) ?? findName(bracketedPhrases);
}

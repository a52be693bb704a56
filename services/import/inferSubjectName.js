import { collapseWhitespace, stripDecorations } from '../../utils/cleanText';
import { findCourseCode } from './titles/courseCodes';
import { stripNotice } from './titles/notices';
import { stripExamTerms } from './titles/stripExamTerms';

// Bounds the cost of the patterns. A subject's name is near the start of its title.
const MAX_SCANNED_LENGTH = 200;

// These tell two subjects apart, unlike other text in brackets.
const VARIANT_PATTERN =
  /\((further|additional|advanced|standard|applied|extension(?: \d)?|language|literature|i{1,3})\)/gi;
const BRACKETED_PATTERN = /[([（【][^)\]）】]*[)\]）】]*/g;
// A tag in capitals, such as "[CM]", abbreviates a kind of event.
const LEADING_TAG_PATTERN = /^\[([^\]]*[a-z][^\]]*)\]/;
const TAG_PATTERN = /\[([^\]]*)\]/;
// The last alternative is the Chinese word for an exam, which no space sets apart.
const PHRASE_SEPARATOR_PATTERN = / [-–]+|[-–]+ |[—|：·•@]|:(?!\d\d)|(?:期[中末])?考试/;

function findName(text) {
  for (const phrase of text.split(PHRASE_SEPARATOR_PATTERN)) {
    const name = stripExamTerms(collapseWhitespace(phrase));
    if (name) return name;
  }
  return null;
}

/**
 * Returns the subject of an exam's `title`, in the title's letter case: "Physics" for
 * "GCSE Physics Paper 2 (OCR)". Falls back to a course code, then to a later tag such as
 * "[Physics]", then to null.
 */
export function inferSubjectName(title) {
  const text = stripDecorations(stripNotice(title.slice(0, MAX_SCANNED_LENGTH)))
    .replace(LEADING_TAG_PATTERN, '$1 | ')
    .replace(VARIANT_PATTERN, ' $1');
  return (
    findName(text.replace(BRACKETED_PATTERN, ' ')) ??
    findCourseCode(text) ??
    findName(TAG_PATTERN.exec(text)?.[1] ?? '')
  );
}

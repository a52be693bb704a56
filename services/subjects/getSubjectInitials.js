// Hermes has no `Intl.Segmenter`.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Symbols, emoji and East Asian scripts start here; one of them fills the avatar.
const FIRST_WIDE_CODE_POINT = 0x2100;

function isWideGrapheme(grapheme) {
  return grapheme.codePointAt(0) >= FIRST_WIDE_CODE_POINT;
}

function hasLetterCase(text) {
  return text.toLowerCase() !== text.toUpperCase();
}

/** Returns one or two characters for an avatar: "Ma" for Maths, "FM" for Further Maths. */
export function getSubjectInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  const [firstGrapheme = '', secondGrapheme = ''] = splitGraphemes(firstWord);
  if (isWideGrapheme(firstGrapheme)) return firstGrapheme;

  const lastInitial = otherWords
    .map((word) => [...splitGraphemes(word)][0])
    .findLast(hasLetterCase);
  if (lastInitial) return (firstGrapheme + lastInitial).toUpperCase();
  return firstGrapheme.toUpperCase() + (isWideGrapheme(secondGrapheme) ? '' : secondGrapheme);
}

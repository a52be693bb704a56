// Hermes has no `Intl.Segmenter`.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

// Symbols, emoji and East Asian scripts start here; one of them fills the avatar.
const FIRST_WIDE_CODE_POINT = 0x2100;

function isWideGrapheme(grapheme) {
  return grapheme.codePointAt(0) >= FIRST_WIDE_CODE_POINT;
}

function getFirstGrapheme(word) {
  return [...splitGraphemes(word)][0];
}

/** Accepts a word that starts with a cased letter, and the "2" of "Physics 2". */
function hasInitial(word) {
  const grapheme = getFirstGrapheme(word);
  return grapheme.toLowerCase() !== grapheme.toUpperCase() || /^\d$/.test(word);
}

/** Returns one or two characters for an avatar: "Ma" for Maths, "FM" for Further Maths. */
export function getSubjectInitials(name) {
  const [firstWord, ...otherWords] = name.trim().split(/\s+/);
  const [firstGrapheme = '', secondGrapheme = ''] = splitGraphemes(firstWord);
  if (isWideGrapheme(firstGrapheme)) return firstGrapheme;

  const lastWord = otherWords.findLast(hasInitial);
  if (lastWord) return (firstGrapheme + getFirstGrapheme(lastWord)).toUpperCase();
  return firstGrapheme.toUpperCase() + (isWideGrapheme(secondGrapheme) ? '' : secondGrapheme);
}

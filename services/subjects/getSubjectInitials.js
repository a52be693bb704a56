// Hermes has no `Intl.Segmenter`.
import { splitGraphemes } from 'unicode-segmenter/grapheme';

import { groupBy } from '../../utils/collections';
import { memoizeLast } from '../../utils/memoizeLast';

// Symbols, emoji and East Asian scripts start here; one of them fills the avatar.
const FIRST_WIDE_CODE_POINT = 0x2100;

const ALPHANUMERIC_PATTERN = /[\p{L}\p{N}]/u;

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

function splitWords(name) {
  return name.trim().split(/\s+/);
}

function getPlainInitials(name) {
  const [firstWord, ...otherWords] = splitWords(name);
  const [firstGrapheme = '', secondGrapheme = ''] = splitGraphemes(firstWord);
  if (isWideGrapheme(firstGrapheme)) return firstGrapheme;

  const lastWord = otherWords.findLast(hasInitial);
  if (lastWord) return (firstGrapheme + getFirstGrapheme(lastWord)).toUpperCase();
  return firstGrapheme.toUpperCase() + (isWideGrapheme(secondGrapheme) ? '' : secondGrapheme);
}

/** Returns the start of each word, last word first, then the first letter with each later one. */
function listAlternativeInitials(name) {
  const [firstGrapheme, ...otherGraphemes] = splitGraphemes(splitWords(name).join(''));
  const wordInitials = splitWords(name).filter(hasInitial).reverse().map(getPlainInitials);
  const letterPairs = otherGraphemes
    .filter((grapheme) => ALPHANUMERIC_PATTERN.test(grapheme))
    .map((grapheme) => firstGrapheme.toUpperCase() + grapheme);
  return [...wordInitials, ...letterPairs];
}

/** Returns unused initials for `name`, taken from where it differs from the other `similarNames`. */
function findDistinctInitials(name, similarNames, usedInitials) {
  const otherAlternatives = similarNames
    .filter((other) => other !== name)
    .map(listAlternativeInitials);
  const distinctiveInitials = listAlternativeInitials(name).filter((initials, index) =>
    otherAlternatives.some((alternatives) => alternatives[index] !== initials),
  );
  const isUnused = (initials) => !usedInitials.has(initials.toUpperCase());

  let initials = [...distinctiveInitials, getPlainInitials(name)].find(isUnused);
  for (let number = 2; !initials; number += 1) {
    initials = [getFirstGrapheme(name).toUpperCase() + number].find(isUnused);
  }
  return initials;
}

const getInitialsByName = memoizeLast((subjects) => {
  // Sorted, so that reordering the subjects changes no initials.
  const names = subjects.map((subject) => subject.name).sort();
  const groups = [...groupBy(names, (name) => getPlainInitials(name).toUpperCase())];
  const usedInitials = new Set(
    groups.filter(([, group]) => group.length === 1).map(([key]) => key),
  );
  const initialsByName = new Map();

  for (const [, similarNames] of groups) {
    for (const name of similarNames) {
      const initials =
        similarNames.length === 1
          ? getPlainInitials(name)
          : findDistinctInitials(name, similarNames, usedInitials);
      usedInitials.add(initials.toUpperCase());
      initialsByName.set(name, initials);
    }
  }
  return initialsByName;
});

/**
 * Returns the characters for an avatar: "Ma" for Maths, "FM" for Further Maths. No two names in
 * `subjects` share them: English Language and English Literature are "La" and "Li".
 */
export function getSubjectInitials(name, subjects) {
  return getInitialsByName(subjects).get(name) ?? getPlainInitials(name);
}

import { inferSubjectName } from '../inferSubjectName';
import { findNotice } from '../titles/notices';
import { hasPaperLabel } from '../titles/stripExamTerms';

const MAX_TEXT_LENGTH = 200;

// Unlike `\b`, this finds no boundary beside an accented letter, such as before the "a" of "Biología".
function toWholeWordSource(alternatives) {
  return `(?<![\\wÀ-ž])(?:${alternatives})(?![\\wÀ-ž])`;
}

const ENGLISH_VERBS =
  'is|are|will|has|have|takes? place|starts?|begins?|sit|bring|remember|forget|please|see you';
const SPANISH_VERBS =
  'es(?= el| a la)|será|tendrá lugar|se (?:celebra|realiza)(?:rá)?|empieza|comienza|tienes|recuerda';
const VERB = toWholeWordSource(`${ENGLISH_VERBS}|${SPANISH_VERBS}`);
const VERB_PATTERN = new RegExp(VERB, 'i');
// A name ends at a verb, a comma or a room.
const PHRASE_SEPARATOR_PATTERN = new RegExp(
  `${VERB}|[,;!|](?: |$)| (?=(?:in|at) (?:the |room |hall )|en (?:el aula|el salón|la sala) )`,
  'i',
);
const LINK_WORDS =
  "on|at|from|for|the|an?(?![ -]level)|your|our|my|you|we|i|that|and|then|also|now|be|been|held|scheduled|moved|to|date|time|don['’]t|reminder|note|lasting|duration|el|tu|que";
// These may start a name, as in "La Celestina".
const TRAILING_LINK_WORDS = 'in|Date|Time|las?|del?|día';
const EDGE_CHARACTERS = '[ .,:;@*_–—-]';
const LEADING_PATTERN = new RegExp(
  `^(?:${EDGE_CHARACTERS}|[)\\]]|(?:${LINK_WORDS})(?![^ :,]))+`,
  'i',
);
// In lower case only, so that "Physics I" and "Maths A" keep their last word.
const TRAILING_PATTERN = new RegExp(
  `(?:${EDGE_CHARACTERS}|[([]|${toWholeWordSource(`${LINK_WORDS}|${TRAILING_LINK_WORDS}`)})$`,
);
const LOCATION_PREFIX_PATTERN = /^(?:in (?:the )?|en (?:el|la) |(?:venue|location|room): ?)/i;
const LOCATION_PATTERN = /^(?:room|aula)\b|\b(?:hall|gym|lab|library|studio|room)(?: [A-Z]?\d*)?$/i;

const EXAM_WORD_PATTERN =
  /\b(?:test|final|oral|practical|assessment|listening|speaking|viva|paper|prueba)\b/i;
// These name a season, not one exam.
const PLURAL_PATTERN = /\b(?:exams|examinations|mocks|papers|exámenes)\b/i;

export function hasExamWord(text) {
  return (hasPaperLabel(text) || EXAM_WORD_PATTERN.test(text)) && !PLURAL_PATTERN.test(text);
}

function trimPhrase(text) {
  const trimmedText = text
    .replace(LEADING_PATTERN, '')
    .replace(TRAILING_PATTERN, '')
    .replace(/^\((.*)\)$/, '$1');
  return trimmedText === text ? text : trimPhrase(trimmedText);
}

function isLocation(phrase) {
  return LOCATION_PREFIX_PATTERN.test(phrase) || LOCATION_PATTERN.test(phrase);
}

/**
 * Returns `{ title, location, status, isSentence }` from `texts`, the parts of a line around its
 * date and time. The first three are '' when absent.
 */
export function readSentenceNames(texts) {
  const phrases = texts
    .flatMap((text) => text.slice(0, MAX_TEXT_LENGTH).split(PHRASE_SEPARATOR_PATTERN))
    .map(trimPhrase)
    .filter((phrase) => /\p{L}{2}/u.test(phrase));
  const location = phrases.length > 1 ? (phrases.findLast(isLocation) ?? '') : '';
  const names = phrases.filter((phrase) => phrase !== location);
  const subjects = names.filter(inferSubjectName);
  const name = subjects.find(hasExamWord) ?? subjects[0] ?? '';
  const paper = names.find((phrase) => hasPaperLabel(phrase) && !subjects.includes(phrase));
  return {
    title: name && paper && !hasPaperLabel(name) ? `${name} ${paper}` : name,
    location: location.replace(LOCATION_PREFIX_PATTERN, ''),
    status: phrases.find((phrase) => findNotice([phrase])) ?? '',
    isSentence: texts.some((text) => VERB_PATTERN.test(text)),
  };
}

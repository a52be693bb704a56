import { inferSubjectName } from '../inferSubjectName';
import { findNotice } from '../titles/notices';
import { hasPaperLabel } from '../titles/stripExamTerms';

const MAX_TEXT_LENGTH = 200;

const VERBS = [
  'is|are|will|has|have|takes? place|starts?|begins?|ends|finishes|sit|bring|remember|forget|please|see you',
  'es|son|serán?|se|ha sido|ha|hay|tenemos|tenéis|tienes|tengo|tendrá lugar|(?:realiza|celebra)(?:rá)?|empieza|comienza|queda|recordad|recuerda|recordamos',
].join('|');
// `\b` would also match beside an accented letter.
const VERB = `(?<![a-zà-ÿ])(?:${VERBS})(?![a-zà-ÿ])(?! ?\\d{3})`;
const VERB_PATTERN = new RegExp(VERB, 'i');
// A name ends at a verb, a comma or a room.
const PHRASE_SEPARATOR_PATTERN = new RegExp(
  `${VERB}|[,;!|](?: |$)| (?:that|que) | (?=(?:in|at) (?:the |room |hall )|en (?:el |la )?(?:aula|sala|salón|gimnasio))`,
  'i',
);
const GREETING_PATTERN =
  /^(?:hi|hey|hello|dear|hola|buenas|estimad[oa]s?)\b(?:(?: (?:mrs?|ms|dr|a))? \S+[,:!])?/i;
const LINK_WORDS = [
  "on|at|from|for|the|an?(?![ -]level)|your|our|my|you|we|i|that|and|then|also|now|still|just|be|been|held|scheduled|moved|to|(?:new )?date|time|don['’]?t|reminder|note|lasting|duration",
  'el|las?|los|del?|al|y|para|día|próximo|previsto|tu|su|vuestro|también|ahora|fecha|hora',
].join('|');
const EDGE_CHARACTERS = '[ .,:;@¿?¡–—-]';

/** The label before the name on a line of its own. */
export const NAME_LABEL_PATTERN = /^(?:subject|module|course|asignatura|materia):/i;

const LEADING_PATTERN = new RegExp(
  `^(?:${EDGE_CHARACTERS}|[)\\]]|(?:${LINK_WORDS})(?![^ :,]))+`,
  'i',
);
// In lower case only, so that "Physics I" and "Maths A" keep their last word.
const TRAILING_PATTERN = new RegExp(
  `(?:${EDGE_CHARACTERS}|[([]|(?<![^ (])(?:${LINK_WORDS}|in|Date|Time|Fecha|Hora))$`,
);
const LOCATION_PREFIX_PATTERN =
  /^(?:in (?:the )?|en (?:el |la )?|(?:venue|location|room|aula|lugar): ?)/i;
const LOCATION_PATTERN =
  /^(?:room|aula|sala)\b|\b(?:hall|gym|lab|library|studio|room)(?: [A-Z]?\d*)?$/i;

const EXAM_WORD_PATTERN =
  /\b(?:test|final|oral|practical|assessment|listening|speaking|viva|paper|(?:control|recuperación) de)\b/i;
// These name a season or a free day, not one exam.
const NO_SINGLE_EXAM_PATTERN =
  /\b(?:exams|examinations|mocks|papers|exámenes|timetable|schedule|period|season|coursework)\b|^no /i;

export function hasExamWord(text) {
  return (
    (hasPaperLabel(text) || EXAM_WORD_PATTERN.test(text)) && !NO_SINGLE_EXAM_PATTERN.test(text)
  );
}

function trimPhrase(text) {
  const trimmedText = text
    .replace(NAME_LABEL_PATTERN, '')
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
    .map((text) => text.slice(0, MAX_TEXT_LENGTH).replace(GREETING_PATTERN, ''))
    .flatMap((text) => text.split(PHRASE_SEPARATOR_PATTERN))
    .map(trimPhrase)
    .filter((phrase) => /\p{L}{2}/u.test(phrase));
  const location = phrases.length > 1 ? (phrases.findLast(isLocation) ?? '') : '';
  const names = phrases.filter((phrase) => phrase !== location);
  const subjects = names.filter(inferSubjectName);
  const name = subjects.find(hasExamWord) ?? subjects[0] ?? '';
  const paper = names.find((phrase) => hasPaperLabel(phrase) && !subjects.includes(phrase));
  const title = paper && !hasPaperLabel(name) ? `${name} ${paper}`.trim() : name;
  return {
    title: title.charAt(0).toUpperCase() + title.slice(1),
    location: location.replace(LOCATION_PREFIX_PATTERN, ''),
    status: phrases.find((phrase) => findNotice([phrase])) ?? '',
    isSentence: texts.some((text) => VERB_PATTERN.test(text)),
  };
}

import { findSchedule, maskDates } from './findSchedule';

// The patterns match the result of `maskDates`.
const DATE = '\\0+(?!\\0)';
const DATE_WITH_TIME = `${DATE}(?:,? (?:at |a las )?\\d\\d?(?:[:.]\\d\\d(?: ?[ap]m)?| ?[ap]m))?`;
const MOVE_VERB =
  '\\b(?:moved|moves|re-?scheduled|changed|postponed|brought forward|pushed back|pasa|(?:traslad|cambi|aplaz|adelant)a(?:d[oa])?)';
const AUXILIARY_VERB = '(?:has|have|is|was|will|be|been|being|now|se|ha|sido|queda)';
const TO = '(?:to|al|para el)(?: the)? (?=\\0)';
const FORMER_LABEL =
  '\\b(?:was(?: originally)?|(?:old|original|previous) date|originally|previously|not|no longer|instead of|rather than|en (?:lugar|vez) del?|(?:ya )?no (?:es |sera )?el|antes(?: el)?)(?: be)?(?: scheduled| due| held)?(?: on| for|:)?';

const FORMER_DATE_PATTERN = new RegExp(
  [
    `${MOVE_VERB} (?:from|del) ${DATE_WITH_TIME}(?: ${TO})?`,
    `(?:${DATE_WITH_TIME}\\)?,? (?:${AUXILIARY_VERB} ){0,4})?${MOVE_VERB} ${TO}`,
    `${FORMER_LABEL} ${DATE_WITH_TIME}`,
  ].join('|'),
  'g',
);
const NEW_DATE_PATTERN = new RegExp(`${MOVE_VERB} ${TO}|(?:new date|nueva fecha):? (?=\\0)`);

/** Returns `text` without each date that it replaces or denies, as "moved from 12 May" does. */
export function removeFormerDates(text) {
  const matches = [...maskDates(text).matchAll(FORMER_DATE_PATTERN)];
  return matches.reduceRight(
    (result, { 0: match, index }) =>
      `${result.slice(0, index)}| ${result.slice(index + match.length)}`,
    text,
  );
}

/** Returns the date's text in a remark such as "Moved to 19 May", or ''. */
export function findNewDate(text) {
  const match = /\d/.test(text) && NEW_DATE_PATTERN.exec(maskDates(text));
  return match ? findSchedule(text.slice(match.index)).dateText : '';
}

import { foldText } from '../../../utils/cleanText';

const ADMINISTRATIVE_WORDS = [
  'issued?|dated|printed|published|generated|created|updated|modified|exported|as (?:of|at|on)',
  'signed|signature|approved|version|revised on|ref|sent|wrote|actualizacion|stand',
  'results?|marks|grades|deadline|last (?:date|day)|closing|entry|entries|fees?|birth|dob',
  'week (?:of|beginning|commencing|starting|ending)|w/[cb]',
  'regist(?:er|ration)|enrol+ment|anmeldung|reminder date|revision|review|einsicht',
  'arrive|arrival|report(?:ing)? (?:time|at|by)|doors|meeting|holidays?|term (?:starts|ends)',
  'parents|school (?:closes|reopens)',
  'notas|calificaciones|actas|matricula|plazo|publicacion|escribio|reunion|vacaciones|festivo',
];
const ADMINISTRATIVE_PATTERN = new RegExp(`\\b(?:${ADMINISTRATIVE_WORDS.join('|')})\\b`);

/** Returns true when the date or time that `text` gives or heads is not that of an exam. */
export function isAdministrativeText(text) {
  const spacedText = text.replace(/_|(?<=[a-z])(?=[A-Z])/g, ' ');
  return ADMINISTRATIVE_PATTERN.test(foldText(spacedText));
}

// Formats that a text applies to a placeholder, as in "{{date, lowercase}}". They keep a language's
// grammar in its locale file, out of the code that calls `t`.

const ONE_O_CLOCK_PATTERN = /^0?1:/;
// The vowel "i", which the diphthongs of "hielo" and "hiato" are not.
const LEADING_I_SOUND_PATTERN = /^([ií]|h[ií](?![aeáé]))/i;

export const FORMATS = {
  lowercase: (text) => text.toLowerCase(),
  capitalize: (text) => text[0].toUpperCase() + text.slice(1),
  /** "la 1:30" or "las 2:00" */
  spanishTimeArticle: (time) => `${ONE_O_CLOCK_PATTERN.test(time) ? 'la' : 'las'} ${time}`,
  /** "y Física" or "e Historia" */
  spanishConjunction: (text) => `${LEADING_I_SOUND_PATTERN.test(text) ? 'e' : 'y'} ${text}`,
};

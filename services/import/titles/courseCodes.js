const CODE_FORMS = [
  // CSE210, GEOL 20100, MATH-101-002, CS 61A
  '[A-Z]{2,8}[-_]?\\d{3,6}[A-Z]{0,2}\\d?',
  '[A-Z]{2,4} (?:\\d{3,5}[A-Z]{0,2}|\\d\\d[A-Z]|\\d[A-Z][A-Z\\d]\\d)',
  // cs101, H432
  '[a-zA-Z]{1,4}\\d{3,5}',
  // 1MA1, 21CS42, 4CCS1PPA
  '\\d{1,2}[A-Z]{2,5}\\d[A-Z\\d]{0,4}',
  // 8464/B/1F, 15-213
  '\\d{4,6}',
  '\\d\\d[-.]\\d{3}',
];
const CODE = `(?:${CODE_FORMS.join('|')})(?:[-/_.][A-Z]?\\d{0,3}[A-Z]?\\b){0,3}`;

const CODE_PATTERN = new RegExp(`\\b${CODE}\\b`);
const LEADING_CODES_PATTERN = new RegExp(`^(?:${CODE}(?:[ ,/&_-]+|$))+`);
// A number alone at the end may belong to the name: "Europe since 1945".
const TRAILING_CODE_PATTERN = new RegExp(`[ _-](?!1\\d{3}$)${CODE}$`);

/** Returns the first course code in `text` that is more than a number, or null. */
export function findCourseCode(text) {
  const code = CODE_PATTERN.exec(text)?.[0];
  return code && /\D/.test(code) ? code : null;
}

/** Removes course codes from both ends of `text`. */
export function stripCourseCodes(text) {
  return text.replace(LEADING_CODES_PATTERN, '').replace(TRAILING_CODE_PATTERN, '');
}

/** Returns true when `text` is one course code or a number. */
export function isCourseCode(text) {
  return /^\d+$/.test(text) || findCourseCode(text) === text;
}

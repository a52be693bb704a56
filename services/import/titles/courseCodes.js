const CODE_FORMS = [
  // CSE210, MATH-101, GEOL1A02, cs101, H432
  '[A-Z]{2,8}-?\\d{3,6}[A-Z]{0,2}\\d?',
  '[A-Z]{3,6}\\d[A-Z]\\d\\d',
  '[a-zA-Z]{1,4}\\d{3,6}[A-Z]?',
  // GEOL 20100, Chem 101, COMPSCI 101, CS 61A
  '(?!GCSE|EXAM)[A-Z]{2,4} (?:\\d{3,5}[A-Z]{0,2}|\\d\\d[A-Z]|\\d[A-Z][A-Z\\d]\\d)',
  '(?!Room|Hall)(?:[A-Z][a-z]{2,3}|[A-Z]{5,8}) \\d{3}[A-Z]?',
  // 1MA1, 21CS42, 4CCS1PPA
  '\\d{1,2}[A-Z]{2,5}\\d[A-Z\\d]{0,4}',
  // 8464, 15-213
  '\\d{4,6}',
  '\\d\\d[-.]\\d{3}',
];
// A section or a paper: the "-002" of "MATH-101-002", or the "/B/1F" of "8464/B/1F".
const CODE_SUFFIX = '(?:[-/.](?:[A-Z]?\\d{1,5}[A-Z]?|[A-Z])\\b| 0\\d\\d?\\b){0,3}';
const CODE = `(${CODE_FORMS.join('|')})${CODE_SUFFIX}`;

const CODE_PATTERN = new RegExp(`\\b(?!\\d+\\b)${CODE}\\b`);
const WHOLE_CODE_PATTERN = new RegExp(`^(?:${CODE}|\\d+)$`);
const LEADING_CODES_PATTERN = new RegExp(`^(?:${CODE}(?:[ ,/&+-]+|$))+`);
// A year at the end belongs to the name: "Europe since 1945".
const TRAILING_CODE_PATTERN = new RegExp(` (?!1\\d{3}\\b)${CODE}$`);

/** Returns the first course code in `text` that is more than a number, without its suffix. */
export function findCourseCode(text) {
  return CODE_PATTERN.exec(text)?.[1] ?? null;
}

/** Removes course codes from both ends of `text`. */
export function stripCourseCodes(text) {
  if (!/\d/.test(text)) return text;
  return text.replace(LEADING_CODES_PATTERN, '').replace(TRAILING_CODE_PATTERN, '');
}

/** Returns true when `text` is one course code or a number. */
export function isCourseCode(text) {
  return WHOLE_CODE_PATTERN.test(text);
}

export function startsWithCourseCode(text) {
  return LEADING_CODES_PATTERN.test(text);
}

const EXPLICIT_TIME_FORMS = [
  '\\d[:.]\\d\\d',
  '\\b\\d\\d? ?(?:[ap]\\.?m|uhr)',
  // "2h" is more likely a duration.
  '(?:[7-9]|\\d\\d) ?h(?:\\d\\d)?\\b',
  '\\b[01]\\d{3} ?(?:- ?\\d{4}|h)',
  '\\b(?:noon|midday)',
];
const EXPLICIT_TIME_PATTERN = new RegExp(EXPLICIT_TIME_FORMS.join('|'), 'i');
const MORNING_PATTERN = /\b(?:a\.?m|morning|forenoon|fn|mañana)\b/i;
const AFTERNOON_PATTERN = /\b(?:p\.?m|afternoon|evening|tarde|noche)\b|^(?:an|ev)\b/i;

/** Returns 'am' or 'pm' when `text` names a half of the day, as "Afternoon" does, else null. */
export function findDayPeriod(text) {
  if (MORNING_PATTERN.test(text)) return 'am';
  return AFTERNOON_PATTERN.test(text) ? 'pm' : null;
}

/** Returns true when `text` holds a time that cannot be a day, a year or a slot number. */
export function hasExplicitTime(text) {
  return EXPLICIT_TIME_PATTERN.test(text);
}

export function isEveningText(text) {
  return /\b(?:evening|noche)\b|^ev\b/i.test(text);
}

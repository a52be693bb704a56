import ICAL from 'ical.js';

// Text is formatted a line at a time, so that callers can reuse a line. `ICAL.stringify` on the
// whole calendar folds every line of every event, a character at a time, which is slow on Hermes.

export const LINE_END = ICAL.newLineChar;

// RFC 5545 allows 75 bytes a line. ical.js does not count the space that starts a continuation.
ICAL.foldLength = 74;

// RFC 5545 forbids these in text, and ical.js escapes only the line feed.
const CONTROL_CHARACTER_PATTERN = /[^\n -~\u0080-\uffff]/g;

/** Returns the content line of the property `name`, in lower case, with `text` escaped and folded. */
export function formatTextProperty(name, text) {
  return ICAL.stringify.property([name, {}, 'text', text.replace(CONTROL_CHARACTER_PATTERN, ' ')]);
}

/** Converts the Date `instant` to UTC, as in "20270413T160000Z". */
export function formatInstantValue(instant) {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Converts a date string, as in "20270413". */
export function formatDateValue(date) {
  return date.replace(/-/g, '');
}

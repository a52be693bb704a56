import { memoize } from '../../../utils/memoize';
import { countUtf8Bytes } from '../../../utils/text';

// The value formats of RFC 5545. ical-generator and ical.js fold every line a character at a time,
// which is most of their time on Hermes; here only text that can be too long is folded.

export const LINE_END = '\r\n';

const MAX_LINE_BYTES = 75;
const SHORT_ASCII_LINE_PATTERN = new RegExp(`^[ -~]{0,${MAX_LINE_BYTES}}$`);
const CONTROL_CHARACTER_PATTERN = /[^ -~\u0080-\uffff]/g;

const countCharacterBytes = memoize(countUtf8Bytes);

function escapeText(text) {
  return text
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n|\r|\n/g, '\\n')
    .replace(CONTROL_CHARACTER_PATTERN, ' ');
}

/** Breaks `line` between characters; each continuation starts with a space. */
function foldLine(line) {
  if (SHORT_ASCII_LINE_PATTERN.test(line)) return line;

  let foldedLine = '';
  let lineBytes = 0;
  for (const character of line) {
    const characterBytes = countCharacterBytes(character);
    if (lineBytes + characterBytes > MAX_LINE_BYTES) {
      foldedLine += `${LINE_END} `;
      lineBytes = 1;
    }
    foldedLine += character;
    lineBytes += characterBytes;
  }
  return foldedLine;
}

/** Returns the content line of the property `name`, with `text` escaped and folded. */
export function formatTextProperty(name, text) {
  return foldLine(`${name}:${escapeText(text)}`);
}

/** Converts the Date `instant` to UTC, as in "20270413T160000Z". */
export function formatInstantValue(instant) {
  return instant.toISOString().replace(/[-:]|\.\d+/g, '');
}

/** Converts a date string, as in "20270413". */
export function formatDateValue(date) {
  return date.replace(/-/g, '');
}

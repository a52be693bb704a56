import { collapseWhitespace } from '../../../utils/cleanText';
import { parseIsoDateTime } from '../values/dateTimes';

// Each function accepts an absent `property`.

const ESCAPE_PATTERN = /\\([\\;,:"n])/gi;
const TZID_PATTERN = /;TZID=(?:"([^"]*)"|([^;]*))/i;

function unescapeText(text) {
  return text.replace(ESCAPE_PATTERN, (_, character) =>
    character.toLowerCase() === 'n' ? ' ' : character,
  );
}

/** Returns the unescaped value on one line, or null when it is blank. */
export function readText(property) {
  if (!property) return null;
  return collapseWhitespace(unescapeText(property.value)) || null;
}

/** Returns the value as a date-time, or null when it is not one. */
export function readDateTime(property) {
  const dateTime = property ? parseIsoDateTime(property.value) : null;
  if (!dateTime || dateTime.zoneName) return dateTime;
  const match = TZID_PATTERN.exec(property.parameters);
  return match ? { ...dateTime, zoneName: (match[1] ?? match[2]).trim() || null } : dateTime;
}

export function hasValue(property, upperCaseValue) {
  return property?.value.toUpperCase() === upperCaseValue;
}

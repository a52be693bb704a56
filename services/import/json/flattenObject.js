import { collapseWhitespace } from '../../../utils/cleanText';

/** Returns true for a JSON object or array. */
export function isContainer(value) {
  return typeof value === 'object' && value !== null;
}

/** Returns a JSON value as cell text. An array gives its scalars; null and an object give ''. */
export function toCellText(value) {
  if (Array.isArray(value)) {
    return collapseWhitespace(value.filter((item) => item && !isContainer(item)).join(', '));
  }
  return value === null || isContainer(value) ? '' : collapseWhitespace(String(value));
}

/** Returns the cell texts of `object` by key. `{ start: { date } }` gives the key "start date". */
export function flattenObject(object) {
  const row = {};
  for (const [key, value] of Object.entries(object)) {
    if (!isContainer(value)) {
      row[key] = toCellText(value);
    } else if (!Array.isArray(value)) {
      for (const [childKey, childValue] of Object.entries(value)) {
        // Calendar services write `start.dateTime` for some events and `start.date` for others.
        row[`${key} ${childKey === 'dateTime' ? 'date' : childKey}`] = toCellText(childValue);
      }
    } else if (toCellText(value)) {
      row[key] = toCellText(value);
    }
  }
  return row;
}

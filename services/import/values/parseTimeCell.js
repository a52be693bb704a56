import { parseDateCell } from './parseDateCell';
import { parseTimeRange } from './parseTimeRange';

// Too small for the hour of an exam, so it numbers a slot or a period.
const SLOT_NUMBER_PATTERN = /^(?:[0-6]|0\.\d+|session \d+)$/i;

/** Parses a start or end cell to `{ timeRange, dateParts }` or null. `dateParts` may be null. */
export function parseTimeCell(text) {
  if (SLOT_NUMBER_PATTERN.test(text)) return null;
  const timeRange = parseTimeRange(text);
  if (timeRange) return { timeRange, dateParts: null };

  const dateParts = parseDateCell(text);
  return dateParts?.timeRange ? { timeRange: dateParts.timeRange, dateParts } : null;
}

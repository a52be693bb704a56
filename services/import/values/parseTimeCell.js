import { MINUTES_PER_DAY, toTimeString } from '../../../utils/times';
import { findSchedule, isPlainTime } from './findSchedule';
import { parseDateCell } from './parseDateCell';
import { parseTimeRange } from './parseTimeRange';

// Too small for the hour of an exam, so it numbers a slot or a period.
const SLOT_NUMBER_PATTERN = /^(?:[0-6]|0\.\d+|session \d+)$/i;
// A spreadsheet's time from 07:12, as a fraction of a day: 0.375 is 09:00.
const DAY_FRACTION_PATTERN = /^0\.[3-8]\d*$/;

/** Parses a start or end cell to `{ timeRange, dateParts }` or null. `dateParts` may be null. */
export function parseTimeCell(text) {
  if (DAY_FRACTION_PATTERN.test(text)) {
    return parseTimeCell(toTimeString(Math.round(Number(text) * MINUTES_PER_DAY)));
  }
  if (SLOT_NUMBER_PATTERN.test(text)) return null;
  const timeRange = parseTimeRange(text);
  if (timeRange) return { timeRange, dateParts: null };

  const dateParts = parseDateCell(text);
  if (dateParts) return dateParts.timeRange && { timeRange: dateParts.timeRange, dateParts };

  // A time with a label: "Session I: 9:00".
  const labelledRange = isPlainTime(text) && parseTimeRange(findSchedule(text).timeText);
  return labelledRange ? { timeRange: labelledRange, dateParts: null } : null;
}

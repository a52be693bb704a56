import { containsRange, toRange } from '../../utils/timeRanges';
import { MINUTES_PER_HOUR } from '../../utils/times';
import { GRID_RANGE } from './gridCells';

const DEFAULT_RANGE = toRange({ startTime: '17:00', endTime: '19:00' });
const GAP_MINUTES = MINUTES_PER_HOUR;
const SUGGESTED_MINUTES = MINUTES_PER_HOUR;

/** Returns the initial value of a new range: after a day's `ranges` if it fits, else before them. */
export function suggestRange(ranges) {
  if (ranges.length === 0) return DEFAULT_RANGE;

  const candidates = [
    ranges.at(-1).endMinute + GAP_MINUTES,
    ranges[0].startMinute - GAP_MINUTES - SUGGESTED_MINUTES,
  ].map((startMinute) => ({ startMinute, endMinute: startMinute + SUGGESTED_MINUTES }));
  return candidates.find((range) => containsRange(GRID_RANGE, range)) ?? DEFAULT_RANGE;
}

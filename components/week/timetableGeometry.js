import { getRangeMinutes } from '../../utils/timeRanges';
import { MINUTES_PER_HOUR } from '../../utils/times';

export const HOUR_LABEL_WIDTH = 38;
/** Seven columns leave no room for larger text. */
export const MAX_FONT_SCALE = 1.2;

const BLOCK_MARGIN = 1;
const MIN_HOUR_HEIGHT = 40;
const MAX_HOUR_HEIGHT = 80;
const MIN_SESSION_HEIGHT = 22;
const TAP_STEP_MINUTES = 30;

/**
 * Returns the `{ startHour, endHour, hourHeight }` at which `timetable` fills `availableHeight`. It
 * is taller when an hour or the shortest session would otherwise be too small to read.
 */
export function fitScale({ days, startHour, endHour }, availableHeight) {
  const sessionLengths = days
    .flatMap((day) => day.blocks)
    .filter((block) => block.type === 'session')
    .map((block) => getRangeMinutes(block.range));
  const hourHeight = Math.max(
    Math.min(availableHeight / (endHour - startHour), MAX_HOUR_HEIGHT),
    MIN_HOUR_HEIGHT,
    (MIN_SESSION_HEIGHT * MINUTES_PER_HOUR) / Math.min(...sessionLengths),
  );
  return { startHour, endHour, hourHeight: Math.floor(hourHeight) };
}

/** Returns the distance of `minuteOfDay` from the top of a day's column. */
export function getMinuteOffset(minuteOfDay, { startHour, hourHeight }) {
  return (minuteOfDay / MINUTES_PER_HOUR - startHour) * hourHeight;
}

/** Returns the style that positions `range` in its lane of a day's column. */
export function getBlockFrame({ range, laneIndex = 0, laneCount = 1 }, scale) {
  const top = getMinuteOffset(range.startMinute, scale);
  return {
    position: 'absolute',
    top,
    height: getMinuteOffset(range.endMinute, scale) - top,
    left: `${(100 * laneIndex) / laneCount}%`,
    width: `${100 / laneCount}%`,
    paddingHorizontal: BLOCK_MARGIN,
    paddingBottom: BLOCK_MARGIN,
  };
}

/**
 * Returns `range` from the half-hour that lies `offset` points below its top. The result is at
 * least half an hour long, unless `range` is shorter.
 */
export function getTappedRange({ startMinute, endMinute }, offset, { hourHeight }) {
  const tappedMinute = startMinute + (offset / hourHeight) * MINUTES_PER_HOUR;
  const stepCount = Math.floor(
    Math.min(tappedMinute, endMinute - TAP_STEP_MINUTES) / TAP_STEP_MINUTES,
  );
  return { startMinute: Math.max(startMinute, stepCount * TAP_STEP_MINUTES), endMinute };
}

import { getRangeMinutes } from '../../utils/timeRanges';
import { MINUTES_PER_HOUR } from '../../utils/times';

export const HOUR_LABEL_WIDTH = 38;
export const UNTIMED_EXAM_HEIGHT = 48;
/** Larger text does not fit seven columns. */
export const MAX_FONT_SCALE = 1.2;

const MIN_HOUR_HEIGHT = 36;
const MIN_SESSION_HEIGHT = 24;
const MAX_TOUCH_MARGIN_MINUTES = 30;
const TAP_STEP_MINUTES = 30;

// The grid grows to fill the screen, so positions within it are percentages.

/**
 * Returns the `{ startHour, endHour, minHourHeight }` of `timetable`. At `minHourHeight` its
 * shortest session is still readable.
 */
export function createScale({ days, startHour, endHour }) {
  const sessionLengths = days
    .flatMap((day) => day.blocks)
    .filter((block) => block.type === 'session')
    .map((block) => getRangeMinutes(block.range));
  const minHourHeight = Math.max(
    MIN_HOUR_HEIGHT,
    (MIN_SESSION_HEIGHT * MINUTES_PER_HOUR) / Math.min(...sessionLengths),
  );
  return { startHour, endHour, minHourHeight };
}

function getPercent(minuteOfDay, { startHour, endHour }) {
  return (100 * (minuteOfDay / MINUTES_PER_HOUR - startHour)) / (endHour - startHour);
}

/** Returns the `top` of `minuteOfDay` in the grid. */
export function getMinuteTop(minuteOfDay, scale) {
  return `${getPercent(minuteOfDay, scale)}%`;
}

/** Returns the least height, in points, that `minutes` take in the grid. */
export function getMinHeight(minutes, { minHourHeight }) {
  return (minutes / MINUTES_PER_HOUR) * minHourHeight;
}

/** Returns the style that positions `range` in its lane of a day's column. */
export function getBlockFrame({ range, laneIndex = 0, laneCount = 1 }, scale) {
  return {
    position: 'absolute',
    top: getMinuteTop(range.startMinute, scale),
    bottom: `${100 - getPercent(range.endMinute, scale)}%`,
    left: `${(100 * laneIndex) / laneCount}%`,
    width: `${100 / laneCount}%`,
  };
}

/**
 * Returns the range in which a tap selects `block`: its own, extended halfway to the previous and
 * the next of the day's `blocks`. `hitSlop` would not do, as it ends at the parent's bounds.
 */
export function getTouchRange({ range }, blocks, { startHour, endHour }) {
  const getMargin = (gaps) =>
    Math.min(MAX_TOUCH_MARGIN_MINUTES, ...gaps.filter((gap) => gap >= 0).map((gap) => gap / 2));
  const startMargin = getMargin(blocks.map((other) => range.startMinute - other.range.endMinute));
  const endMargin = getMargin(blocks.map((other) => other.range.startMinute - range.endMinute));

  return {
    startMinute: Math.max(range.startMinute - startMargin, startHour * MINUTES_PER_HOUR),
    endMinute: Math.min(range.endMinute + endMargin, endHour * MINUTES_PER_HOUR),
  };
}

/** Returns the `top` and `bottom` that position `range` within the frame of `touchRange`. */
export function getInsets(range, touchRange) {
  const toPercent = (minutes) => `${(100 * minutes) / getRangeMinutes(touchRange)}%`;
  return {
    top: toPercent(range.startMinute - touchRange.startMinute),
    bottom: toPercent(touchRange.endMinute - range.endMinute),
  };
}

/**
 * Returns `range` from the half-hour that lies `fraction` of the way through it. The result is at
 * least half an hour long, unless `range` is shorter.
 */
export function getTappedRange({ startMinute, endMinute }, fraction) {
  const tappedMinute = startMinute + fraction * (endMinute - startMinute);
  const stepCount = Math.floor(
    Math.min(tappedMinute, endMinute - TAP_STEP_MINUTES) / TAP_STEP_MINUTES,
  );
  return { startMinute: Math.max(startMinute, stepCount * TAP_STEP_MINUTES), endMinute };
}

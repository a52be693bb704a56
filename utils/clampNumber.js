/** Returns the number from `min` to `max` that is nearest to `value`; `max` if `min` exceeds it. */
export function clampNumber(value, min, max) {
  return Math.min(max, Math.max(min, value));
}

/** Compares two JSON values by content. Objects must list their keys in the same order. */
export function isJsonEqual(first, second) {
  return first === second || JSON.stringify(first) === JSON.stringify(second);
}

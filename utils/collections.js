/** Returns a Map from each `getKey(item)` to its items, both in first-seen order. */
export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns a function from a key to the `items` that have it, or to an empty array. */
export function createGroupLookup(items, getKey) {
  const groups = groupBy(items, getKey);
  return (key) => groups.get(key) ?? [];
}

/** Returns true when both arrays hold the same items, by identity, in the same order. */
export function areArraysEqual(first, second) {
  return first.length === second.length && first.every((item, index) => item === second[index]);
}

export function sumBy(items, getValue) {
  return items.reduce((total, item) => total + getValue(item), 0);
}

export function pickKeys(object, keys) {
  return Object.fromEntries(keys.map((key) => [key, object[key]]));
}

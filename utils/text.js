export function padTwoDigits(number) {
  return number < 10 ? `0${number}` : `${number}`;
}

/** Counts Unicode code points, which is the unit of every text limit. */
export function countCharacters(text) {
  return Array.from(text).length;
}

export function countUtf8Bytes(text) {
  return new TextEncoder().encode(text).length;
}

/** Compares by code unit, which orders date strings and times correctly. */
export function compareStrings(first, second) {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}

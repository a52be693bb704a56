// The secure variant needs `crypto.getRandomValues`, which Hermes lacks.
import { nanoid } from 'nanoid/non-secure';

import { sumBy } from './collections';
import { compareStrings } from './text';

const ID_LENGTH = 12;

export function createId() {
  return nanoid(ID_LENGTH);
}

export function findById(records, id) {
  return records.find((record) => record.id === id);
}

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/**
 * Returns `records` in which each of `savedRecords` replaces the record with its id, or is appended.
 * Other records keep their identity, and so does `records` when `savedRecords` is empty.
 */
export function upsertRecords(records, savedRecords) {
  if (savedRecords.length === 0) return records;
  const pendingById = indexById(savedRecords);
  const replacedRecords = records.map((record) => {
    const replacement = pendingById.get(record.id);
    if (replacement) pendingById.delete(record.id);
    return replacement ?? record;
  });
  return replacedRecords.concat([...pendingById.values()]);
}

export function upsertRecord(records, record) {
  return upsertRecords(records, [record]);
}

/** Totals the `minutes` of sessions or logs. */
export function sumMinutes(records) {
  return sumBy(records, (record) => record.minutes);
}

/** Returns a copy sorted by `date`, then `startTime`. A record with no time leads its day. */
export function sortByStart(records) {
  return [...records].sort(
    (first, second) =>
      compareStrings(first.date, second.date) ||
      compareStrings(first.startTime ?? '', second.startTime ?? ''),
  );
}

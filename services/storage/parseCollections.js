import * as v from 'valibot';

import { reindexSubjects } from '../subjects/subjectOrder';
import { createDefaultData } from './defaultData';
import { COLLECTION_NAMES, RECORD_COLLECTIONS, SINGLE_VALUE_SCHEMAS } from './schemas';

const UNKNOWN_COUNT = null;

function parseRecords(rawRecords, { recordSchema, maxCount }) {
  if (!Array.isArray(rawRecords)) return { value: [], omittedCount: UNKNOWN_COUNT };

  const recordsById = new Map();
  for (const rawRecord of rawRecords) {
    const { success, output } = v.safeParse(recordSchema, rawRecord);
    if (success && !recordsById.has(output.id)) recordsById.set(output.id, output);
  }
  const records = [...recordsById.values()].slice(0, maxCount);
  return { value: records, omittedCount: rawRecords.length - records.length };
}

function keepValidFields(rawValue, schema, defaultValue) {
  return Object.fromEntries(
    Object.entries(schema.entries).map(([field, fieldSchema]) => [
      field,
      v.parse(v.fallback(fieldSchema, defaultValue[field]), rawValue?.[field]),
    ]),
  );
}

function parseSingleValue(rawValue, schema, defaultValue) {
  const { success, output } = v.safeParse(schema, rawValue);
  if (success) return { value: output, omittedCount: 0 };
  const value = defaultValue && keepValidFields(rawValue, schema, defaultValue);
  return { value, omittedCount: UNKNOWN_COUNT };
}

function sortSubjects(subjects) {
  return reindexSubjects([...subjects].sort((first, second) => first.sortIndex - second.sortIndex));
}

/**
 * Validates the collections in `raw`. Returns `data`, which holds all that is valid, and
 * `omittedCounts`, which maps each other collection to its number of omitted records, or to null
 * when that is unknown. An invalid setting takes its default.
 */
export function parseCollections(raw, now) {
  const data = createDefaultData(now);
  const omittedCounts = {};

  for (const name of COLLECTION_NAMES) {
    const { value, omittedCount } =
      name in RECORD_COLLECTIONS
        ? parseRecords(raw[name], RECORD_COLLECTIONS[name])
        : parseSingleValue(raw[name], SINGLE_VALUE_SCHEMAS[name], data[name]);
    data[name] = value;
    if (omittedCount !== 0) omittedCounts[name] = omittedCount;
  }
  return { data: { ...data, subjects: sortSubjects(data.subjects) }, omittedCounts };
}

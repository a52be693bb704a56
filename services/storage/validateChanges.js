import * as v from 'valibot';

import { countUtf8Bytes } from '../../utils/text';
import { MAX_VALUE_BYTES } from '../limits';
import { listMissingSubjectIds } from './orphanedRecords';
import { RECORD_COLLECTIONS, SINGLE_VALUE_SCHEMAS } from './schemas';
import { serializeCollection } from './serialization';

const MAX_BYTES_PER_CODE_UNIT = 3;

function assertValidValue(collectionName, schema, value) {
  const { success, issues } = v.safeParse(schema, value);
  if (success) return;
  const path = [collectionName, v.getDotPath(issues[0])].filter(Boolean).join('.');
  throw new TypeError(`${path} cannot be stored: ${issues[0].message}`);
}

function assertValidRecords(collectionName, records, previousRecords) {
  if (records === previousRecords) return;
  const { recordSchema } = RECORD_COLLECTIONS[collectionName];
  const unchangedRecords = new Set(previousRecords);
  const ids = new Set();

  for (const record of records) {
    if (!unchangedRecords.has(record)) assertValidValue(collectionName, recordSchema, record);
    if (ids.has(record.id)) throw new TypeError(`${collectionName} repeats the id ${record.id}`);
    ids.add(record.id);
  }
}

/** Throws a TypeError when the next launch could not read `data` with `changes` applied. */
export function assertValidChanges(data, changes) {
  for (const [name, value] of Object.entries(changes)) {
    if (name in RECORD_COLLECTIONS) assertValidRecords(name, value, data[name]);
    else if (name in SINGLE_VALUE_SCHEMAS)
      assertValidValue(name, SINGLE_VALUE_SCHEMAS[name], value);
    else throw new TypeError(`changes must hold only collections, received ${name}`);
  }

  const [subjectId] = listMissingSubjectIds({ ...data, ...changes });
  if (subjectId) throw new TypeError(`subjectId must name a subject, received ${subjectId}`);
}

function countStoredBytes(records) {
  return countUtf8Bytes(serializeCollection(records));
}

function isOversized(collectionName, records, previousRecords) {
  if (records === previousRecords) return false;
  if (records.length > RECORD_COLLECTIONS[collectionName].maxCount) return true;
  if (serializeCollection(records).length * MAX_BYTES_PER_CODE_UNIT <= MAX_VALUE_BYTES)
    return false;
  // Notification ids are stored unchecked, so a collection can already exceed MAX_VALUE_BYTES.
  const byteCount = countStoredBytes(records);
  return byteCount > MAX_VALUE_BYTES && byteCount > countStoredBytes(previousRecords);
}

/** Returns the name of a collection of `data` that `changes` enlarge beyond its limit, or null. */
export function findOversizedCollection(data, changes) {
  const names = Object.keys(changes).filter((name) => name in RECORD_COLLECTIONS);
  return names.find((name) => isOversized(name, changes[name], data[name])) ?? null;
}

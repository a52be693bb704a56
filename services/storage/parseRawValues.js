import * as v from 'valibot';

import { pickKeys } from '../../utils/collections';
import { parseJson } from '../../utils/parseJson';
import { countUtf8Bytes } from '../../utils/text';
import { MAX_VALUE_BYTES } from '../limits';
import { createDefaultData } from './defaultData';
import { VERSION_1_COLLECTION_NAMES, migrateData } from './migrateData';
import { listMissingSubjectIds } from './orphanedRecords';
import { parseCollections } from './parseCollections';
import { repairReferences } from './repairReferences';
import { COLLECTION_NAMES, FORMAT_VERSION, formatVersionSchema } from './schemas';
import { DATA_KEYS, FORMAT_VERSION_KEY, getCollectionKey, getDamagedValueKey } from './storageKeys';

// A quote inside a JSON string is escaped, so this occurs only between two records.
const RECORD_SEPARATOR = '},{"id"';

/** Returns the complete records at the start of a JSON array that is truncated. */
function parseTruncatedArray(text) {
  return parseJson(`${text.slice(0, text.lastIndexOf(RECORD_SEPARATOR) + 1)}]`);
}

/** Returns the unvalidated collections, and a null count for each whose text is not valid JSON. */
function decodeCollections(rawValues) {
  const collections = {};
  const omittedCounts = {};

  for (const name of COLLECTION_NAMES) {
    const rawValue = rawValues[getCollectionKey(name)] ?? null;
    if (rawValue === null) continue;
    const text = typeof rawValue === 'string' ? rawValue : '';
    collections[name] = parseJson(text);
    if (collections[name] !== undefined) continue;
    collections[name] = parseTruncatedArray(text);
    omittedCounts[name] = null;
  }
  return { collections, omittedCounts };
}

/** Keeps the text of an earlier recovery too, on a line of its own, while both fit in one value. */
function listDamagedEntries(rawValues, collectionNames) {
  return collectionNames.flatMap((name) => {
    const text = rawValues[getCollectionKey(name)];
    if (typeof text !== 'string') return [];
    const key = getDamagedValueKey(name);
    const joinedText = typeof rawValues[key] === 'string' ? `${rawValues[key]}\n${text}` : text;
    return [[key, countUtf8Bytes(joinedText) <= MAX_VALUE_BYTES ? joinedText : text]];
  });
}

function countRecords(collection) {
  return Array.isArray(collection) ? collection.length : Number(collection !== null);
}

function createRecovery({ data, omittedCounts: parseCounts }, rawValues, context) {
  const repairedData = repairReferences(data, context);
  const omittedCounts = { ...parseCounts };
  for (const name of COLLECTION_NAMES) {
    if (countRecords(repairedData[name]) < countRecords(data[name])) omittedCounts[name] = null;
  }

  return {
    data: { ...repairedData, appSettings: { ...data.appSettings, onboardingCompleted: true } },
    damage: {
      omittedCounts,
      placeholderCount: repairedData.subjects.length - data.subjects.length,
      hasIncompleteStage: context.hasIncompleteStage,
      storageEntries: listDamagedEntries(rawValues, Object.keys(omittedCounts)),
    },
  };
}

/**
 * Migrates and validates `rawValues`, as `createRawReader` returns them. Returns `data`, which
 * holds all that can be read, and a `status`:
 *
 * - 'ready': `data` is complete. `formatVersion` is the stored one, or null in a fresh install.
 * - 'damaged': `damage` has the `omittedCounts` of `parseCollections`, the `placeholderCount` of
 *   added subjects, `hasIncompleteStage`, and the `storageEntries` that keep the damaged text.
 * - 'newerFormat': `data` must not be saved.
 */
export function parseRawValues(rawValues, { now, t, hasIncompleteStage = false }) {
  const defaultData = createDefaultData(now);
  if (!hasIncompleteStage && DATA_KEYS.every((key) => rawValues[key] === null)) {
    return { status: 'ready', data: defaultData, formatVersion: null };
  }

  const formatVersion = parseJson(rawValues[FORMAT_VERSION_KEY]);
  const hasValidVersion = v.is(formatVersionSchema, formatVersion);
  const decoded = decodeCollections(rawValues);
  // Version 1 wrote a key only once its collection had changed.
  const impliedCollections =
    formatVersion === 1 && pickKeys(defaultData, VERSION_1_COLLECTION_NAMES);
  // Migration only adds absent fields, so starting at version 1 is safe for an unknown version.
  const raw = migrateData(
    { ...impliedCollections, ...decoded.collections },
    hasValidVersion ? formatVersion : 1,
  );
  const { data, omittedCounts: invalidCounts } = parseCollections(raw, now);
  if (hasValidVersion && formatVersion > FORMAT_VERSION) return { status: 'newerFormat', data };

  const omittedCounts = { ...invalidCounts, ...decoded.omittedCounts };
  const isValid =
    hasValidVersion &&
    !hasIncompleteStage &&
    Object.keys(omittedCounts).length === 0 &&
    listMissingSubjectIds(data).length === 0;
  if (isValid) return { status: 'ready', data, formatVersion };

  const context = { now, t, hasIncompleteStage };
  return { status: 'damaged', ...createRecovery({ data, omittedCounts }, rawValues, context) };
}

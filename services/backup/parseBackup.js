import * as v from 'valibot';

import { parseJson } from '../../utils/parseJson';
import { migrateData } from '../storage/migrateData';
import { listMissingSubjectIds } from '../storage/orphanedRecords';
import { parseCollections } from '../storage/parseCollections';
import { parseRawValues } from '../storage/parseRawValues';
import { FORMAT_VERSION, formatVersionSchema } from '../storage/schemas';
import { FORMAT_VERSION_KEY } from '../storage/storageKeys';
import { instantSchema } from '../storage/valueSchemas';
import { pauseTimerAt } from './createBackupFile';
import { isBackupText } from './isBackupText';

const createdAtSchema = v.pipe(instantSchema, v.toDate());
const envelopeSchema = v.object({
  formatVersion: formatVersionSchema,
  createdAt: createdAtSchema,
  data: v.looseObject({}),
});

function parseBackupFile(file, now) {
  if (file?.formatVersion > FORMAT_VERSION) return { status: 'newerFormat' };
  const { success, output: envelope } = v.safeParse(envelopeSchema, file);
  if (!success) return { status: 'invalid' };

  const { formatVersion, createdAt } = envelope;
  const { data, omittedCounts } = parseCollections(migrateData(envelope.data, formatVersion), now);
  if (Object.keys(omittedCounts).length > 0 || listMissingSubjectIds(data).length > 0) {
    return { status: 'invalid' };
  }
  // A backup of format version 1 can hold a running timer.
  return { status: 'valid', createdAt, data: pauseTimerAt(data, createdAt) };
}

function parseRawDataFile(file, context) {
  const { status, data, damage } = parseRawValues(file, context);
  if (status === 'newerFormat') return { status };
  // A raw-data file of format version 1 has no creation time.
  const createdAt = v.parse(v.fallback(createdAtSchema, null), file.createdAt);
  return {
    status: 'valid',
    createdAt,
    data: createdAt ? pauseTimerAt(data, createdAt) : data,
    damage,
  };
}

/**
 * Migrates and validates the `text` of a backup or a raw-data file. Returns
 * `{ status: 'notBackup' | 'newerFormat' | 'invalid' }` or `{ status: 'valid', createdAt, data }`,
 * where `createdAt` is a Date or null. A raw-data file may also have the `damage` of
 * `parseRawValues`.
 */
export function parseBackup(text, { now, t }) {
  if (!isBackupText(text)) return { status: 'notBackup' };

  // `trim` also removes a byte order mark, which `JSON.parse` rejects.
  const file = parseJson(text.trim());
  const isRawDataFile = file !== undefined && FORMAT_VERSION_KEY in file;
  return isRawDataFile ? parseRawDataFile(file, { now, t }) : parseBackupFile(file, now);
}

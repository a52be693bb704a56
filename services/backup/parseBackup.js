import * as v from 'valibot';

import { dropOrphanedRecords } from '../storage/dropOrphanedRecords';
import { COLLECTION_SCHEMAS, FORMAT_VERSION } from '../storage/schemas';
import { reindexSubjects } from '../subjects/subjectOrder';
import { isBackupText } from './isBackupText';

function hasNoOrphanedRecords(data) {
  return Object.entries(dropOrphanedRecords(data)).every(
    ([collectionName, collection]) => collection === data[collectionName],
  );
}

const backupSchema = v.object({
  formatVersion: v.literal(FORMAT_VERSION),
  createdAt: v.pipe(v.string(), v.isoTimestamp(), v.toDate()),
  data: v.pipe(v.object(COLLECTION_SCHEMAS), v.check(hasNoOrphanedRecords)),
});

function parseJsonOrNull(text) {
  try {
    // `trim` also removes a byte order mark, which `JSON.parse` rejects.
    return JSON.parse(text.trim());
  } catch {
    return null;
  }
}

function sortSubjects(subjects) {
  return reindexSubjects([...subjects].sort((first, second) => first.sortIndex - second.sortIndex));
}

/**
 * Validates the `text` of a backup file. Returns `{ status: 'valid', createdAt, data }`, where
 * `createdAt` is a Date, or `{ status: 'notBackup' | 'newerFormat' | 'invalid' }`.
 */
export function parseBackup(text) {
  if (!isBackupText(text)) return { status: 'notBackup' };

  const backup = parseJsonOrNull(text);
  if (backup?.formatVersion > FORMAT_VERSION) return { status: 'newerFormat' };

  const result = v.safeParse(backupSchema, backup, { abortEarly: true });
  if (!result.success) return { status: 'invalid' };

  const { createdAt, data } = result.output;
  return { status: 'valid', createdAt, data: { ...data, subjects: sortSubjects(data.subjects) } };
}

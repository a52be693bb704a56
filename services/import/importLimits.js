import { ImportError } from './ImportError';

export const MAX_FILE_BYTES = 5 * 1024 * 1024;
export const MAX_ROW_COUNT = 10_000;
// Later columns are not read, which bounds the work for each row.
export const MAX_COLUMN_COUNT = 200;

/** Throws an ImportError when `rowCount` is above MAX_ROW_COUNT. */
export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) throw new ImportError('tooLarge', 'tooManyRows');
}

import { ImportError } from './ImportError';

const BYTES_PER_MEGABYTE = 1024 * 1024;

export const MAX_FILE_BYTES = 10 * BYTES_PER_MEGABYTE;
export const MAX_UNPACKED_BYTES = 50 * BYTES_PER_MEGABYTE;
export const MAX_PAGE_COUNT = 200;
// Counts exams and ignored rows, before repeats are merged.
export const MAX_ROW_COUNT = 10_000;
// Also counts titles and headers, so that a long file is refused before its cells are read.
export const MAX_LINE_COUNT = 2 * MAX_ROW_COUNT;
const MAX_FILLED_CELL_COUNT = 50 * MAX_ROW_COUNT;
// Later columns and characters are not read, which bounds the work for each row.
export const MAX_COLUMN_COUNT = 200;
export const MAX_CELL_LENGTH = 4000;

/** Throws an ImportError when `byteCount` is above MAX_FILE_BYTES. */
export function assertByteCount(byteCount) {
  if (byteCount > MAX_FILE_BYTES) throw new ImportError('tooLarge', 'tooManyBytes');
}

/** Throws an ImportError when `rowCount` is above MAX_ROW_COUNT. */
export function assertRowCount(rowCount) {
  if (rowCount > MAX_ROW_COUNT) throw new ImportError('tooLarge', 'tooManyRows');
}

/** Throws an ImportError when `lineCount` is above MAX_LINE_COUNT. */
export function assertLineCount(lineCount) {
  if (lineCount > MAX_LINE_COUNT) throw new ImportError('tooLarge', 'tooManyRows');
}

/** Throws an ImportError when `cellCount` is above MAX_FILLED_CELL_COUNT. */
export function assertFilledCellCount(cellCount) {
  if (cellCount > MAX_FILLED_CELL_COUNT) throw new ImportError('tooLarge', 'tooManyRows');
}

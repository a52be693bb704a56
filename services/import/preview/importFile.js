import { ImportError } from '../ImportError';
import { MAX_FILE_BYTES } from '../importLimits';
import { parseExamFile } from '../parseExamFile';

const TOO_LARGE_ERROR = { code: 'tooLarge', causeCode: 'tooManyBytes' };
const READ_ERROR = { code: 'inaccessible', causeCode: 'readFailed' };

/**
 * Reads `fileSource`, which is `{ pickedFile }` or `{ url }`, through the `files` adapter. Resolves
 * to `{ fileName, text }`, or to `{ fileName, error }` with the codes of an ImportError.
 */
export async function readImportFile({ pickedFile, url }, { files, system }) {
  let fileName = null;
  try {
    const file = pickedFile ?? (await files.openHandOver(url));
    fileName = file.name;
    if (file.size > MAX_FILE_BYTES) return { fileName, error: TOO_LARGE_ERROR };
    return { fileName, text: await file.readText() };
  } catch (error) {
    system.logError(error);
    return { fileName, error: READ_ERROR };
  }
}

/** Returns `{ timetable }`, the result of `parseExamFile`, or `{ error }`, its ImportError. */
export function tryParseExamFile(text, options) {
  try {
    return { timetable: parseExamFile(text, options) };
  } catch (error) {
    if (error instanceof ImportError) return { error };
    throw error;
  }
}

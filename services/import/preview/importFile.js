import { isBackupText } from '../../backup/isBackupText';
import { decodeFile } from '../decodeFile';
import { decodeText } from '../decodeText';
import { ImportError } from '../ImportError';
import { assertByteCount } from '../importLimits';
import { readTimetableAsync } from '../readTimetable';
import { runStepsAsync } from '../runSteps';
import { prepareTimetable } from './prepareTimetable';

const READ_ERROR = { code: 'inaccessible', causeCode: 'readFailed' };
const PARSER_ERROR = { code: 'unreadable', causeCode: 'unknownFormat' };
const JSON_PREFIX_BYTE_COUNT = 64;

/** Returns an ImportError as it is. Any other `error` is logged, unless the task was aborted. */
function toDisplayedError(error, fallbackError, { system, signal }) {
  if (error instanceof ImportError) return error;
  if (!signal?.aborted) system.logError(error);
  return fallbackError;
}

// The test of the first bytes saves decoding a whole PDF or workbook as text.
function findBackupText(bytes) {
  const decoder = new TextDecoder();
  const prefix = decoder.decode(bytes.subarray(0, JSON_PREFIX_BYTE_COUNT));
  if (!prefix.trimStart().startsWith('{')) return null;
  const text = decoder.decode(bytes);
  return isBackupText(text) ? text : null;
}

function decodePastedText(text) {
  return isBackupText(text) ? { backupText: text } : { content: decodeText(text) };
}

async function readAndDecode(file, options) {
  assertByteCount(file.size);
  const bytes = await file.readBytes();
  const backupText = findBackupText(bytes);
  return backupText ? { backupText } : { content: await decodeFile(bytes, options) };
}

/**
 * Opens `fileSource`, which is `{ pickedFile }`, `{ url }` or `{ pastedText }`. Resolves to
 * `{ fileName, isPasted }` with one of `content` for `tryReadTimetable`, `backupText`, or `error`,
 * which has the codes of an ImportError. `options` is `{ files, system, onProgress, signal }`.
 */
export async function openImportFile({ pickedFile, url, pastedText }, options) {
  const isPasted = pastedText !== undefined;
  let fileName = null;
  try {
    if (isPasted) return { fileName, isPasted, ...decodePastedText(pastedText) };
    const file = pickedFile ?? (await options.files.openHandOver(url));
    fileName = file.name;
    return { fileName, isPasted, ...(await readAndDecode(file, options)) };
  } catch (error) {
    return { fileName, isPasted, error: toDisplayedError(error, READ_ERROR, options) };
  }
}

/** A file that only cancels exams gives a timetable with no `exams`. */
async function readExamsOrCancellations(content, options) {
  try {
    return await readTimetableAsync(content, options);
  } catch (error) {
    if (!error.details?.cancelledExams?.length) throw error;
    return { ...error.details, exams: [] };
  }
}

/**
 * Resolves to `{ timetable }`, a result of `prepareTimetable`, or to `{ error }`. `options` are
 * those of `readTimetableAsync`, and `system`.
 */
export async function tryReadTimetable(content, options) {
  try {
    const timetable = await readExamsOrCancellations(content, options);
    return { timetable: await runStepsAsync(prepareTimetable(timetable, options.now), options) };
  } catch (error) {
    return { error: toDisplayedError(error, PARSER_ERROR, options) };
  }
}

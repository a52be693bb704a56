import { decodeFile } from './decodeFile';
import { readTimetableAsync } from './readTimetable';

/** Parses the `bytes` of any supported file. `readTimetableAsync` describes the rest. */
export async function parseTimetable(bytes, options) {
  return readTimetableAsync(await decodeFile(bytes, options), options);
}

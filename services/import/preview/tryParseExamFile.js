import { ImportError } from '../ImportError';
import { parseExamFile } from '../parseExamFile';

/** Returns `{ timetable }`, the result of `parseExamFile`, or `{ error }`, its ImportError. */
export function tryParseExamFile(text, options) {
  try {
    return { timetable: parseExamFile(text, options) };
  } catch (error) {
    if (error instanceof ImportError) return { error };
    throw error;
  }
}

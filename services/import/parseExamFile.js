import { decodeText } from './decodeText';
import { readTimetable } from './readTimetable';

/** Parses any supported `text`. `readTimetable` describes `options`, the result and the errors. */
export function parseExamFile(text, options) {
  return readTimetable(decodeText(text), options);
}

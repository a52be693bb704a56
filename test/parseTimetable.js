import { parseExamFile } from '../services/import/parseExamFile';
import { NOW } from './builders/records';

/** Parses the file whose lines are `lines`. */
export function parseLines(lines, { dateOrder } = {}) {
  return parseExamFile(lines.join('\n'), { now: NOW, dateOrder });
}

export function parseJsonValue(value) {
  return parseLines([JSON.stringify(value)]);
}

/** Each of `events` is the property lines of one VEVENT. */
export function buildCalendarLines(...events) {
  const eventLines = events.flatMap((lines) => ['BEGIN:VEVENT', ...lines, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', ...eventLines, 'END:VCALENDAR'];
}

export function parseEvents(...events) {
  return parseLines(buildCalendarLines(...events));
}

/** Returns the error that parsing `lines` throws, or null. */
export function getParseError(lines) {
  try {
    parseLines(lines);
    return null;
  } catch (error) {
    return error;
  }
}

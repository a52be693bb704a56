import { parseExamFile } from '../services/import/parseExamFile';
import { parseTimetable } from '../services/import/parseTimetable';
import { NOW } from './builders/records';

/** Parses the file whose lines are `lines`. */
export function parseLines(lines, options) {
  return parseExamFile(lines.join('\n'), { now: NOW, ...options });
}

export function parseBytes(bytes, options) {
  return parseTimetable(bytes, { now: NOW, ...options });
}

/** Returns "Maths 2027-05-13 09:00" for each exam of a parse result. */
export function listSittings({ exams }) {
  return exams.map(({ title, date, startTime }) => `${title} ${date} ${startTime ?? ''}`.trim());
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
export function getParseError(lines, options) {
  try {
    parseLines(lines, options);
    return null;
  } catch (error) {
    return error;
  }
}

import { parseCalendar } from './calendar/parseCalendar';
import { ImportError } from './ImportError';
import { MAX_FILE_BYTES } from './importLimits';
import { parseRecords } from './table/parseRecords';
import { readCsvRecords } from './table/readCsvRecords';
import { readJsonRecords } from './table/readJsonRecords';

const CALENDAR_START_PATTERN = /^BEGIN:(?:VCALENDAR|VEVENT)\b/im;
// A CSV title row may also start with a bracket, as in "[Draft] Summer exams".
const JSON_START_PATTERN = /^(?:\{|\[\s*(?:[[\]{"\d]|null|$))/;

function isBinary(text) {
  return text.startsWith('%PDF-') || text.includes('\0');
}

function parseRows(text, options) {
  if (text.length > MAX_FILE_BYTES) throw new ImportError('tooLarge', 'tooManyBytes');
  if (isBinary(text)) throw new ImportError('unreadable', 'binaryFile');

  const content = text.replace(/\r+\n?/g, '\n');
  // `trim` also removes a byte order mark.
  const trimmedContent = content.trim();
  if (trimmedContent === '') throw new ImportError('empty', 'blankFile');
  if (JSON_START_PATTERN.test(trimmedContent)) {
    return parseRecords(readJsonRecords(trimmedContent), options);
  }
  if (CALENDAR_START_PATTERN.test(trimmedContent)) return parseCalendar(trimmedContent);
  // Not trimmed, because a leading tab is an empty cell.
  return parseRecords(readCsvRecords(content), options);
}

/**
 * Parses iCalendar, JSON or CSV `text` into `{ exams, ignoredRows, ignoredRowCount }`, in file
 * order and in local time, or throws an ImportError. Texts are not cut to their limits.
 * `now` is the Date from which a missing year is assumed. `dateOrder`, 'dayFirst' or 'monthFirst',
 * applies only when the file does not settle the order itself.
 */
export function parseExamFile(text, { now, dateOrder }) {
  const rowResults = parseRows(text, { now, dateOrder });
  if (rowResults.length === 0) throw new ImportError('empty', 'noRows');

  const exams = rowResults.map((result) => result.exam).filter(Boolean);
  const ignoredRows = rowResults.map((result) => result.ignoredRow).filter(Boolean);
  if (exams.length === 0) throw new ImportError('empty', 'allRowsIgnored', { ignoredRows });
  return { exams, ignoredRows, ignoredRowCount: ignoredRows.length };
}

import { readCalendar } from './calendar/readCalendar';
import { ImportError } from './ImportError';
import { assertByteCount } from './importLimits';
import { readJson } from './json/readJson';
import { readCsv } from './text/readCsv';
import { readHtml } from './text/readHtml';

const CALENDAR_START_PATTERN = /^BEGIN:(?:VCALENDAR|VEVENT)\b/im;
// A title row or a chat message may also start with a bracket: "[Draft]", "[14/05, 09:00]".
const JSON_START_PATTERN = /^(?:\{|\[\s*(?:[[\]{"]|\d+\s*[,\]]|null|$))/;
// A quoted key after an opening brace, which marks JSON even below other text.
const JSON_KEY_PATTERN = /\{\s*"[^"\n]{1,80}" ?:/;
const CODE_FENCE_PATTERN = /^```[a-z]*$/gm;
const HTML_START_PATTERN = /^<[!?a-z]/i;

/** Decodes any supported `text` to the content that `readTimetable` takes, or throws an ImportError. */
export function decodeText(text) {
  assertByteCount(text.length);
  if (text.startsWith('%PDF-') || text.includes('\0')) {
    throw new ImportError('unreadable', 'binaryFile');
  }
  // `trim` also removes a byte order mark.
  if (text.trim() === '') throw new ImportError('empty', 'blankFile');

  const normalizedText = text.replace(/[\r\n]{2,}|\r/g, '\n').replace(CODE_FENCE_PATTERN, '');
  const trimmedText = normalizedText.trim();
  if (JSON_START_PATTERN.test(trimmedText)) return { sheets: [readJson(trimmedText)] };
  if (HTML_START_PATTERN.test(trimmedText)) return { sheets: [readHtml(trimmedText)] };
  if (CALENDAR_START_PATTERN.test(trimmedText)) return { calendar: readCalendar(trimmedText) };
  if (JSON_KEY_PATTERN.test(trimmedText)) throw new ImportError('unreadable', 'invalidJson');
  // Not trimmed, because a leading tab is an empty cell.
  return { sheets: [readCsv(normalizedText)] };
}

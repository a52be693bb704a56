import Papa from 'papaparse';

import { ImportError } from '../ImportError';
import { assertLineCount, MAX_LINE_COUNT } from '../importLimits';
import { createSheet } from '../sheets';
import { listHeaderFields } from '../table/matchColumn';

// The comma is last, because it also occurs inside the cells of the other formats.
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_LENGTH = 20_000;
const EMPTY_ROW_PATTERN = /^[ \t;|,]*\n/gm;
// The row below the header of a Markdown or plain-text table.
const RULE_ROW_PATTERN = /^[ |:+]*[-=]{3}[ |:+=-]*$/gm;
// The time stamp and sender that a chat app puts before a copied message.
const CHAT_PREFIX_PATTERN =
  /^\u200e?(?:\[[\d/.:, -]{8,24}\s?(?:[ap]m)?[\d/., ]{0,12}\]|[\d/.]{6,10}, [\d:]{4,8}(?:\s?[ap]m)? -(?= [^:\d\n]{1,40}:[^\n]*\d)) [^:\n]{1,40}: /gim;
const SPACE_GAP_PATTERN = / {2,}/g;

function isHeaderLine(line, delimiter) {
  return new Set(listHeaderFields(line.split(delimiter))).size > 1;
}

/** Papa Parse's own detection compares row lengths, which title rows and decimal commas distort. */
function detectDelimiter(text) {
  const lines = text.slice(0, SAMPLE_LENGTH).split('\n').filter(Boolean);
  const candidates = [...DELIMITERS, SPACE_GAP_PATTERN];
  for (const line of lines) {
    const delimiter = candidates.find((candidate) => isHeaderLine(line, candidate));
    if (delimiter) return delimiter;
  }
  const isFrequent = (candidate) =>
    lines.filter((line) => line.trim().split(candidate).length > 1).length >= lines.length / 2;
  return candidates.find(isFrequent) ?? ',';
}

/** Papa Parse reads a quote as plain text when a space precedes it. */
function removeSpaceBeforeQuotes(text, delimiter) {
  return text.replace(new RegExp(`[${delimiter}] +"(?=[^"\\n${delimiter}])`, 'g'), `${delimiter}"`);
}

function parseRows(text, delimiter) {
  if (delimiter === SPACE_GAP_PATTERN) {
    return parseRows(text.replace(/^ +/gm, '').replace(SPACE_GAP_PATTERN, '\t'), '\t');
  }
  const { data, errors } = Papa.parse(removeSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    preview: MAX_LINE_COUNT + 1,
    // Fast mode splits the whole text, whatever `preview` is.
    fastMode: false,
  });
  if (!errors.some((error) => error.type === 'Quotes')) return data;

  const lines = text.split('\n', MAX_LINE_COUNT + 1);
  if (lines.some((line) => isHeaderLine(line, delimiter))) {
    throw new ImportError('unreadable', 'unclosedQuote');
  }
  // In prose, a quotation mark is an ordinary character.
  return lines.map((line) => [line]);
}

/** Returns the sheet of delimited `text` or of prose. Its lines end in "\n". */
export function readCsv(text) {
  const filledText = text
    .replace(EMPTY_ROW_PATTERN, '')
    .replace(RULE_ROW_PATTERN, '')
    .replace(CHAT_PREFIX_PATTERN, '');
  const rows = parseRows(filledText, detectDelimiter(filledText));
  assertLineCount(rows.length);
  return createSheet(rows.map((cells) => ({ cells })));
}

import Papa from 'papaparse';

import { ImportError } from '../ImportError';
import { assertRowCount, MAX_COLUMN_COUNT } from '../importLimits';
import { collapseWhitespace } from '../values/cleanText';
import { mapColumns } from './mapColumns';
import { readGridRecords } from './readGridRecords';

// The comma is last, because it also occurs inside the cells of the other formats.
const DELIMITERS = ['\t', ';', '|', ','];
const HEADER_SEARCH_LENGTH = 20_000;
const MAX_HEADER_ROW_COUNT = 30;

/** Papa Parse's own detection compares row lengths, which title rows and decimal commas distort. */
function detectDelimiter(text) {
  const lines = text.slice(0, HEADER_SEARCH_LENGTH).split('\n');
  for (const line of lines) {
    const delimiter = DELIMITERS.find(
      (candidate) => Object.keys(mapColumns(line.split(candidate))).length > 1,
    );
    if (delimiter) return delimiter;
  }
  return DELIMITERS.find((candidate) => lines[0].includes(candidate)) ?? ',';
}

/** Papa Parse reads a quote as plain text when a space precedes it. */
function removeSpaceBeforeQuotes(text, delimiter) {
  return text.replace(new RegExp(`[${delimiter}] +"(?=[^"\\n${delimiter}])`, 'g'), `${delimiter}"`);
}

/** Returns the records of delimited `text`, whose lines end in "\n". */
export function readCsvRecords(text) {
  const delimiter = detectDelimiter(text);
  const { data: rows, errors } = Papa.parse(removeSpaceBeforeQuotes(text, delimiter), {
    delimiter,
    newline: '\n',
    skipEmptyLines: 'greedy',
  });
  // Refuses a long file before its cells are read; the exact count follows the header search.
  assertRowCount(rows.length - MAX_HEADER_ROW_COUNT);

  const records = readGridRecords(
    rows.map((cells) => cells.slice(0, MAX_COLUMN_COUNT).map(collapseWhitespace)),
  );
  // Checked last, so that prose with a stray quote is reported as an unknown format.
  if (errors.some((error) => error.type === 'Quotes')) {
    throw new ImportError('unreadable', 'unclosedQuote');
  }
  return records;
}

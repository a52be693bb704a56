import { ImportError } from '../ImportError';
import { isCancellationText } from '../titles/isCancellationText';
import { findDateIndex } from './findDateIndex';
import { hasNameColumn, listColumnIndices, mapColumns, NAME_FIELDS } from './mapColumns';

const CANCELLATION_FIELDS = ['status', 'title', 'subject', 'date', 'startTime', 'location'];
const YEAR_PATTERN = /^20\d\d$/;
const EMPTY_VALUE_PATTERN = /^(?:[-–—?]+|#?n\/a|null|none|nan)$/i;
const TRUE_PATTERN = /^(?:true|yes|y|1|on|x)$/i;

/** An unquoted "May 12, 2027" takes two cells, which shifts the rest of its row. */
function rejoinSplitDate(cells, dateIndex, columnCount) {
  if (cells.length <= columnCount || !YEAR_PATTERN.test(cells[dateIndex + 1])) return cells;
  const [dateText, yearText, ...laterCells] = cells.slice(dateIndex);
  return [...cells.slice(0, dateIndex), `${dateText}, ${yearText}`, ...laterCells];
}

/** Returns the one column that is read for each field. */
function selectIndices(columns, dateIndex) {
  const bestEntries = Object.entries(columns).map(([field, indices]) => [
    field,
    indices.find((index) => index !== dateIndex),
  ]);
  return {
    ...Object.fromEntries(bestEntries),
    date: dateIndex,
    // A weekday elsewhere in the row may be the day of the class.
    day: columns.day?.find((index) => Math.abs(index - dateIndex) === 1),
  };
}

function createRecord(cells, columns, indices) {
  function readCell(index) {
    const text = index === undefined ? '' : cells[index];
    return !text || EMPTY_VALUE_PATTERN.test(text) ? '' : text;
  }
  const readCells = (cellIndices = []) => cellIndices.map(readCell).filter(Boolean);

  return {
    titles: readCells(columns.title),
    subjects: readCells(columns.subject),
    paper: readCell(indices.paper),
    code: readCell(indices.code),
    description: readCell(indices.description),
    date: readCell(indices.revisedDate) || readCell(indices.date),
    day: readCell(indices.revisedDate) ? '' : readCell(indices.day),
    startTime: readCell(indices.startTime),
    session: readCell(indices.session),
    endDate: readCell(indices.endDate),
    endTime: readCell(indices.endTime),
    timeZone: readCell(indices.timeZone),
    durationMinutes: readCell(indices.durationMinutes),
    durationHours: readCell(indices.durationHours),
    duration: readCell(indices.duration),
    location: readCells([indices.building, indices.location]).join(' '),
    externalRef: readCell(indices.externalRef),
    isAllDay: TRUE_PATTERN.test(readCell(indices.allDay)),
    isCancelled:
      TRUE_PATTERN.test(readCell(indices.cancelled)) ||
      readCells(CANCELLATION_FIELDS.map((field) => indices[field])).some(isCancellationText),
    isDateInherited: false,
  };
}

/**
 * Converts `rows` of cells to "records", which hold each field's text, or '' when it is absent.
 * `isDateFirst` is true when the date column precedes every name column.
 */
export function readTable(headers, rows) {
  const columns = mapColumns(headers);
  const dateIndex = findDateIndex(headers, rows, columns);
  if (!hasNameColumn(columns)) throw new ImportError('unreadable', 'noTitleColumn');

  const indices = selectIndices(columns, dateIndex);
  return {
    records: rows.map((cells) =>
      createRecord(rejoinSplitDate(cells, dateIndex, headers.length), columns, indices),
    ),
    isDateFirst: listColumnIndices(columns, NAME_FIELDS).every((index) => index > dateIndex),
  };
}

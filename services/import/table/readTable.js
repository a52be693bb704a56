import { ImportError } from '../ImportError';
import { isCancellationText } from '../titles/isCancellationText';
import { parseDateCell } from '../values/parseDateCell';
import {
  DATE_FALLBACK_FIELDS,
  hasNameColumn,
  listColumnIndices,
  mapColumns,
  NAME_FIELDS,
} from './mapColumns';

const EMPTY_VALUE_PATTERN = /^(?:[-–—?]+|#?n\/a|null|none|nan)$/i;
const TRUE_PATTERN = /^(?:true|yes|y|1|on|x)$/i;

function findDateIndex(columns, rows) {
  if (columns.date) return columns.date[0];
  const dateIndex = listColumnIndices(columns, DATE_FALLBACK_FIELDS).find((index) =>
    rows.some((cells) => {
      const dateParts = parseDateCell(cells[index] ?? '');
      // "9.10" in a time column is not 9 October.
      return dateParts && !(dateParts.isOrderUnknown && dateParts.year === null);
    }),
  );
  if (dateIndex === undefined) throw new ImportError('unreadable', 'noDateColumn');
  return dateIndex;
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
    isCancelled: TRUE_PATTERN.test(readCell(indices.cancelled)) || cells.some(isCancellationText),
    isDateInherited: false,
  };
}

/**
 * Converts `rows` of cells to "records", which hold each field's text, or '' when it is absent.
 * `isDateFirst` is true when the date column precedes every name column.
 */
export function readTable(headers, rows) {
  const columns = mapColumns(headers);
  const dateIndex = findDateIndex(columns, rows);
  if (!hasNameColumn(columns)) throw new ImportError('unreadable', 'noTitleColumn');

  const indices = selectIndices(columns, dateIndex);
  return {
    records: rows.map((cells) => createRecord(cells, columns, indices)),
    isDateFirst: listColumnIndices(columns, NAME_FIELDS).every((index) => index > dateIndex),
  };
}

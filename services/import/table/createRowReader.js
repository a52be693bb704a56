import { sumBy } from '../../../utils/collections';
import { memoize } from '../../../utils/memoize';
import { assertRowCount } from '../importLimits';
import { createRecord } from '../records/createRecord';
import { createSource, joinLines } from '../sheets';
import { isCourseCode, startsWithCourseCode } from '../titles/courseCodes';
import { findNotice } from '../titles/notices';
import { findSchedule } from '../values/findSchedule';
import { isSameDay } from '../values/parseDateCell';
import { filterByField } from './columnRoles';
import { readCell } from './createColumns';
import { applyGridEntry, continuesMergedCell } from './gridRecords';
import { groupColumns } from './groupColumns';
import { readRowDates } from './readRowDates';
import { splitGridCell } from './splitGridCell';

const TEXT_FIELDS = [
  ...['title', 'subject', 'paper', 'code', 'startTime', 'session', 'endDate', 'endTime'],
  ...['timeZone', 'durationMinutes', 'durationHours', 'duration', 'building', 'location'],
  'externalRef',
];
const DATE_WITH_TIME_PATTERN = /\d:\d|[ap]\.?m\b/i;
const TRUE_PATTERN = /^(?:true|yes|y|1|on|x)$/i;

/** Returns the time that a header or a heading gives to a row without one. */
function findSharedTime(record, row, { anchor, columnsByField }) {
  if (DATE_WITH_TIME_PATTERN.test(record.date)) return '';
  if (columnsByField.startTime || columnsByField.session) return anchor.time;
  return anchor.time || columnsByField.date?.time || row.heading.time;
}

function createRowRecord(row, rowDate, group) {
  const { anchor, columnsByField, sitting, sourceColumns, statusColumns, textColumns } = group;
  const isCancelled = TRUE_PATTERN.test(readCell(row, columnsByField.cancelled));
  const statusTexts = statusColumns.map((column) => joinLines(readCell(row, column)));
  const hasOwnDate = readCell(row, columnsByField.date) !== '';
  const sourceCells = sourceColumns.map((column) => row.cells[column.index] ?? '');
  const record = createRecord({
    ...rowDate,
    sitting,
    status: isCancelled ? 'Cancelled' : (statusTexts.find((text) => findNotice([text])) ?? ''),
    isAllDay: TRUE_PATTERN.test(readCell(row, columnsByField.allDay)),
    seasonStart: row.heading.seasonStart,
    source: createSource(
      [hasOwnDate ? '' : rowDate.date, anchor.time, ...sourceCells],
      row.page,
      row.sheetName,
    ),
  });
  for (const column of textColumns) record[column.field] = joinLines(readCell(row, column));
  if (!record.startTime && !record.session) record.startTime = findSharedTime(record, row, group);
  return record;
}

/** Splits a row whose cell lists several exams, one a line, each with its code. */
function splitStackedNames(record, row, { anchor }) {
  const text = readCell(row, anchor);
  if (!text.includes('\n') || anchor.field === 'date') return [record];
  const names = text.split('\n');
  const codes = record.code.split(' ');
  if (codes.length === names.length && codes.every(isCourseCode)) {
    return names.map((name, index) => ({ ...record, [anchor.field]: name, code: codes[index] }));
  }
  return names.every(startsWithCourseCode)
    ? names.map((name) => ({ ...record, [anchor.field]: name }))
    : [record];
}

function prepareGroups(table) {
  const groups = groupColumns(table.columns);
  const countCells = ({ anchor }) => table.rows.filter((row) => row.cells[anchor.index]).length;
  assertRowCount(sumBy(groups, countCells));

  return groups.map((group) => {
    const ownColumns = Object.values(group.columnsByField);
    const usedColumns = table.columns.filter((column) => ownColumns.includes(column));
    return {
      ...group,
      rowDates: readRowDates(table, group),
      textColumns: filterByField(usedColumns, ...TEXT_FIELDS),
      statusColumns: filterByField(groups.length > 1 ? usedColumns : table.columns, 'status', null),
      sourceColumns: groups.length > 1 ? usedColumns : table.columns,
    };
  });
}

function isFilled({ title, subject, paper, code, date }, row, { columnsByField }) {
  return (
    Boolean(title || subject || paper || code) ||
    (/\d/.test(date) && readCell(row, columnsByField.date) !== '')
  );
}

/** Returns a function that gives the records of the row at an index of `table`. */
export function createRowReader(table) {
  const groups = prepareGroups(table);
  const otherDateColumns = filterByField(table.columns, 'otherDate');
  const remarkColumns = filterByField(table.columns, 'status');
  const findRemarkDate = memoize((text) => findSchedule(text).dateText);
  const listEntries = memoize(splitGridCell);

  function readGroup(rowIndex, group, groupIndex) {
    const row = table.rows[rowIndex];
    const text = readCell(row, group.anchor);
    const isGrid = group.anchor.field === 'gridCell';
    if (!text && (isGrid || groups.length > 1)) return [];
    // A heading may be merged over a name and its date.
    const dateColumn = group.columnsByField.date;
    if (text && group.anchor !== dateColumn && text === readCell(row, dateColumn)) return [];

    const record = createRowRecord(row, group.rowDates[rowIndex], group);
    if (!isGrid) return isFilled(record, row, group) ? splitStackedNames(record, row, group) : [];
    if (continuesMergedCell(table, rowIndex, group, groups[groupIndex - 1])) return [];
    return listEntries(text).map((entry) => applyGridEntry(record, entry));
  }

  return (rowIndex) => {
    const records = groups.flatMap((group, groupIndex) => readGroup(rowIndex, group, groupIndex));
    if (records.length === 0) return records;
    const readText = (column) => joinLines(readCell(table.rows[rowIndex], column));
    const remarkDates = remarkColumns.map(readText).map(findRemarkDate);
    const otherDate = [...otherDateColumns.map(readText), ...remarkDates].find(
      (text) => /\d/.test(text) && !isSameDay(text, records[0].date),
    );
    return otherDate ? [...records, { ...records[0], date: '', otherDate }] : records;
  };
}

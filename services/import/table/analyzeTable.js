import { isPlainDate } from '../values/findSchedule';
import { isDateText, parseDateCell } from '../values/parseDateCell';
import { assignColumns } from './assignColumns';
import { filterByField, getRole, hasField, NAME_FIELDS } from './columnRoles';
import { readCell } from './createColumns';

const SHOWN_SAMPLE_COUNT = 3;
const MIN_DATED_ROW_SHARE = 0.7;

export function hasTimes({ rows, columns }) {
  return (
    hasField(columns, 'startTime', 'session', 'gridCell') || rows.some((row) => row.heading.time)
  );
}

/** One date above a table with no times may be the day on which a letter was written. */
function hasDateHeadings({ rows, columns }) {
  const dates = new Set(rows.map((row) => row.heading.date).filter(Boolean));
  return dates.size > (hasTimes({ rows, columns }) ? 0 : 1) && !hasField(columns, 'otherDate');
}

function hasDates(table) {
  return hasField(table.columns, 'date') || table.hasHeaderDates || hasDateHeadings(table);
}

function isRegularList({ rows, columns }) {
  const [dateColumn] = filterByField(columns, 'date');
  const datedCount = rows.filter((row) => /\d/.test(readCell(row, dateColumn))).length;
  if (!dateColumn) return hasField(columns, 'startTime') && !rows[0].isUnruled;
  return (
    datedCount >= Math.max(2, rows.length * MIN_DATED_ROW_SHARE) &&
    dateColumn.samples.some(isPlainDate) &&
    (hasTimes({ rows, columns }) || dateColumn.samples.every((text) => parseDateCell(text)?.year))
  );
}

/** A guess is used when a header confirms the name or the date, and the rows look like exams. */
function isGuessUsable(table) {
  const { headers, columns } = table;
  const guessedColumns = columns.filter((column) => column.isGuessed);
  if (guessedColumns.length === 0) return true;
  if (headers.length === 0) return isRegularList(table);
  if (!hasField(guessedColumns, 'title')) {
    return hasField(columns, 'subject', 'code', 'paper', 'startTime', 'session', 'gridCell');
  }
  return !hasField(guessedColumns, 'date') && hasField(columns, 'code', 'startTime', 'session');
}

/** Returns the cause code for which `table` cannot be read, or null when it can. */
function findFailureCause(table) {
  if (!hasDates(table)) return 'noDateColumn';
  if (!hasField(table.columns, ...NAME_FIELDS)) return 'noTitleColumn';
  // Without rulings, nothing shows to which date a line of a grid belongs.
  if (table.isGrid && table.rows[0].isUnruled) return 'unruledGrid';
  return isGuessUsable(table) ? null : 'unknownHeaders';
}

/**
 * Returns `foundTable` with its `columns`, `isGrid`, `isGuessed` (its name or date column has no
 * known header), `hasHeaderDates`, and `failureCause`, which is null when it can be read.
 */
export function analyzeTable(foundTable, rolesByIndex) {
  const columns = assignColumns(foundTable, rolesByIndex);
  const table = {
    ...foundTable,
    columns,
    isGrid: hasField(columns, 'gridCell'),
    isGuessed: columns.some((column) => column.isGuessed),
    hasHeaderDates: columns.some((column) => column.date),
  };
  return { ...table, failureCause: findFailureCause(table) };
}

/** Returns true when the learner could make `table` readable by assigning its columns. */
export function isAssignable({ columns, headers, rows, failureCause }) {
  const filledColumns = columns.filter((column) => column.samples.length > 0);
  const namedColumns = filledColumns.filter((column) => !column.isGuessed);
  return (
    failureCause !== 'unruledGrid' &&
    filledColumns.length > 1 &&
    (headers.length > 0 || rows.length > 1) &&
    (hasField(namedColumns, 'date', 'title', 'subject') ||
      filledColumns.some(({ kind, samples }) => kind === 'date' || samples.every(isDateText)))
  );
}

/** Returns what the learner needs to check the columns of `table`. */
export function describeTable({ id, rows, columns, isGuessed }, isRead) {
  return {
    id,
    isRead,
    isGuessed,
    page: rows[0].page ?? null,
    sheet: rows[0].sheetName,
    rowCount: rows.length,
    columns: columns
      .filter((column) => column.samples.length > 0)
      .map(({ index, header, label, samples, field }) => ({
        index,
        header: `${label} ${header}`.trim() || null,
        samples: samples.slice(0, SHOWN_SAMPLE_COUNT),
        role: getRole(field),
      })),
  };
}

import { findCourseCode } from '../titles/courseCodes';
import { hasExplicitTime } from '../values/classifyTimeText';
import { findSchedule, isPlainDate } from '../values/findSchedule';
import { parseStartMinute } from '../values/parseTimeRange';
import { findWeekday } from '../values/parseWrittenDate';
import { DATE_FIELDS, filterByField, hasField } from './columnRoles';

const EXAM_KINDS = ['text', 'timedText', 'code'];
// A session or a year group: "Shift 2", "Class IX", "3rd Semester".
const GROUP_HEADER_PATTERN =
  /\b(?:session|shift|slot|sitting|period|class|grade|year|form|std|sem(?:ester)?)[ .:-]*(?:\d|[ivx]+\b)|(?:\d(?:st|nd|rd|th)|first|second|third|\b[ivx]+) (?:session|shift|sitting|year|sem)|^[IVX]+$/i;
// With fewer, one of them may be a column of rooms.
const MIN_CODE_COLUMN_COUNT = 3;

/** A date above the first of a day's times also covers the later ones. */
function continuesDay(column, previous) {
  return (
    column.label === '' &&
    column.header !== '' &&
    !isPlainDate(previous.header) &&
    !(parseStartMinute(column.time) < parseStartMinute(previous.time))
  );
}

/** Sets the `date` and `time` that the header or the label of each column gives. */
function readHeaderSchedules(columns) {
  columns.forEach((column, position) => {
    const { header, label } = column;
    const previous = columns[position - 1];
    column.time = findSchedule(header).timeText || findSchedule(label).timeText;
    column.date = findSchedule([header, label].find(isPlainDate) ?? '').dateText;
    if (!column.date && previous?.date && continuesDay(column, previous))
      column.date = previous.date;
  });
}

function hasWeekdayHeader({ header, label }) {
  return findWeekday(`${label} ${header}`) !== null;
}

function hasCodes({ samples }) {
  return samples.filter(findCourseCode).length > samples.length / 2;
}

function selectGridColumns(columns) {
  const candidates = columns.filter(
    ({ field, kind, date, time }) =>
      EXAM_KINDS.includes(kind) && (!field || (DATE_FIELDS.includes(field) && (date || time))),
  );
  const nameColumns = filterByField(columns, 'title', 'subject');
  if (nameColumns.some((column) => column.date || column.time)) return [];

  const firstDated = columns.find((column) => column.date);
  if (firstDated) return candidates.filter((column) => column.index >= firstDated.index);

  // Below weekdays, the date of a row is only that of its week.
  if (columns.filter(hasWeekdayHeader).length > 1) return [];

  const timedColumns = candidates.filter((column) => column.time);
  if (nameColumns.length > 0) {
    return timedColumns.filter(({ time }) => hasExplicitTime(time)).length > 1 ? timedColumns : [];
  }
  if (timedColumns.length > 0) return timedColumns;
  if (hasField(columns, 'code', 'paper', 'description')) return [];

  const dateIndex = columns.find((column) => column.kind === 'date')?.index;
  const laterColumns = candidates.filter((column) => column.index > dateIndex);
  if (laterColumns.filter(hasCodes).length >= MIN_CODE_COLUMN_COUNT) return laterColumns;
  if (laterColumns.every((column) => column.kind === 'timedText')) return laterColumns;
  return laterColumns.filter((column) => GROUP_HEADER_PATTERN.test(column.header));
}

/** Gives the field 'gridCell' to each column whose cells list the exams of a date and a session. */
export function assignGridColumns(columns) {
  readHeaderSchedules(columns);
  const gridColumns = selectGridColumns(columns);
  if (gridColumns.length === 0) return;
  // Beside a grid, these columns name the class or the degree.
  for (const column of filterByField(columns, 'title', 'subject', 'paper')) column.field = null;
  const codeColumns = filterByField(columns, 'code');
  if (codeColumns.length < gridColumns.length) {
    for (const column of codeColumns) column.field = null;
  }
  for (const column of gridColumns) Object.assign(column, { field: 'gridCell', rank: 0 });
}

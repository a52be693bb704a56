import { groupBy } from '../../../utils/collections';
import { hasExplicitTime } from '../values/classifyTimeText';
import { findSchedule } from '../values/findSchedule';
import { isAdministrativeText } from '../values/isAdministrativeText';
import { parseTimeCell } from '../values/parseTimeCell';
import { assignDateColumns } from './assignDateColumns';
import { assignGridColumns } from './assignGridColumns';
import { assignNameColumns } from './assignNameColumns';
import { filterByField, getRole, hasField } from './columnRoles';
import { createColumns, readCell } from './createColumns';

const ROOM_WORD_PATTERN = /\b(?:room|venue|hall|space|gym|aula|salle|raum)s?\b/i;

/** Whole hours may be bare numbers among other times. Decimals alone may be amounts. */
function holdsTimes({ kind, samples }) {
  if (samples.every((text) => /^-?[\d.]+$/.test(text))) return false;
  return (
    kind === 'time' ||
    (kind === 'number' && samples.some(hasExplicitTime) && samples.every(parseTimeCell))
  );
}

function holdsRooms({ header, kind, samples }) {
  const roomCount = samples.filter((text) => ROOM_WORD_PATTERN.test(text)).length;
  return kind !== 'number' && (ROOM_WORD_PATTERN.test(header) || roomCount > samples.length / 3);
}

// A field that no header names goes to a column that `isMatch`, unless one of `rivals` is present.
const VALUE_RULES = [
  { field: 'startTime', rivals: ['startTime'], isMatch: holdsTimes },
  { field: 'location', rivals: ['location'], isMatch: holdsRooms },
  { field: 'day', rivals: ['day'], isMatch: ({ kind }) => kind === 'weekday' },
  {
    field: 'duration',
    rivals: ['duration', 'durationHours', 'durationMinutes'],
    isMatch: ({ kind }) => kind === 'duration',
  },
];

function assignByValues(columns) {
  for (const { field, rivals, isMatch } of VALUE_RULES) {
    if (hasField(columns, ...rivals)) continue;
    const matches = filterByField(columns, null).filter(
      (column) => isMatch(column) && !column.date && !isAdministrativeText(column.header),
    );
    for (const column of matches) {
      const isRepetition = column.header !== '' && column.header === matches[0].header;
      if (column === matches[0] || isRepetition) column.field = field;
    }
  }
  // A room looks like a code too, but does not precede the title.
  const titlePosition = columns.findIndex(({ field }) => field === 'title' || field === 'subject');
  const codeColumn = columns[titlePosition - 1];
  if (codeColumn?.kind === 'code' && !codeColumn.field && !hasField(columns, 'code')) {
    codeColumn.field = 'code';
  }
}

/** Of two unnamed date columns that agree on the day in every row, the second is the end. */
function assignEndColumn(columns, rows) {
  const [start, end] = filterByField(columns, null).filter((column) => column.kind === 'date');
  const readDay = (row, column) => findSchedule(readCell(row, column)).dateText.split(/T\d/)[0];
  if (end && rows.every((row) => readDay(row, start) === readDay(row, end))) end.field = 'endTime';
}

/** Leaves each field its best column, that column's repetitions, and those of other sittings. */
function dropOutrankedColumns(columns) {
  const hasSittings = filterByField(columns, 'date').length > 1;
  for (const [field, rivals] of groupBy(columns, (column) => column.field)) {
    if (['date', 'otherDate', 'day', 'status'].includes(field)) continue;
    const filledRivals = rivals.filter((column) => column.kind !== 'empty');
    const sharedRivals = filledRivals.filter((column) => !(hasSittings && column.sitting));
    const bestRank = Math.min(...sharedRivals.map((column) => column.rank));
    for (const column of sharedRivals.length > 0 ? rivals : []) {
      if (column.rank !== bestRank && !(hasSittings && column.sitting)) column.field = null;
    }
  }
}

/** One "Time" header may be merged over a start and an end. */
function assignRangeEnds(columns) {
  columns.forEach((column, position) => {
    const previous = columns[position - 1];
    if (
      column.field === 'startTime' &&
      previous?.field === 'startTime' &&
      previous.header === column.header
    ) {
      column.field = 'endTime';
    }
  });
}

function applyRoles(columns, rolesByIndex) {
  const titleField = hasField(columns, 'gridCell') ? 'gridCell' : 'title';
  for (const column of columns) {
    const role = rolesByIndex[column.index];
    if (role !== undefined && role !== getRole(column.field)) {
      column.field = role === 'title' ? titleField : role;
    }
    // The learner has seen this column and left it unused.
    if (column.field === 'otherDate') column.field = null;
    column.isGuessed = false;
  }
}

/**
 * Returns the columns of `table` with their fields: from their headers, then from their values,
 * then from the learner's `rolesByIndex`, which may be undefined.
 */
export function assignColumns(table, rolesByIndex) {
  const columns = createColumns(table);
  assignGridColumns(columns);
  assignEndColumn(columns, table.rows);
  assignDateColumns(columns);
  assignNameColumns(columns, table.rows);
  dropOutrankedColumns(columns);
  assignByValues(columns);
  assignRangeEnds(columns);
  if (rolesByIndex) applyRoles(columns, rolesByIndex);
  return columns;
}

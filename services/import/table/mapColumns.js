import { matchColumn } from './matchColumn';

/** The fields from which a title can be made. */
export const NAME_FIELDS = ['title', 'subject', 'paper', 'code', 'description'];

/** The fields whose column may hold the dates when there is no date column. */
export const DATE_FALLBACK_FIELDS = ['revisedDate', 'day', 'startTime', 'session'];

/** Returns an object from each field that `headers` names to its column indices, best first. */
export function mapColumns(headers) {
  const matches = headers
    .map((header, index) => ({ index, column: matchColumn(header) }))
    .filter(({ column }) => column)
    .sort((first, second) => first.column.rank - second.column.rank);

  const columns = {};
  for (const { index, column } of matches) {
    columns[column.field] ??= [];
    columns[column.field].push(index);
  }
  return columns;
}

export function listColumnIndices(columns, fields) {
  return fields.flatMap((field) => columns[field] ?? []);
}

export function hasNameColumn(columns) {
  return NAME_FIELDS.some((field) => field in columns);
}

export function canHoldDate(field) {
  return field === 'date' || DATE_FALLBACK_FIELDS.includes(field);
}

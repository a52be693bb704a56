import { groupBy } from '../../../utils/collections';
import { filterByField, NAME_FIELDS } from './columnRoles';

// A "group" is the columns of one exam in a row: `{ anchor, sitting, columnsByField }`. A row has
// several when its names or its dates are repeated; `anchor` is the repeated column.

const ANCHOR_FIELDS = ['gridCell', 'title', 'subject', 'code', 'paper'];

function findAnchors(columns) {
  const names = ANCHOR_FIELDS.map((field) => filterByField(columns, field)).filter(
    (anchors) => anchors.length > 0,
  );
  const nameAnchors =
    names.find((anchors) => anchors.length > 1 && anchors[0].field !== 'code') ?? names[0];
  const dateAnchors = filterByField(columns, 'date');
  return dateAnchors.length > nameAnchors.length ? dateAnchors : nameAnchors;
}

/** Returns the one of `candidates`, the columns of one field, that belongs with `anchor`. */
function selectColumn(candidates, anchor, anchors) {
  if (candidates.includes(anchor)) return anchor;
  if (anchors.length === 1) return candidates[0];

  const hasSameSitting = (column) => column.sitting.toLowerCase() === anchor.sitting.toLowerCase();
  const ownColumn = anchor.sitting && candidates.find(hasSameSitting);
  if (ownColumn) return ownColumn;

  const shared = candidates.filter((column) => !column.sitting || anchor.field !== 'date');
  if (shared.length === anchors.length) return shared[anchors.indexOf(anchor)];
  const before = shared.findLast((column) => column.index < anchor.index);
  const after = shared.find((column) => column.index > anchor.index);
  if (anchor.field !== 'date') return before ?? after;
  // A column between two dates belongs to the earlier sitting only.
  return (
    after ??
    (before?.index < anchors[0].index || NAME_FIELDS.includes(before?.field) ? before : undefined)
  );
}

function createGroup(anchor, anchors, columns) {
  const columnsByField = {};
  for (const [field, candidates] of groupBy(columns, (column) => column.field)) {
    if (field) columnsByField[field] = selectColumn(candidates, anchor, anchors);
  }
  // A weekday elsewhere in the row may be the day of the class.
  const datePosition = columns.indexOf(columnsByField.date);
  const dayColumns = filterByField(
    columns.filter((_, position) => Math.abs(position - datePosition) === 1),
    'day',
  );
  if (dayColumns.length < 2) columnsByField.day = dayColumns[0];

  const isSitting = anchor.field === 'date' && anchors.length > 1;
  return { anchor, sitting: isSitting ? anchor.sitting || anchor.label : '', columnsByField };
}

/** Returns the groups of `columns`, which include a name column. */
export function groupColumns(columns) {
  const anchors = findAnchors(columns);
  return anchors.map((anchor) => createGroup(anchor, anchors, columns));
}

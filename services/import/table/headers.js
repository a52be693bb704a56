import { listTexts } from '../sheets';
import { isPlainDate } from '../values/findSchedule';
import { DATE_FIELDS, NAME_FIELDS } from './columnRoles';
import { matchColumn } from './matchColumn';

/** The rows of a PDF belong to a header only when they have its columns. */
export function fitsHeader(row, header) {
  return (
    Boolean(row.isUnruled) === Boolean(header.isUnruled) &&
    (!row.page || row.cells.length === header.cells.length)
  );
}

/** Returns the cells above the header at `rowIndex` that name groups of its columns, or none. */
function findLabels(rows, rowIndex, previousHeader) {
  const [row, rowAbove] = [rows[rowIndex], rows[rowIndex - 1]];
  if (!rowAbove || !fitsHeader(rowAbove, row)) return [];

  const distance = rowIndex - previousHeader?.rowIndex;
  // A row of weekdays may lie between a grid's dates and its times.
  if (distance <= 2 && previousHeader.hasDates && !row.cells.some(isPlainDate)) {
    return previousHeader.cells.some(isPlainDate) ? previousHeader.cells : previousHeader.labels;
  }
  const texts = listTexts(row.cells);
  const hasRepeatedHeaders = new Set(texts).size < texts.length;
  const isLabelRow = listTexts(rowAbove.cells).length > 1 && !rowAbove.cells.some(isPlainDate);
  return distance === 1 || (hasRepeatedHeaders && isLabelRow) ? rowAbove.cells : [];
}

/**
 * Returns the "header" for the row at `rowIndex`: that row, with its `labels`, its `fields`, and
 * the indices at which a row below it should have a name and a date.
 */
export function createHeader(rows, rowIndex, previousHeader) {
  const row = rows[rowIndex];
  const labels = findLabels(rows, rowIndex, previousHeader);
  const fields = row.cells.map((text, index) => matchColumn(text || labels[index] || '')?.field);
  const findIndices = (names) =>
    [...fields.keys()].filter((index) => names.includes(fields[index]));
  return {
    ...row,
    rowIndex,
    labels,
    fields,
    id: [...labels, ...row.cells].join('|').replaceAll('\n', ' ').replace(/\|+$/, ''),
    nameIndices: findIndices(NAME_FIELDS),
    dateIndices: findIndices(fields.includes('date') ? ['date'] : DATE_FIELDS),
    hasDates: [...labels, ...row.cells].some(isPlainDate),
  };
}

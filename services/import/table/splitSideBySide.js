import { groupBy } from '../../../utils/collections';
import { hasNameColumn, mapColumns } from './mapColumns';
import { toColumnKey } from './matchColumn';

/**
 * Splits a table such as "Date, Subject, Time, Subject, Time" into one table for each repetition
 * of its columns. A column that is not repeated belongs to each of them.
 */
export function splitSideBySide({ headers, rows }) {
  const indexGroups = [...groupBy(headers.keys(), (index) => toColumnKey(headers[index])).values()];
  const repeatedNameIndices = indexGroups.find(
    (indices) => indices.length > 1 && hasNameColumn(mapColumns([headers[indices[0]]])),
  );
  if (!repeatedNameIndices) return [{ headers, rows }];

  return repeatedNameIndices.map((_, tableIndex) => {
    const indices = indexGroups.map((group) => (group.length > 1 ? group[tableIndex] : group[0]));
    const selectCells = (cells) => indices.map((index) => cells[index] ?? '');
    return {
      headers: selectCells(headers),
      rows: rows.map(selectCells).filter((cells) => cells.some(Boolean)),
    };
  });
}

import { groupBy } from '../../../utils/collections';
import { parseJson } from '../../../utils/parseJson';
import { ImportError } from '../ImportError';
import { assertLineCount, assertRowCount, MAX_COLUMN_COUNT } from '../importLimits';
import { createSheet } from '../sheets';
import { matchColumn, toColumnKey } from '../table/matchColumn';
import { findJsonRows } from './findJsonRows';
import { toCellText } from './flattenObject';

function isArrayOfArrays(value) {
  return Array.isArray(value) && value.every(Array.isArray);
}

function isFilledText(value) {
  return typeof value === 'string' && value !== '';
}

/** "startTime" in one row and "Start time" in another are one column. */
function groupKeys(objects) {
  const keys = [...new Set(objects.flatMap(Object.keys))];
  const usedKeys = keys.length > MAX_COLUMN_COUNT ? keys.filter(matchColumn) : keys;
  return [...groupBy(usedKeys, toColumnKey).values()].slice(0, MAX_COLUMN_COUNT);
}

/** A row without "title" may have "name" instead, and one without "subject" its parent's. */
function listFallbackKeys(key, keyGroups) {
  const { field, rank } = matchColumn(key) ?? {};
  if (field !== 'title' && field !== 'subject') return [];
  return keyGroups.flat().filter((otherKey) => {
    const other = matchColumn(otherKey);
    return other?.field === field && other.rank > rank;
  });
}

/**
 * Returns the sheet of JSON `text`, whose rows are arrays or objects. A sheet of objects is a
 * single table, and has their keys as `headers`.
 */
export function readJson(text) {
  const root = parseJson(text);
  if (root === undefined) throw new ImportError('unreadable', 'invalidJson');
  const list = root.exams ?? root.events ?? root.items ?? root.rows ?? root.data ?? root;
  if (isArrayOfArrays(list)) {
    assertLineCount(list.length);
    return createSheet(list.map((values) => ({ cells: values.map(toCellText) })));
  }

  const objects = findJsonRows(root);
  assertRowCount(objects.length);
  const keyGroups = groupKeys(objects);
  const lookupKeyGroups = keyGroups.map((keys) => [
    ...keys,
    ...listFallbackKeys(keys[0], keyGroups),
  ]);
  const rows = objects.map((object) => ({
    cells: lookupKeyGroups.map((keys) => keys.map((key) => object[key]).find(isFilledText) ?? ''),
  }));
  return { ...createSheet(rows), headers: keyGroups.map((keys) => keys[0]) };
}

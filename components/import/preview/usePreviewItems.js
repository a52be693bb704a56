import { useState } from 'react';

import {
  createSearchIndex,
  findMatchingIndices,
} from '../../../services/import/preview/textMatching';

function createRowItems(type, rowIndices, { startsCard }) {
  return rowIndices.map((rowIndex, index) => ({
    type,
    rowIndex,
    isFirst: startsCard && index === 0,
    isLast: index === rowIndices.length - 1,
  }));
}

function createChangedSection(rowIndices) {
  if (rowIndices.length === 0) return [];
  const rowItems = createRowItems('row', rowIndices, { startsCard: true });
  return [{ type: 'changedNotice', count: rowIndices.length }, ...rowItems];
}

function createExamSection(rowIndices) {
  if (rowIndices.length === 0) return [];
  const rowItems = createRowItems('row', rowIndices, { startsCard: true });
  return [{ type: 'examsHeader', rowIndices }, ...rowItems];
}

function createPastSection(pastRows, isExpanded) {
  if (pastRows.length === 0) return [];
  const rowIndices = isExpanded ? [...pastRows.keys()] : [];
  return [{ type: 'pastToggle' }, ...createRowItems('pastRow', rowIndices, { startsCard: false })];
}

/**
 * Returns the list's `items` and the `matchCount` of `filter`. Items refer to rows by index, so
 * ticking a row does not rebuild them.
 */
export function usePreviewItems({ rows, pastRows }, { filter, isPastExpanded }) {
  const [searchIndex] = useState(() => createSearchIndex(rows));

  const rowIndices = filter?.rowIndices ?? findMatchingIndices(searchIndex, filter?.query ?? '');
  const isChanged = (rowIndex) => rows[rowIndex].status === 'changed';
  const items = [
    ...createChangedSection(rowIndices.filter(isChanged)),
    ...createExamSection(rowIndices.filter((rowIndex) => !isChanged(rowIndex))),
    ...(filter ? [] : createPastSection(pastRows, isPastExpanded)),
  ];
  return { items, matchCount: rowIndices.length };
}

import { groupBy } from '../../../utils/collections';
import { SECTION_NAMES, getSectionName } from './rowSelection';
import { findMatchingIndices } from './textMatching';

function createRowItems(type, rowIndices, { startsCard }) {
  return rowIndices.map((rowIndex, index) => ({
    type,
    rowIndex,
    isFirst: startsCard && index === 0,
    isLast: index === rowIndices.length - 1,
  }));
}

function createSections(rows, shownIndices) {
  const indicesBySection = groupBy(shownIndices, (rowIndex) => getSectionName(rows[rowIndex]));
  return SECTION_NAMES.filter((name) => indicesBySection.has(name)).flatMap((sectionName) => {
    const rowIndices = indicesBySection.get(sectionName);
    const rowItems = createRowItems('row', rowIndices, { startsCard: true });
    return [{ type: 'header', sectionName, rowIndices }, ...rowItems];
  });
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
export function listPreviewItems({ rows, pastRows }, { filter, isPastExpanded }) {
  const rowIndices = filter?.rowIds
    ? [...rows.keys()].filter((rowIndex) => filter.rowIds.has(rows[rowIndex].id))
    : findMatchingIndices(rows, filter?.query ?? '');
  const items = [
    ...createSections(rows, rowIndices),
    ...(filter ? [] : createPastSection(pastRows, isPastExpanded)),
  ];
  return { items, matchCount: rowIndices.length };
}

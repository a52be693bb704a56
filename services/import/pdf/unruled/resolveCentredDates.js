import { findSchedule } from '../../values/findSchedule';
import { parseStartMinute } from '../../values/parseTimeRange';
import { isBodyRow } from './anchors';

/**
 * Dates that each start their rows can be centred by chance, as "13 May, blank, 14 May, blank" is.
 * Returns true when `section`, at `index` in its document, cannot be read that way.
 */
function hasMergedDate(section, index) {
  if (section.placements.includes('betweenRows')) return true;
  if (!section.datesByRow) return false;
  const startsCell = index === 0 || section.isOneRuledCell;
  return section.placements.includes('unaligned') || (startsCell && section.startsAboveDate);
}

function findStartMinute(row) {
  return parseStartMinute(findSchedule(row.cells.join(' ')).timeText);
}

/** Returns true when a row without a date may start the next day, by a ruling or by its time. */
function isAmbiguous({ columnIndex, datesByRow, isOneRuledCell, startsAboveDate }, bodyRows) {
  if (isOneRuledCell && startsAboveDate) return true;
  return [...(datesByRow ?? [])].some(([row, dateText]) => {
    const rowAbove = bodyRows[bodyRows.indexOf(row) - 1];
    if (!rowAbove || row.cells[columnIndex] || datesByRow.get(rowAbove) === dateText) return false;
    return (findStartMinute(row) ?? Infinity) <= findStartMinute(rowAbove);
  });
}

function fillDates(sections) {
  sections.forEach(({ columnIndex, datesByRow, isOneRuledCell }, index) => {
    // After a cell that a page break splits, only a ruling shows where the next one starts.
    const isStartKnown =
      isOneRuledCell || sections.slice(0, index).every((item) => item.datesByRow);
    if (isStartKnown) datesByRow?.forEach((text, row) => (row.cells[columnIndex] = text));
  });
}

/** Returns the unruled rows of each of `pages`, with a centred date repeated in all of its rows. */
export function resolveCentredDates(pages) {
  const sections = pages.flatMap((page) => page.sections);
  const bodyRows = pages.flatMap((page) => page.unruledRows).filter(isBodyRow);
  const isMerged = sections.some(hasMergedDate);
  const hasCentredDate = isMerged || sections.some((section) => isAmbiguous(section, bodyRows));
  if (isMerged) fillDates(sections);
  return pages.map((page) => page.unruledRows.map((row) => ({ ...row, hasCentredDate })));
}

import { groupBy } from '../../../../utils/collections';
import { listRulingsAcross } from '../rulings';

/** Splits the rows of `table` at the rulings that cross its date column. */
export function listSections({ rows, dateCells, segments }) {
  const rulingPositions = listRulingsAcross(segments, [dateCells[0].x]);
  const countRulingsAbove = (item) => rulingPositions.filter((y) => y < item.y).length;
  const cellsByCount = groupBy(dateCells, countRulingsAbove);
  return [...groupBy(rows, countRulingsAbove)].map(([count, sectionRows]) => ({
    rows: sectionRows,
    startIndex: rows.indexOf(sectionRows[0]),
    hasDate: cellsByCount.has(count),
  }));
}

/** Returns the rows of each date cell of `table`, supposing that rulings separate the days, or null. */
export function matchRuledDates(table) {
  const sections = listSections(table);
  // The date of an outer section may be beyond a page break.
  const innerSections = sections.slice(
    table.hasOpenStart ? 1 : 0,
    table.hasOpenEnd ? -1 : Infinity,
  );
  const datedSections = sections.filter((section) => section.hasDate);
  const isOneToOne =
    innerSections.every((section) => section.hasDate) &&
    datedSections.length === table.dateCells.length;
  return isOneToOne ? datedSections.map((section) => section.rows) : null;
}

import { getTolerance, listGaps } from './rowPositions';
import { listSections } from './ruledDates';

// A "span" is `{ start, end }`: the gaps at which the merged cell of a date may start and end.

function isCentred(cell, { start, end }, tolerance) {
  const minY = (start.top + Math.max(end.top, cell.bottom)) / 2;
  const maxY = (Math.min(start.bottom, cell.top) + end.bottom) / 2;
  return minY + tolerance < cell.y && cell.y < maxY - tolerance;
}

/** Returns the gaps that may lie above each date cell of `table`, then those below the last. */
function listBoundaries({ rows, dateCells, hasOpenStart, hasOpenEnd }) {
  const gaps = listGaps(rows, dateCells);
  const tolerance = getTolerance(rows[0]);
  const listGapsBetween = (top, bottom) =>
    gaps.filter((gap) => gap.bottom > top + tolerance && gap.top < bottom - tolerance);
  const firstGaps = hasOpenStart
    ? [{ ...gaps[0], top: -Infinity }, ...listGapsBetween(-Infinity, dateCells[0].top)]
    : [gaps[0]];
  const lastGaps = hasOpenEnd
    ? [{ ...gaps.at(-1), bottom: Infinity }, ...listGapsBetween(dateCells.at(-1).bottom, Infinity)]
    : [gaps.at(-1)];
  return [
    firstGaps,
    ...dateCells.slice(1).map((cell, index) => listGapsBetween(dateCells[index].bottom, cell.top)),
    lastGaps,
  ];
}

/** Keeps the spans that start where one of the date above ends, and end where one below starts. */
function selectAdjoiningSpans(spansByDate) {
  const result = [...spansByDate];
  for (let index = 1; index < result.length; index += 1) {
    const ends = result[index - 1].map((span) => span.end);
    result[index] = result[index].filter((span) => ends.includes(span.start));
  }
  for (let index = result.length - 2; index >= 0; index -= 1) {
    const starts = result[index + 1].map((span) => span.start);
    result[index] = result[index].filter((span) => starts.includes(span.end));
  }
  return result;
}

/**
 * Returns the rows of each date cell of `table`, supposing that each is centred beside rows that
 * satisfy `canShareDate`, or null when they cannot be. A row that may have either date has neither.
 */
export function matchCentredDates(table, canShareDate = () => true) {
  const { rows, dateCells } = table;
  const boundaries = listBoundaries(table);
  const sections = listSections(table);
  const crossesRuling = ({ start, end }) =>
    sections.some(({ startIndex }) => start.rowIndex < startIndex && startIndex < end.rowIndex);
  const spansByDate = selectAdjoiningSpans(
    dateCells.map((cell, index) =>
      boundaries[index]
        .flatMap((start) => boundaries[index + 1].map((end) => ({ start, end })))
        .filter(({ start, end }) => start.rowIndex < end.rowIndex)
        .filter((span) => isCentred(cell, span, getTolerance(rows[0])) && !crossesRuling(span))
        .filter(({ start, end }) => canShareDate(rows.slice(start.rowIndex, end.rowIndex))),
    ),
  );
  if (spansByDate[0].length === 0) return null;
  return spansByDate.map((spans) =>
    rows.slice(
      Math.max(...spans.map((span) => span.start.rowIndex)),
      Math.min(...spans.map((span) => span.end.rowIndex)),
    ),
  );
}

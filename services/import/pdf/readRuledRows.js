import { memoize } from '../../../utils/memoize';
import { isPlainDate } from '../values/findSchedule';
import { groupRulings, isDrawnAt, RULING_TOLERANCE } from './rulings';
import { findColumnIndex, getLineText, groupLines, measureFirstWord } from './textLines';

// A "band" is the strip of a page between two neighbouring horizontal rulings. Its `edges` are the
// vertical rulings that cross it. It has a cell on each side of every edge.

// Two edges are a frame, or a heading across a table.
const MIN_EDGE_COUNT = 3;
// With this many dates in one cell, the rulings do not separate the rows.
const MIN_STACKED_DATE_COUNT = 3;
// As fractions of the font size.
const CENTRE_HEIGHT = 0.3;
const CELL_PADDING = 1.5;

/** Returns the cell above when no ruling closes it, and otherwise a new cell. */
function findOrCreateCell(left, right, topRuling, bandAbove) {
  const cellAbove = bandAbove?.cells.find((cell) => cell.left === left && cell.right === right);
  // An outer cell has one edge.
  const x = ((left ?? right - 4 * RULING_TOLERANCE) + (right ?? left + 4 * RULING_TOLERANCE)) / 2;
  if (cellAbove && !isDrawnAt(topRuling, x)) return cellAbove;
  return { left, right, top: topRuling.position, runs: [] };
}

function createBands(segments) {
  const verticalSegments = segments.filter((segment) => segment.isVertical);
  const verticals = groupRulings(verticalSegments);
  // A table that continues on another page may have no top or bottom ruling.
  const openEnds = verticalSegments.flatMap(({ start, end }) => [
    { position: start, start: Infinity, end: Infinity },
    { position: end, start: Infinity, end: Infinity },
  ]);
  const horizontals = groupRulings([
    ...segments.filter((segment) => !segment.isVertical),
    ...openEnds,
  ]);

  const bands = [];
  horizontals.slice(1).forEach(({ position: bottom }, index) => {
    const top = horizontals[index].position;
    const edges = verticals
      .filter((ruling) => isDrawnAt(ruling, (top + bottom) / 2))
      .map((ruling) => ruling.position);
    const cellCount = edges.length < MIN_EDGE_COUNT ? 0 : edges.length + 1;
    const cells = Array.from({ length: cellCount }, (_, cellIndex) =>
      findOrCreateCell(edges[cellIndex - 1], edges[cellIndex], horizontals[index], bands.at(-1)),
    );
    bands.push({ top, bottom, edges, cells });
  });
  return bands.filter((band) => band.cells.length > 0);
}

/** Returns true when the first word of `nextLine` did not fit at the end of `line`. */
function isWrapped(line, nextLine, cell) {
  const lineWidth = line.phrases.at(-1).right - line.phrases[0].left;
  const maxWidth = cell.right - cell.left - line.size * CELL_PADDING;
  // An outer cell has no width.
  return Number.isNaN(maxWidth) || lineWidth + measureFirstWord(nextLine.phrases[0]) >= maxWidth;
}

function readCell(cell) {
  const lines = groupLines(cell.runs);
  const lineTexts = lines.map(getLineText);
  const rotatedTexts = cell.runs.filter((run) => !run.isUpright).map((run) => ` ${run.text}`);
  const joinedTexts = lineTexts.map((text, index) => {
    if (index === 0) return text;
    return (isWrapped(lines[index - 1], lines[index], cell) ? ' ' : '\n') + text;
  });
  return {
    text: joinedTexts.join('') + rotatedTexts.join(''),
    hasStackedDates:
      lines.length >= MIN_STACKED_DATE_COUNT &&
      lineTexts.filter(isPlainDate).length >= MIN_STACKED_DATE_COUNT,
  };
}

/**
 * Puts each of `runs` in the cell that `segments` draw around it. Returns `rows`, each
 * `{ y, bottom, edges, cells }`, and `freeRuns`, which are in no cell.
 */
export function readRuledRows({ runs, segments }) {
  const bands = createBands(segments);
  const freeRuns = [];
  for (const run of runs) {
    const y = run.isUpright ? run.y - run.size * CENTRE_HEIGHT : (run.y + run.endY) / 2;
    const band = bands.find(({ top, bottom }) => top <= y && y < bottom);
    if (band) band.cells[findColumnIndex(band.edges, run)].runs.push(run);
    else freeRuns.push(run);
  }

  const getContent = memoize(readCell);
  const rows = [];
  for (const { top, bottom, edges, cells } of bands) {
    const contents = cells.map(getContent);
    if (contents.some((content) => content.hasStackedDates)) return { rows: [], freeRuns: runs };
    if (cells.some((cell) => cell.top === top && cell.runs.length > 0)) {
      rows.push({ y: top, bottom, edges, cells: contents.map((content) => content.text) });
    }
  }
  return { rows, freeRuns };
}

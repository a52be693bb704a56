import { isPlainDate } from '../../values/findSchedule';
import { findColumnIndex } from '../textLines';

// The share of lines that may run across the gap between two columns, as a long title does.
const MAX_OVERFLOW_SHARE = 0.1;
// In points.
const MAX_LEFT_MARGIN = 20;

/**
 * Leaves out a footer or a signature, which has fewer phrases than the rows of the table. Includes
 * the anchors of cells that are centred vertically, which overlap their row.
 */
function selectTableLines(lines) {
  const anchors = lines.filter((line) => line.isAnchor);
  const counts = anchors.map((line) => line.phrases.length).sort((first, second) => first - second);
  const medianCount = counts[Math.floor(counts.length / 2)];
  const fullAnchors = anchors.filter((line) => line.phrases.length >= medianCount);
  return anchors.filter(({ y, size }) => fullAnchors.some((other) => Math.abs(other.y - y) < size));
}

/** Returns the `lines` that start with a date left of `tableLines`, in a column with no header. */
function selectOutdentedDateLines(lines, tableLines) {
  if (tableLines.length === 0) return [];
  const anchors = lines.filter((line) => line.isAnchor);
  const left = Math.min(...tableLines.map((line) => line.phrases[0].left));
  return lines
    .filter(({ y }) => anchors[0].y < y && y < anchors.at(-1).y)
    .filter(({ phrases: [phrase] }) => phrase.right < left && isPlainDate(phrase.text));
}

/** Returns the intervals `{ left, right, count }` of a page's width, by how many phrases cover each. */
function measureCoverage(phrases) {
  const steps = phrases
    .flatMap(({ left, right }) => [
      { x: left, change: 1 },
      { x: right, change: -1 },
    ])
    .sort((first, second) => first.x - second.x);
  let count = 0;
  return steps.slice(0, -1).map(({ x, change }, index) => {
    count += change;
    return { left: x, right: steps[index + 1].x, count };
  });
}

/** Text is mostly aligned left, so a wide gap belongs to the column before it. */
function getEdge({ left, right }) {
  return Math.max((left + right) / 2, right - MAX_LEFT_MARGIN);
}

function listGapEdges(lines) {
  const maxOverflowCount = Math.floor(lines.length * MAX_OVERFLOW_SHARE);
  const edges = [];
  let gap = null;
  let hasColumn = false;
  for (const interval of measureCoverage(lines.flatMap((line) => line.phrases))) {
    if (interval.count > maxOverflowCount) {
      if (gap && (hasColumn || gap.count === 0)) edges.push(getEdge(gap));
      gap = null;
      hasColumn = true;
    } else if (!gap || interval.count <= gap.count) {
      // Text between two empty gaps is a column that few rows fill.
      if (gap?.count === 0) edges.push(getEdge(gap));
      gap = interval;
    }
  }
  return edges;
}

/** Returns true when no phrase of `line` crosses one of `edges` or shares its column. */
function fitsColumns({ phrases }, edges) {
  return (
    !phrases.some(({ left, right }) => edges.some((x) => left < x && x < right)) &&
    new Set(phrases.map((phrase) => findColumnIndex(edges, phrase))).size === phrases.length
  );
}

/**
 * Returns the x positions that separate the columns in which the phrases of `lines` line up. A table
 * that fits `previousEdges` keeps them, since a column may be empty on this page.
 */
export function findColumnEdges(lines, previousEdges) {
  const tableLines = selectTableLines(lines);
  const continuesTable =
    tableLines.length > 0 && tableLines.every((line) => fitsColumns(line, previousEdges));
  if (continuesTable) return previousEdges;
  return listGapEdges([...tableLines, ...selectOutdentedDateLines(lines, tableLines)]);
}

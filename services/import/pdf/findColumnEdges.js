// The share of lines that may run across the gap between two columns, as a long title does.
const MAX_OVERFLOW_SHARE = 0.1;
// In points.
const MAX_LEFT_MARGIN = 20;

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

/** Returns the x positions that separate the columns in which the phrases of `lines` line up. */
export function findColumnEdges(lines) {
  const maxOverflowCount = Math.floor(lines.length * MAX_OVERFLOW_SHARE);
  const edges = [];
  let gap = null;
  let hasColumn = false;
  for (const interval of measureCoverage(lines.flatMap((line) => line.phrases))) {
    if (interval.count > maxOverflowCount) {
      if (gap && hasColumn) edges.push(getEdge(gap));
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

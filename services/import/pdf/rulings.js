import { transformPoint } from './matrices';

// A "segment" is `{ isVertical, position, start, end }`. `position` is the x of a vertical segment
// or the y of a horizontal one. A "ruling" is `{ position, segments }`: all that lie on one line.

/** Lines closer than this many points are one line. */
export const RULING_TOLERANCE = 3;

// PDF.js encodes a path as commands, each followed by its coordinates.
const MOVE_COMMAND = 0;
const CLOSE_COMMAND = 4;
const COORDINATE_COUNTS_BY_COMMAND = [2, 2, 6, 4, 0];

function listSubpaths(path, matrix) {
  const subpaths = [];
  for (let index = 0; index < path.length;) {
    const command = path[index];
    index += 1 + COORDINATE_COUNTS_BY_COMMAND[command];
    if (command === MOVE_COMMAND) subpaths.push([]);
    const points = subpaths.at(-1);
    points?.push(
      command === CLOSE_COMMAND
        ? points[0]
        : transformPoint(matrix, path[index - 2], path[index - 1]),
    );
  }
  return subpaths;
}

/** Returns the segment that `points` outline, or null when they are not on a thin, straight line. */
function toSegment(points) {
  let [left, right, top, bottom] = [Infinity, -Infinity, Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    right = Math.max(right, x);
    top = Math.min(top, y);
    bottom = Math.max(bottom, y);
  }
  const isVertical = right - left <= RULING_TOLERANCE;
  const isHorizontal = bottom - top <= RULING_TOLERANCE;
  if (isVertical === isHorizontal) return null;
  return isVertical
    ? { isVertical, position: (left + right) / 2, start: top, end: bottom }
    : { isVertical, position: (top + bottom) / 2, start: left, end: right };
}

/** Returns the segments that `path` paints. A filled shape that is not thin only shades a cell. */
export function listPathSegments(path, matrix, isFilled) {
  return listSubpaths(path, matrix)
    .flatMap((points) =>
      isFilled
        ? toSegment(points)
        : points.slice(1).map((point, index) => toSegment([points[index], point])),
    )
    .filter(Boolean);
}

/** Groups parallel `segments` into rulings, in order of position. */
export function groupRulings(segments) {
  const rulings = [];
  for (const segment of [...segments].sort((first, second) => first.position - second.position)) {
    const ruling = rulings.at(-1);
    if (ruling && segment.position - ruling.position <= RULING_TOLERANCE) {
      ruling.segments.push(segment);
    } else {
      rulings.push({ position: segment.position, segments: [segment] });
    }
  }
  return rulings;
}

/** Returns true when `ruling` is drawn at `offset` along its length. */
export function isDrawnAt(ruling, offset) {
  const margin = RULING_TOLERANCE / 2;
  return ruling.segments.some(({ start, end }) => start - margin < offset && offset < end + margin);
}

/** Returns the y of each horizontal one of `segments` that crosses any of `xPositions`. */
export function listRulingsAcross(segments, xPositions) {
  return segments
    .filter(
      ({ isVertical, start, end }) => !isVertical && xPositions.some((x) => start < x && x < end),
    )
    .map((segment) => segment.position);
}

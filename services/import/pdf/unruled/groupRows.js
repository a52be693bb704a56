import { findSchedule, isPlainDate } from '../../values/findSchedule';
import { listRulingsAcross } from '../rulings';
import { getLineText, MAX_LINE_SPACING, POSITION_TOLERANCE, splitIntoCells } from '../textLines';
import { startsRange } from './anchors';
import { findVerticalAlignment } from './findVerticalAlignment';

// A "fragment" is a line that may be part of the wrapped cells of a neighbouring anchor.

// Limits for the lines of a wrapped cell. The first is a multiple of the font size.
const MAX_OVERHANG = 3;
const MAX_SIZE_DIFFERENCE = 0.5;
const MAX_WRAPPED_LINE_COUNT = 8;

function isDateLine(line) {
  return line.phrases.length === 1 && isPlainDate(getLineText(line));
}

/** Returns true when a phrase of `line` reaches well into two columns, as a title or a note does. */
function crossesEdge({ phrases, size }, edges) {
  const margin = size * MAX_OVERHANG;
  return phrases.some(({ left, right }) =>
    edges.some((x) => left + margin < x && x < right - margin),
  );
}

function markFragment(line, edges) {
  return { ...line, isFragment: !line.isAnchor && !isDateLine(line) && !crossesEdge(line, edges) };
}

/** Groups the lines that neither space, a ruling nor another font size sets apart. */
function groupParagraphs(lines, edges, segments) {
  // A ruling that crosses no column edge underlines a word.
  const rulingPositions = listRulingsAcross(segments, edges);
  const paragraphs = [];
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    const isContinuation =
      previous &&
      line.y - previous.y <= line.size * MAX_LINE_SPACING &&
      Math.abs(line.size - previous.size) <= MAX_SIZE_DIFFERENCE &&
      !rulingPositions.some((y) => previous.y < y && y < line.y);
    if (isContinuation) paragraphs.at(-1).push(line);
    else paragraphs.push([line]);
  });
  return paragraphs;
}

/** Returns true when `paragraph` has a date, and one value in each date or time column. */
function isOneRow(paragraph, edges) {
  if (paragraph.length === 1) return true;
  const isSeparateLine = (line) => line.isHeader || crossesEdge(line, edges);
  if (paragraph.length > MAX_WRAPPED_LINE_COUNT || paragraph.some(isSeparateLine)) return false;

  const cells = splitIntoCells(paragraph, edges);
  const valueCounts = cells
    .map(findSchedule)
    .map(({ dateCount, timeCount }) => Math.max(dateCount, timeCount));
  const [first, second] = paragraph;
  const startsWithHeading = isDateLine(first) && second.y - first.y > first.size;
  return Math.max(...valueCounts) === 1 && cells.some(isPlainDate) && !startsWithHeading;
}

/** Returns true when `fragment` ends the row of `anchor`, whose lines so far are `rowLines`. */
function endsRow(fragment, anchor, rowLines, alignment) {
  const overlapsAnchor = fragment.y - anchor.y < fragment.size;
  if (fragment.endsRange || overlapsAnchor) return true;
  if (startsRange(fragment)) return false;
  if (alignment !== 'middle') return alignment === 'top';
  // A centred cell reaches as far below its anchor as above it.
  return fragment.y - anchor.y < anchor.y - rowLines[0].y + fragment.size * POSITION_TOLERANCE;
}

function splitParagraph(paragraph, edges, alignment) {
  if (isOneRow(paragraph, edges)) return [paragraph];
  const anchors = paragraph.filter((line) => line.isAnchor);
  const linesByKey = new Map();
  function findAnchor(fragment) {
    const above = anchors.findLast((anchor) => anchor.y < fragment.y);
    const below = anchors.find((anchor) => anchor.y > fragment.y);
    if (!above || !below) return above ?? below;
    return endsRow(fragment, above, linesByKey.get(above), alignment) ? above : below;
  }
  for (const line of paragraph) {
    const key = (line.isFragment && findAnchor(line)) || line;
    linesByKey.set(key, [...(linesByKey.get(key) ?? []), line]);
  }
  return [...linesByKey.values()];
}

function createRow(lines, edges) {
  const isSingleText = lines.length === 1 && lines[0].phrases.length === 1;
  const cells = isSingleText ? [getLineText(lines[0])] : splitIntoCells(lines, edges);
  return { y: lines[0].y, lines, cells, isUnruled: true };
}

/**
 * Returns rows `{ y, lines, cells, isUnruled }` for the `lines` of `markAnchors`. Lines that form a
 * table are split at `edges`; any other line is a single cell.
 */
export function groupRows(lines, edges, segments) {
  const markedLines = lines.map((line) => markFragment(line, edges));
  const paragraphs = groupParagraphs(markedLines, edges, segments);
  const alignment = findVerticalAlignment(paragraphs, edges);
  return paragraphs
    .flatMap((paragraph) => splitParagraph(paragraph, edges, alignment))
    .map((rowLines) => createRow(rowLines, edges));
}

import { groupBy } from '../../../utils/collections';
import { isListHeader } from '../table/headerRows';
import { isCourseCode } from '../titles/courseCodes';
import { hasExplicitTime } from '../values/classifyTimeText';
import { findSchedule, isPlainDate } from '../values/findSchedule';
import { findColumnEdges } from './findColumnEdges';
import { findColumnIndex, getLineText } from './textLines';

// Limits for the lines of a wrapped cell. The first two are multiples of the font size.
const MAX_LINE_SPACING = 1.6;
const MAX_OVERHANG = 3;
const MAX_SIZE_DIFFERENCE = 0.5;
const MAX_WRAPPED_LINE_COUNT = 8;

function listPhraseTexts(line) {
  return line.phrases.map((phrase) => phrase.text);
}

function isDateLine(line) {
  return line.phrases.length === 1 && isPlainDate(getLineText(line));
}

function isRowValue(text) {
  return isPlainDate(text) || hasExplicitTime(text) || isCourseCode(text);
}

/** An "anchor" is a line that is a row by itself. Other lines may continue its wrapped cells. */
export function isAnchor(line) {
  const texts = listPhraseTexts(line);
  return texts.length > 1 && (texts.some(isRowValue) || isListHeader(texts));
}

/**
 * Leaves out a footer or a signature, which has fewer phrases than the rows of the table. Includes
 * the lines of cells that are centred vertically, which overlap their anchor.
 */
function selectTableLines(lines) {
  const anchors = lines.filter((line) => line.isAnchor);
  const counts = anchors.map((line) => line.phrases.length).sort((first, second) => first - second);
  const medianCount = counts[Math.floor(counts.length / 2)];
  const fullAnchors = anchors.filter((line) => line.phrases.length >= medianCount);
  return lines.filter(({ y, size }) => fullAnchors.some((anchor) => Math.abs(anchor.y - y) < size));
}

/** Groups the lines that neither space, a ruling nor another font size sets apart. */
function groupParagraphs(lines, rulingPositions) {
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

/** Returns the texts of `lines` in the columns that `edges` separate. */
export function splitIntoCells(lines, edges) {
  const cells = Array(edges.length + 1).fill('');
  for (const phrase of lines.flatMap((line) => line.phrases)) {
    cells[findColumnIndex(edges, phrase)] += ` ${phrase.text}`;
  }
  return cells.map((text) => text.trim());
}

/** Returns true when a phrase of `line` reaches well into two columns, as a title or a note does. */
function crossesEdge({ phrases, size }, edges) {
  const margin = size * MAX_OVERHANG;
  return phrases.some(({ left, right }) =>
    edges.some((x) => left + margin < x && x < right - margin),
  );
}

/** Returns true when `paragraph` has a date, and one value in each date or time column. */
function isOneRow(paragraph, edges) {
  const isSeparateLine = (line) => crossesEdge(line, edges) || isListHeader(listPhraseTexts(line));
  if (paragraph.length > MAX_WRAPPED_LINE_COUNT || paragraph.some(isSeparateLine)) return false;

  const cells = splitIntoCells(paragraph, edges);
  const valueCounts = cells
    .map(findSchedule)
    .map(({ dateCount, timeCount }) => Math.max(dateCount, timeCount));
  const [first, second] = paragraph;
  const startsWithHeading = isDateLine(first) && second.y - first.y > first.size;
  return Math.max(...valueCounts) === 1 && cells.some(isPlainDate) && !startsWithHeading;
}

/** Returns the lines of each row of `paragraph`. */
function groupRowLines(paragraph, edges) {
  const anchors = paragraph.filter((line) => line.isAnchor);
  if (paragraph.length === 1 || isOneRow(paragraph, edges)) return [paragraph];

  function findOwner(line) {
    if (line.isAnchor || isDateLine(line) || crossesEdge(line, edges)) return line;
    const above = anchors.findLast((anchor) => anchor.y < line.y);
    const below = anchors.find((anchor) => anchor.y > line.y);
    if (!above || !below) return above ?? below ?? line;
    // Only a cell that is centred vertically starts less than a line above its anchor.
    return below.y - line.y < line.size ? below : above;
  }
  return [...groupBy(paragraph, findOwner).values()];
}

/**
 * Returns rows `{ y, cells, isUnruled }` for the `lines` of a page that are in no ruled cell. Lines
 * that form a table are split into its columns; any other line is a single cell.
 */
export function readUnruledRows(lines, segments) {
  const markedLines = lines.map((line) => ({ ...line, isAnchor: isAnchor(line) }));
  const edges = findColumnEdges(selectTableLines(markedLines.filter((line) => line.isAnchor)));
  // A ruling that crosses no column edge underlines a word.
  const rulingPositions = segments
    .filter(({ isVertical, start, end }) => !isVertical && edges.some((x) => start < x && x < end))
    .map((segment) => segment.position);

  return groupParagraphs(markedLines, rulingPositions)
    .flatMap((paragraph) => groupRowLines(paragraph, edges))
    .map((rowLines) => {
      const [line] = rowLines;
      const isSingleText = rowLines.length === 1 && line.phrases.length === 1;
      const cells = isSingleText ? [getLineText(line)] : splitIntoCells(rowLines, edges);
      return { y: line.y, cells, isUnruled: true };
    });
}

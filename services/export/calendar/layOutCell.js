import { sumBy } from '../../../utils/collections';
import { describeAllTopics, describeExamSubjectFirst } from '../descriptions';
import { createLineCounter } from '../textMetrics';
import * as dimensions from './dimensions';

// At least as wide as the flag and the time that precede an exam's name in a row.
const EXAM_ROW_PREFIX = 'M 00:00 ';
const TWELVE_HOUR_EXAM_ROW_PREFIX = 'M 00:00 pm ';

function getEntryHeight(lineCount, { fontSize, padding, gap }) {
  return lineCount * fontSize * dimensions.LINE_HEIGHT + 2 * padding + gap;
}

/** Returns `[fixed, clamped]`: the lines that always show, and those that `maxLineCount` limits. */
function countEntryLines(entry, { variant, countLines, examRowPrefix }) {
  if (entry.type === 'session') {
    if (variant === 'rows') return [1, 0];
    return [1 + countLines(entry.subject.name), countLines(describeAllTopics(entry.topics))];
  }

  const name = describeExamSubjectFirst(entry);
  if (variant === 'rows') return [0, countLines(examRowPrefix + name)];
  return [(entry.startTime ? 2 : 1) + countLines(name) + countLines(entry.location), 0];
}

/** Returns the function from an exam or session to its `{ entry, height, lineLimit, isTruncated }`. */
export function createEntryMeasurer({ density, entryWidth, locale }) {
  const { variant, fontSize, maxLineCount } = density;
  const padding = variant === 'cards' ? dimensions.CARD_PADDING : dimensions.ROW_PADDING;
  const width = entryWidth - 2 * (padding + dimensions.EXAM_BORDER_WIDTH);
  const context = {
    variant,
    countLines: createLineCounter({ fontSize, width }),
    examRowPrefix: locale.uses24HourClock ? EXAM_ROW_PREFIX : TWELVE_HOUR_EXAM_ROW_PREFIX,
  };

  return function measureEntry(entry) {
    const [fixedLineCount, clampedLineCount] = countEntryLines(entry, context);
    const lineLimit = Math.min(clampedLineCount, maxLineCount);
    const borderHeight = entry.type === 'exam' ? 2 * dimensions.EXAM_BORDER_WIDTH : 0;
    const height = getEntryHeight(fixedLineCount + lineLimit, density) + borderHeight;
    return { entry, height, lineLimit, isTruncated: clampedLineCount > maxLineCount };
  };
}

function createCell(day, items, density) {
  const dateRowHeight =
    density.variant === 'cards' ? dimensions.CARD_DATE_ROW_HEIGHT : dimensions.DATE_ROW_HEIGHT;
  const omittedCount = day.entries.length - items.length;
  const countHeight = omittedCount > 0 ? getEntryHeight(1, density) : 0;
  const height = dateRowHeight + sumBy(items, (item) => item.height) + countHeight;
  return { day, items, omittedCount, height };
}

/** Returns the cell of `day`: its measured `items` in time order and the `height` that it needs. */
export function layOutCell(day, { density, measureEntry }) {
  return createCell(day, day.entries.map(measureEntry), density);
}

/** Returns `cell` within `maxHeight`. It omits the latest sessions first, and exams after them. */
export function limitCell(cell, maxHeight, density) {
  if (cell.height <= maxHeight) return cell;

  const listItems = (type) => cell.items.filter(({ entry }) => entry.type === type);
  const keptItems = new Set();
  let { height } = createCell(cell.day, [], density);
  for (const item of [...listItems('exam'), ...listItems('session')]) {
    height += item.height;
    if (height > maxHeight) break;
    keptItems.add(item);
  }
  const items = cell.items.filter((item) => keptItems.has(item));
  return createCell(cell.day, items, density);
}

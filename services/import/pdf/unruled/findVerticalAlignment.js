import { findColumnIndex, measureFirstWord } from '../textLines';

// Fragments end their cells in a row aligned at the top, and start them in one aligned at the bottom.
// Centred rows have about as many of each.
const MIN_MAJORITY_RATIO = 2;

function measureColumnWidths(lines, edges) {
  const widths = Array(edges.length + 1).fill(0);
  for (const phrase of lines.flatMap((line) => line.phrases)) {
    const index = findColumnIndex(edges, phrase);
    widths[index] = Math.max(widths[index], phrase.right - phrase.left);
  }
  return widths;
}

/** Returns true when, in some column, the first word of `lowerLine` did not fit in `upperLine`. */
function canWrap(upperLine, lowerLine, { edges, widths }) {
  if (!upperLine || !lowerLine) return false;
  return lowerLine.phrases.some((phrase) => {
    const index = findColumnIndex(edges, phrase);
    const above = upperLine.phrases.find((other) => findColumnIndex(edges, other) === index);
    return above && above.right - above.left + measureFirstWord(phrase) > widths[index];
  });
}

/** Only a cell that is centred starts less than a line above its anchor. */
function overlapsRowBelow({ line, next }) {
  return next?.isAnchor && !next.isHeader && next.y - line.y < line.size;
}

/** Returns where the anchors of `paragraphs` lie in their rows: 'top', 'middle' or 'bottom'. */
export function findVerticalAlignment(paragraphs, edges) {
  const tableParagraphs = paragraphs.filter((lines) =>
    lines.some((line) => line.isAnchor && !line.isHeader),
  );
  const fragments = tableParagraphs
    .flatMap((lines) =>
      lines.map((line, index) => ({ line, previous: lines[index - 1], next: lines[index + 1] })),
    )
    .filter(({ line }) => line.isFragment);
  if (fragments.some(overlapsRowBelow)) return 'middle';

  const cellLines = tableParagraphs.flat().filter((line) => line.isAnchor || line.isFragment);
  const columns = { edges, widths: measureColumnWidths(cellLines, edges) };
  const wraps = fragments.map(({ previous, line, next }) => ({
    continuesPrevious: canWrap(previous, line, columns),
    continuesInNext: canWrap(line, next, columns),
  }));
  const firstLineCount = wraps.filter(
    (wrap) => wrap.continuesInNext && !wrap.continuesPrevious,
  ).length;
  const lastLineCount = wraps.filter(
    (wrap) => wrap.continuesPrevious && !wrap.continuesInNext,
  ).length;
  if (lastLineCount >= firstLineCount * MIN_MAJORITY_RATIO) return 'top';
  return firstLineCount >= lastLineCount * MIN_MAJORITY_RATIO ? 'bottom' : 'middle';
}
